import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Pill } from '@/components/ui';
import { spacing } from '@/theme';

/** Marks every screen of a build whose server is not the production one. */
export function EnvironmentPill() {
  const { top } = useSafeAreaInsets();
  const label = process.env.EXPO_PUBLIC_ENVIRONMENT_LABEL;
  if (!label) return null;
  return (
    <View role="status" style={[styles.anchor, { top: top + spacing.xxs }]}>
      <Pill label={label} tone="amber" isSmall />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
});
