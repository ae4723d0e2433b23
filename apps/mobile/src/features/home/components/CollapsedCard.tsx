import { StyleSheet } from 'react-native';
import { Card, Column, Icon, IconTile, Row, Text, Touchable } from '@/components/ui';
import { formatRoute, formatWindow, setJourneyOpen, type Journey } from '@/features/journeys';
import { useStations } from '@/features/stations';
import { useTheme } from '@/theme';
import { MenuButton } from './MenuButton';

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
  collapsed: { paddingVertical: 0 },
  expandTarget: { flex: 1, paddingVertical: 14 },
});
