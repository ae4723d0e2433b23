import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { UNKNOWN_VALUE } from '@/services/format';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { vehicleNames, type PlatformView } from '../model/rideView';

export function PlatformBadge({ mode, number, hasChanged }: PlatformView) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, hasChanged && styles.changed]}>
      <Text variant="micro" color={hasChanged ? 'amber' : 'textCaption'}>
        {mode === 'train' ? 'Plat' : vehicleNames[mode]}
      </Text>
      {mode === 'train' ? (
        <Text variant="timeSmall" color={hasChanged ? 'amber' : 'text'}>
          {number ?? UNKNOWN_VALUE}
        </Text>
      ) : (
        <Icon name={mode === 'bus' ? 'bus' : 'boat'} color="text" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxs,
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
  changed: { backgroundColor: colors.amberWash },
}));
