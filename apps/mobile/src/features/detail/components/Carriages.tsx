import { View } from 'react-native';
import { Row, Text } from '@/components/ui';
import { formatCount, UNKNOWN_VALUE } from '@/services/format';
import { createThemedStyles } from '@/theme';

const MAX_DRAWN_CARRIAGES = 16;

export function Carriages({ count }: { count: number | null }) {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      {count !== null && (
        <View style={styles.train}>
          {Array.from({ length: Math.min(count, MAX_DRAWN_CARRIAGES) }, (_, index) => (
            <View key={index} style={[styles.carriage, index === 0 && styles.cab]} />
          ))}
        </View>
      )}
      <Text variant="caption" color="textCaption">
        {count === null ? `Carriages ${UNKNOWN_VALUE}` : formatCount(count, 'carriage')}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
  train: { flexDirection: 'row', flexShrink: 1, gap: 3 },
  carriage: {
    width: 18,
    height: 10,
    flexShrink: 1,
    borderRadius: 3,
    backgroundColor: colors.brand,
  },
  cab: { borderTopLeftRadius: 9 },
}));
