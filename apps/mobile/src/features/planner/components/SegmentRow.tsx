import { getClockTime, type Segment } from '@rightaway/shared';
import { StyleSheet } from 'react-native';
import { Column, Icon, Pill, Row, Text } from '@/components/ui';
import { formatDuration } from '@/services/format';
import { spacing } from '@/theme';
import { describeSegment, getMinutesBetween, segmentModes } from '../model/routeView';

export function SegmentRow({ segment, next }: { segment: Segment; next: Segment | undefined }) {
  const { title, caption } = describeSegment(segment);
  return (
    <Row align="flex-start">
      <Row>
        <Text variant="bodyStrong" style={styles.time}>
          {getClockTime(segment.departAt)}
        </Text>
        <Icon name={segmentModes[segment.mode].icon} />
      </Row>
      <Column fill gap="xxs" align="flex-start">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textCaption">
          {caption}
        </Text>
        {segment.calls.map((call, index) => (
          <Text key={index} variant="caption" color="textSecondary" style={styles.time}>
            {getClockTime(call.at)} {call.name}
          </Text>
        ))}
        {next && !next.isLink && (
          <Row style={styles.change}>
            <Pill
              label={`${formatDuration(getMinutesBetween(segment.arriveAt, next.departAt))} to change`}
              tone="neutral"
              isSmall
            />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
  change: { marginTop: spacing.xs, maxWidth: '100%' },
});
