import type { Segment } from '@rightaway/shared';
import { View } from 'react-native';
import { Row } from '@/components/ui';
import { createThemedStyles, radii } from '@/theme';
import { getMinutesBetween } from '../model/routeView';

/** Draws each train as a bar in proportion to its duration, and each link as dots. */
export function SegmentStrip({ segments }: { segments: Segment[] }) {
  const styles = useStyles();
  return (
    <Row fill gap="xs" justify="center" style={styles.strip}>
      {segments.map(({ isLink, departAt, arriveAt }, index) =>
        isLink ? (
          <Row key={index} gap="xxs">
            <View style={styles.dot} />
            <View style={styles.dot} />
            <View style={styles.dot} />
          </Row>
        ) : (
          <View
            key={index}
            style={[styles.bar, { flexGrow: getMinutesBetween(departAt, arriveAt) }]}
          />
        ),
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { overflow: 'hidden' },
  bar: { minWidth: 5, height: 5, borderRadius: radii.pill, backgroundColor: colors.brand },
  dot: { width: 4, height: 4, borderRadius: radii.pill, backgroundColor: colors.textCaption },
}));
