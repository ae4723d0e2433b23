import { LinearGradient } from 'expo-linear-gradient';
import type { ComponentProps, PropsWithChildren, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing, useColors, useTheme } from '@/theme';

/** The gradient canvas, with a centred column that avoids the notch and the keyboard. */
export function Screen({ children }: PropsWithChildren) {
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.canvasTop, colors.canvasBottom]}
      locations={[0, 0.45]}
      style={[styles.canvas, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {/* Android is edge-to-edge, so its window does not resize for the keyboard either. */}
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.column}>
        {children}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

/** Floats its children over the bottom of the column. */
export function BottomOverlay({ style, ...props }: ViewProps) {
  return <View style={[styles.overlay, style]} {...props} />;
}

/** Returns the padding that keeps scrolled content clear of the home indicator and pager bar. */
export function useContentPadding({ hasPagerBar }: { hasPagerBar: boolean }): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const { scale } = useTheme();
  const barClearance = hasPagerBar ? sizes.pagerBar * Math.max(1, scale) + spacing.sm : 0;
  return { paddingHorizontal: spacing.lg, paddingBottom: bottom + barClearance + spacing.xl };
}

interface ScreenScrollProps extends ComponentProps<typeof ScrollView> {
  ref?: Ref<ScrollView>;
  hasPagerBar?: boolean;
}

export function ScreenScroll({ hasPagerBar = false, ...props }: ScreenScrollProps) {
  const { paddingBottom } = useContentPadding({ hasPagerBar });
  return (
    <ScrollView
      // Lets a keyboard scroll content that has no focusable control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxColumnWidth },
  // Cards keep their rounded corners as they scroll under the header.
  scroll: {
    marginHorizontal: spacing.lg,
    borderTopLeftRadius: radii.field,
    borderTopRightRadius: radii.field,
  },
  overlay: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxColumnWidth,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  content: { flexGrow: 1, gap: spacing.md },
});
