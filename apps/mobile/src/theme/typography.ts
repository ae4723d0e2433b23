import type { TextStyle } from 'react-native';
import { createThemedStyles } from './ThemeProvider';
import { textVariants, type TextVariant } from './tokens';

const useVariantStyles = createThemedStyles((_colors, fontScale) =>
  Object.fromEntries(
    Object.entries(textVariants).map(([variant, style]) => [
      variant,
      { ...style, fontSize: style.fontSize * fontScale, lineHeight: style.lineHeight * fontScale },
    ]),
  ),
);

export function useTextStyle(variant: TextVariant): TextStyle | undefined {
  return useVariantStyles()[variant];
}
