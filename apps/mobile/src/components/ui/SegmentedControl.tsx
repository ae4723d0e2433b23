import { View } from 'react-native';
import { createThemedStyles, radii, spacing, useTheme } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { isCompact } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            style={[styles.segment, isCompact && styles.halfWidth, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <Text variant="label" color={isSelected ? 'brandText' : 'textCaption'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
  segment: { flexGrow: 1, paddingHorizontal: spacing.sm, borderRadius: radii.tile },
  halfWidth: { minWidth: '50%' },
  selected: { backgroundColor: colors.card, boxShadow: `0 1px 4px ${colors.shadow}` },
}));
