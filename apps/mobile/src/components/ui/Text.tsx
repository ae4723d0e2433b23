import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors, useTextStyle, type ColorName, type TextVariant } from '@/theme';

/** WCAG asks for text up to 200%. Beyond that, a time no longer fits across a phone. */
export const MAX_SYSTEM_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Lets the text wrap when it shares a row. */
  shrink?: boolean;
  isStruck?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  shrink,
  isStruck,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const textStyle = useTextStyle(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      style={[
        textStyle,
        { color: colors[color], textAlign: align, flexShrink: shrink ? 1 : 0 },
        isStruck && { textDecorationLine: 'line-through' },
        style,
      ]}
      {...props}
    />
  );
}
