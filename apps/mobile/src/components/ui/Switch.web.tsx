import { View } from 'react-native';
import { createThemedStyles, radii } from '@/theme';
import type { SwitchProps } from './Switch';
import { Touchable } from './Touchable';

/** React Native Web's own switch is 20 px high, below the minimum target size. */
export function Switch({ label, value, disabled, onChange }: SwitchProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.textCaption },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.buttonStart },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.card },
}));
