import { View } from 'react-native';
import { createThemedStyles, radii } from '@/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function ProgressBar({ label, value, max }: { label: string; value: number; max: number }) {
  const styles = useStyles();
  const cappedValue = Math.min(value, max);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={cappedValue}
      gap="xs"
    >
      <Row justify="space-between">
        <Text variant="caption" color="textCaption" shrink>
          {label}
        </Text>
        <Text variant="caption" color="textCaption">
          {cappedValue} of {max}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(cappedValue / max) * 100}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.inset },
  fill: { height: 8, borderRadius: radii.pill, backgroundColor: colors.brand },
}));
