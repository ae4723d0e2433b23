import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { darkColors, lightColors, MAX_SYSTEM_FONT_SCALE, sizes, type Colors } from './tokens';

/** Below this width, in points at scale 1, a long station name cannot fit between two columns. */
const COMPACT_WIDTH = 310;

interface Theme {
  colors: Colors;
  /** The multiplier chosen in Menu. React Native applies the system's text size on top of it. */
  fontScale: number;
  /** Both multipliers combined, for sizes that must follow the text. */
  scale: number;
  /** True when rows must stack to fit their text. */
  isCompact: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

/** Subscribes to the system's appearance once, so that no text or row needs its own subscription. */
export function ThemeProvider({ fontScale, children }: PropsWithChildren<{ fontScale: number }>) {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const { width, fontScale: systemScale } = useWindowDimensions();
  const scale = fontScale * Math.min(systemScale, MAX_SYSTEM_FONT_SCALE);
  const isCompact = Math.min(width, sizes.maxColumnWidth) / scale < COMPACT_WIDTH;
  const theme = useMemo(
    () => ({ colors, fontScale, scale, isCompact }),
    [colors, fontScale, scale, isCompact],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider.');
  return theme;
}

export function useColors(): Colors {
  return useTheme().colors;
}

/** Returns a hook for a style sheet that is built once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors, fontScale: number) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles =
      stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme.colors, theme.fontScale));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
