import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Icon,
  IconButton,
  IconTile,
  Pill,
  Row,
  Text,
  Touchable,
} from '@/components/ui';
import { formatRoute, formatWindow, setJourneyOpen, type Journey } from '@/features/journeys';
import { useStations } from '@/features/stations';
import { spacing, useTheme } from '@/theme';
import { setMenuJourney } from '../model/cardViewStore';
import type { HeaderItem } from '../model/homeItems';

function MenuButton({ journey }: { journey: Journey }) {
  return (
    <IconButton
      label={`Options for ${journey.name}`}
      icon="ellipsis-horizontal"
      isPlain
      onPress={() => setMenuJourney(journey)}
    />
  );
}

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

export function CollapsedCard({ journey }: { journey: Journey }) {
  const stations = useStations();
  const { isCompact } = useTheme();
  const caption = [
    formatRoute(journey.legs, stations),
    journey.windows.map(formatWindow).join(' · '),
  ]
    .join('\n')
    .trim();
  return (
    <Card style={styles.collapsed}>
      <Row gap="xs">
        <Touchable
          aria-label={`${journey.name}, ${caption}`}
          aria-expanded={false}
          style={styles.expandTarget}
          onPress={() => setJourneyOpen(journey.id, true)}
        >
          <Row gap="md">
            {!isCompact && <IconTile name="train-outline" />}
            <Column fill>
              <Text variant="cardTitle">{journey.name}</Text>
              <Text variant="caption" color="textCaption">
                {caption}
              </Text>
            </Column>
            <Icon name="chevron-down" color="textSecondary" />
          </Row>
        </Touchable>
        <MenuButton journey={journey} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: 10 },
  name: { paddingVertical: spacing.sm },
  // The row is as tall as its pill, so the card does not move when the countdown appears.
  routeRow: { minHeight: 26, marginTop: -6, rowGap: spacing.xs, pointerEvents: 'none' },
  route: { flexGrow: 1, flexBasis: 150 },
  collapsed: { paddingVertical: 0 },
  expandTarget: { flex: 1, paddingVertical: 14 },
});
