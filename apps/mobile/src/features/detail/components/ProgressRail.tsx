import { View } from 'react-native';
import { Icon, Pulse } from '@/components/ui';
import { createThemedStyles, radii } from '@/theme';
import type { StopView } from '../model/stopView';

const MARKER_SIZE = 28;
const PULSE_DURATION_MS = 1800;
const PULSE_KEYFRAMES = { opacity: [0.4, 0], scale: [1.2, 1.8] };

/** One stop's part of the vertical line, with the train marker when the service is there. */
export function ProgressRail({
  progress,
  isFirst,
  isLast,
  isLive,
}: Pick<StopView, 'progress'> & Record<'isFirst' | 'isLast' | 'isLive', boolean>) {
  const styles = useStyles();
  const isReached = progress !== 'before';
  const hasLeft = progress === 'beyond' || progress === 'leaving';
  return (
    <View style={styles.rail}>
      <View style={[styles.line, isReached && styles.travelled, isFirst && styles.hidden]} />
      <View style={[styles.line, hasLeft && styles.travelled, isLast && styles.hidden]} />
      <View style={[styles.dot, isReached && styles.travelled]} />
      {(progress === 'at' || progress === 'leaving') && (
        <View
          testID="train-marker"
          style={[styles.marker, progress === 'leaving' && styles.markerBetween]}
        >
          {isLive && (
            <Pulse durationMs={PULSE_DURATION_MS} keyframes={PULSE_KEYFRAMES}>
              <View style={styles.halo} />
            </Pulse>
          )}
          <View style={styles.markerFace}>
            <Icon name="train" size={15} color="onButton" />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => {
  const circle = { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radii.pill };
  return {
    rail: {
      width: MARKER_SIZE,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
    },
    line: { flex: 1, width: 4, backgroundColor: colors.line },
    dot: {
      position: 'absolute',
      width: 14,
      height: 14,
      borderRadius: radii.pill,
      borderWidth: 3,
      borderColor: colors.textCaption,
      backgroundColor: colors.card,
    },
    travelled: { backgroundColor: colors.brand, borderColor: colors.brand },
    hidden: { opacity: 0 },
    marker: { ...circle, position: 'absolute' },
    markerBetween: { bottom: -MARKER_SIZE / 2 },
    markerFace: {
      ...circle,
      position: 'absolute',
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.buttonStart,
    },
    halo: { ...circle, backgroundColor: colors.brand },
  };
});
