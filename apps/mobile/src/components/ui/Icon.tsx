import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, useColors, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(function Icon({ name, size = 20, color = 'brandText' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
});

export function IconTile({ name }: { name: IconName }) {
  return (
    <View style={useStyles().tile}>
      <Icon name={name} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.tile,
    backgroundColor: colors.brandWash,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
