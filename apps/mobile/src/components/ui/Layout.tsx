import { StyleSheet, View, type ViewProps } from 'react-native';
import { createThemedStyles, spacing, type SpacingName } from '@/theme';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the parent's remaining space. */
  fill?: boolean;
  wrap?: boolean;
}

function renderStack(
  isRow: boolean,
  { gap, align, justify, fill, wrap, style, ...props }: StackProps,
) {
  return (
    <View
      style={[
        isRow && styles.row,
        gap && gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        fill && styles.fill,
        wrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

export function Column(props: StackProps) {
  return renderStack(false, props);
}

export function Row(props: StackProps) {
  return renderStack(true, props);
}

export function Divider() {
  return <View style={useThemedStyles().divider} />;
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);

const alignStyles = StyleSheet.create({
  center: { alignItems: 'center' },
  'flex-start': { alignItems: 'flex-start' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});

const useThemedStyles = createThemedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.line },
}));
