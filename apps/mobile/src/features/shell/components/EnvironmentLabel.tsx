import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Pill } from '@/components/ui';
import { spacing, useTheme } from '@/theme';

/** Shows a pill above every screen of a build whose server is not the production one. */
export function EnvironmentLabel({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const { scale } = useTheme();
  const label = process.env.EXPO_PUBLIC_ENVIRONMENT_LABEL;
  if (!label) return children;
  return (
    <SafeAreaInsetsContext value={{ ...insets, top: insets.top + spacing.md * scale }}>
      {children}
      <View role="status" style={[styles.anchor, { top: insets.top + spacing.xs }]}>
        <Pill label={label} tone="amber" isSmall />
      </View>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
});
