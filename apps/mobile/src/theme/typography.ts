import { createContext, use } from 'react';
import { useWindowDimensions, type TextStyle } from 'react-native';
import { sizes, textVariants, type TextVariant } from './tokens';

/** Below this width, in points at scale 1, a long station name cannot fit between two columns. */
const COMPACT_WIDTH = 310;

/** The multiplier chosen in Menu. React Native applies the system's text size on top of it. */
export const FontScaleContext = createContext(1);

export function useTextStyle(variant: TextVariant): TextStyle {
  const scale = use(FontScaleContext);
  const style = textVariants[variant];
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}

/** Returns the combined text scale, and whether rows must stack to fit their text. */
export function useTextLayout(): { scale: number; isCompact: boolean } {
  const { width, fontScale: systemScale } = useWindowDimensions();
  const scale = use(FontScaleContext) * systemScale;
  return { scale, isCompact: Math.min(width, sizes.maxColumnWidth) / scale < COMPACT_WIDTH };
}
