import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator } from 'react-native';
import { createThemedStyles, radii, sizes, spacing, tones, useColors, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  /** A tinted button. Without a tone it is the gradient button of a screen's main action. */
  tone?: Tone;
  isSmall?: boolean;
  isBusy?: boolean;
}

export function Button({ label, icon, tone, isSmall, isBusy, ...props }: ButtonProps) {
  const colors = useColors();
  const styles = useStyles();
  const labelColor = tone ? tones[tone].text : 'onButton';
  const tint = tone && colors[tones[tone].background];
  return (
    <Touchable aria-label={label} aria-busy={isBusy} {...props}>
      <LinearGradient
        colors={[tint ?? colors.buttonStart, tint ?? colors.buttonEnd]}
        start={[0, 0]}
        end={[1, 1]}
        style={[styles.button, isSmall && styles.small]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
        {icon && !isBusy && <Icon name={icon} color={labelColor} />}
        <Text variant={isSmall ? 'section' : 'cardTitle'} color={labelColor} align="center" shrink>
          {label}
        </Text>
      </LinearGradient>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  /** Omits the circular background. */
  isPlain?: boolean;
  isBusy?: boolean;
}

export function IconButton({ label, icon, isPlain, isBusy, ...props }: IconButtonProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={isPlain ? styles.plain : styles.circle}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.brandText} />
      ) : (
        <Icon name={icon} size={22} color="textSecondary" />
      )}
    </Touchable>
  );
}

interface TextButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: Tone;
  /** Keeps the full-size target without making its line of text taller. */
  isInline?: boolean;
}

export function TextButton({
  label,
  icon,
  trailingIcon,
  tone = 'brand',
  isInline,
  ...props
}: TextButtonProps) {
  const styles = useStyles();
  const color = tones[tone].text;
  return (
    <Touchable aria-label={label} style={[styles.textButton, isInline && styles.inline]} {...props}>
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="label" color={color} shrink>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.button,
    borderRadius: radii.button,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.field },
  circle: {
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  // The negative margin aligns the glyph, not its larger target, with the content edge.
  plain: { alignItems: 'center', marginRight: -spacing.sm },
  textButton: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  inline: { marginVertical: -10 },
}));
