import { Column, Pill, Row, Text } from '@/components/ui';
import { spacing, tones, useTheme } from '@/theme';
import type { TrainRowView } from '../model/rideView';
import { PlatformBadge } from './PlatformBadge';

export const TIME_COLUMN_WIDTH = 70;

export function TrainRow({ view }: { view: TrainRowView }) {
  const { scale, isCompact } = useTheme();
  const description = (
    <Column fill={!isCompact}>
      <Text variant="bodyStrong">{view.title}</Text>
      {view.lines.map((line, index) => (
        <Text key={index} variant="caption" color="textCaption">
          {line}
        </Text>
      ))}
      {view.badges.length > 0 && (
        <Row wrap gap="xs" style={{ marginTop: spacing.xs }}>
          {view.badges.map((badge, index) => (
            <Pill key={index} isSmall {...badge} />
          ))}
        </Row>
      )}
    </Column>
  );
  return (
    <>
      <Row align="flex-start" justify="space-between">
        <Column fill={isCompact} style={{ width: TIME_COLUMN_WIDTH * scale }}>
          <Text
            variant="time"
            color={view.isCancelled || view.isPast ? 'textCaption' : 'text'}
            isStruck={view.isCancelled}
          >
            {view.time}
          </Text>
          <Text variant="label" color={tones[view.status.tone].text}>
            {view.status.label}
          </Text>
        </Column>
        {!isCompact && description}
        <PlatformBadge {...view.platform} />
      </Row>
      {isCompact && description}
    </>
  );
}
