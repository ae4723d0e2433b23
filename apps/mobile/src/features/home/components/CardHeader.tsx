import { StyleSheet } from 'react-native';
import { Column, IconButton, Pill, Row, Text } from '@/components/ui';
import { formatRoute, setJourneyOpen } from '@/features/journeys';
import { useStations } from '@/features/stations';
import { spacing } from '@/theme';
import type { HeaderItem } from '../model/homeItems';
import { MenuButton } from './MenuButton';

export function CardHeader({ item: { journey, countdown, isCollapsible } }: { item: HeaderItem }) {
  const stations = useStations();
  return (
    <Column style={styles.header}>
      <Row gap="none">
        <Column fill>
          <Text role="heading" aria-level={3} variant="cardTitle" style={styles.name}>
            {journey.name}
          </Text>
        </Column>
        <Row>
          {isCollapsible && (
            <IconButton
              label={`Collapse ${journey.name}`}
              icon="chevron-up"
              isPlain
              onPress={() => setJourneyOpen(journey.id, false)}
            />
          )}
          <MenuButton journey={journey} />
        </Row>
      </Row>
      <Row wrap justify="space-between" style={styles.routeRow}>
        <Text variant="caption" color="textCaption" shrink style={styles.route}>
          {formatRoute(journey.legs, stations)}
        </Text>
        {countdown && <Pill {...countdown} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: 10 },
  name: { paddingVertical: spacing.sm },
  // The row is as tall as its pill, so the card does not move when the countdown appears.
  routeRow: { minHeight: 26, marginTop: -6, rowGap: spacing.xs, pointerEvents: 'none' },
  route: { flexGrow: 1, flexBasis: 150 },
});
