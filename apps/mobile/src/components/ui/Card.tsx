import type { ComponentProps, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '@/theme';
import { Column, Divider } from './Layout';

export function Card({ style, ...props }: ComponentProps<typeof Column>) {
  const styles = useStyles();
  return (
    <Column
      gap="md"
      style={[styles.sides, styles.top, styles.bottom, styles.padded, style]}
      {...props}
    />
  );
}

interface CardSliceProps extends PropsWithChildren {
  isFirst?: boolean;
  isLast?: boolean;
}

/** One row of a card whose rows are separate items of a virtualised list. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps) {
  const styles = useStyles();
  return (
    <View style={[styles.sides, isFirst ? styles.top : styles.overlap, isLast && styles.bottom]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sides: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: spacing.lg,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    boxShadow: `0 14px 12px -8px ${colors.shadow}`,
  },
  padded: { paddingVertical: spacing.lg },
  // Fractional item heights would otherwise leave a hairline gap between slices.
  overlap: { marginTop: -1 },
}));
