import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomOverlay, Icon, Text, Touchable } from '@/components/ui';
import { useIsTracking } from '@/features/detail';
import { turnToPage } from '@/services/pageRequests';
import { createThemedStyles, radii, sizes, spacing, useColors } from '@/theme';
import { pages } from '../model/pages';

const BAR_PADDING = 5;

/** Its child is the highlight, which each platform moves in its own way. */
export function PagerBar({
  selectedIndex,
  children,
}: PropsWithChildren<{ selectedIndex: number }>) {
  const styles = useStyles();
  const { canvasBottom } = useColors();
  const insets = useSafeAreaInsets();
  const isTracking = useIsTracking();
  return (
    <BottomOverlay role="navigation" style={{ paddingBottom: Math.max(insets.bottom, spacing.lg) }}>
      <LinearGradient
        colors={[`${canvasBottom}00`, canvasBottom]}
        locations={[0, 0.6]}
        style={styles.fade}
      />
      <View style={styles.bar}>
        <View role="tablist" style={styles.items}>
          {children}
          {pages.map(({ name, label, icon }, index) => {
            const isSelected = index === selectedIndex;
            const hasBadge = name === 'detail' && isTracking;
            const color = isSelected ? 'brandText' : 'textCaption';
            return (
              <Touchable
                key={name}
                role="tab"
                aria-label={hasBadge ? `${label}, tracking a train` : label}
                aria-selected={isSelected}
                style={styles.item}
                onPress={() => turnToPage(name)}
              >
                <View>
                  <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
                  {hasBadge && <View style={styles.badge} />}
                </View>
                <Text variant="micro" color={color}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </BottomOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: {
    padding: BAR_PADDING,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 4px 20px 4px ${colors.shadow}`,
  },
  items: { flexDirection: 'row' },
  item: {
    flex: 1,
    minHeight: sizes.pagerBar - 2 * (BAR_PADDING + 1),
    alignItems: 'center',
    gap: 1,
    borderRadius: radii.pill,
  },
  badge: {
    position: 'absolute',
    top: -1,
    right: -7,
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.buttonStart,
  },
}));
