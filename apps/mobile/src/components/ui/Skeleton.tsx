import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { Column, Row } from './Layout';
import { Pulse } from './Pulse';

const PULSE_DURATION_MS = 1400;
const PULSE_KEYFRAMES = { opacity: [1, 0.5, 1], scale: [1, 1] };

/** Placeholder rows in the shape of a train row. */
export function SkeletonRows({ label, rowCount = 3 }: { label: string; rowCount?: number }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label}>
      <Pulse durationMs={PULSE_DURATION_MS} keyframes={PULSE_KEYFRAMES}>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="lg" style={styles.row}>
            <View style={[styles.block, styles.time]} />
            <Column fill gap="sm">
              <View style={[styles.line, styles.shortLine]} />
              <View style={styles.line} />
            </Column>
            <View style={styles.block} />
          </Row>
        ))}
      </Pulse>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: spacing.md },
  block: {
    width: sizes.touchTarget,
    height: 42,
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
  time: { width: 62 },
  line: { height: 13, borderRadius: radii.pill, backgroundColor: colors.inset },
  shortLine: { width: '65%' },
}));
