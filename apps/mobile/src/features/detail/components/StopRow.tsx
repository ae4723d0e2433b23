import type { ViewProps } from 'react-native';
import { Column, Pill, Row, Text } from '@/components/ui';
import { formatSpokenRow, PlatformBadge } from '@/features/trains';
import { tones, useTheme } from '@/theme';
import type { StopView } from '../model/stopView';
import { ProgressRail } from './ProgressRail';

interface StopRowProps extends Pick<ViewProps, 'onLayout'> {
  stop: StopView;
  isFirst: boolean;
  isLast: boolean;
  isLive: boolean;
}

export function StopRow({ stop, onLayout, ...railProps }: StopRowProps) {
  const { isCompact } = useTheme();
  const { name, status, badges, isCancelled, progress } = stop;
  const isMuted = isCancelled || progress === 'beyond' || progress === 'leaving';
  const time = (
    <Text variant="timeSmall" color={isMuted ? 'textCaption' : 'text'} isStruck={isCancelled}>
      {stop.time}
    </Text>
  );
  return (
    <Row
      accessible
      role="listitem"
      aria-label={formatSpokenRow({
        ...stop,
        title: name,
        lines: [],
      })}
      // The marker between two stops overlaps the next row.
      style={progress === 'leaving' && { zIndex: 1 }}
      onLayout={onLayout}
    >
      {!isCompact && time}
      <ProgressRail progress={progress} {...railProps} />
      <Column fill style={{ paddingVertical: 10 }}>
        {isCompact && time}
        <Text
          variant="bodyStrong"
          color={isCancelled ? 'textCaption' : 'text'}
          isStruck={isCancelled}
        >
          {name}
        </Text>
        <Row wrap style={{ rowGap: 2 }}>
          <Text
            variant={status.tone === 'neutral' ? 'caption' : 'label'}
            color={tones[status.tone].text}
            shrink
          >
            {status.label}
          </Text>
          {badges.map((badge) => (
            <Pill key={badge.label} isSmall {...badge} />
          ))}
        </Row>
      </Column>
      <PlatformBadge {...stop.platform} />
    </Row>
  );
}
