import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, useColors, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isSmall?: boolean;
}

export function Pill({ label, tone = 'brand', icon, isSmall }: PillProps) {
  const { text, background } = tones[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.pill, isSmall && styles.small, { backgroundColor }]}>
      {icon && <Icon name={icon} size={isSmall ? 12 : 15} color={text} />}
      <Text variant={isSmall ? 'micro' : 'label'} color={text} shrink>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.field,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  small: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
});
