import { memo } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  createThemedStyles,
  MAX_SYSTEM_FONT_SCALE,
  useTextStyle,
  type ColorName,
  type TextVariant,
} from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Lets the text wrap when it shares a row. */
  shrink?: boolean;
  isStruck?: boolean;
}

// When a list recycles a row, much of its text is unchanged.
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  shrink,
  isStruck,
  style,
  ...props
}: TextProps) {
  const variantStyle = useTextStyle(variant);
  const colorStyle = useColorStyles()[color];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      style={[
        variantStyle,
        colorStyle,
        align && styles[align],
        shrink ? styles.shrink : styles.fixed,
        isStruck && styles.struck,
        style,
      ]}
      {...props}
    />
  );
});

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  shrink: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
  struck: { textDecorationLine: 'line-through' },
});
