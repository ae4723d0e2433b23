import { createThemedStyles, radii, spacing } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
}

export function RemovableChip({ label, ...props }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={`Remove ${label}`} style={[styles.chip, styles.filled]} {...props}>
      <Text variant="bodyStrong" color="brandText" shrink>
        {label}
      </Text>
      <Icon name="close" size={16} />
    </Touchable>
  );
}

export function AddChip({ label, ...props }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.chip, styles.dashed]} {...props}>
      <Icon name="add" size={16} />
      <Text variant="bodyStrong" color="brandText" shrink>
        {label}
      </Text>
    </Touchable>
  );
}

export function CheckChip({ label, isChecked, ...props }: ChipProps & { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      style={[styles.check, isChecked && styles.checked]}
      {...props}
    >
      <Text variant="label" color={isChecked ? 'onButton' : 'textCaption'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  filled: { backgroundColor: colors.brandWash },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.brand },
  check: {
    flexGrow: 1,
    maxWidth: 58,
    alignItems: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.line,
  },
  checked: { backgroundColor: colors.buttonStart, borderColor: colors.buttonStart },
}));
