import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  createThemedStyles,
  MAX_SYSTEM_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useColors,
  useTextStyle,
} from '@/theme';
import { useAnnouncement } from './announcement';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Replaces the visible label. Screen readers still announce the label. */
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({ label, icon, trailing, ...props }: TextFieldProps) {
  const colors = useColors();
  const styles = useStyles();
  const textStyle = useTextStyle('input');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row style={[styles.field, isFocused && styles.focused]}>
      {icon && <Icon name={icon} color="text" />}
      <Column fill>
        {!icon && (
          <Text aria-hidden variant="caption" color="textCaption" style={styles.label}>
            {label}
          </Text>
        )}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
          placeholderTextColor={colors.textCaption}
          selectionColor={colors.brand}
          style={[textStyle, styles.input]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...props}
        />
      </Column>
      {trailing}
    </Row>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <Icon name="alert-circle" size={17} color="red" />
      <Text variant="label" color="red" shrink>
        {message}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brandText, boxShadow: `inset 0 0 0 1px ${colors.brandText}` },
  label: { marginTop: spacing.sm, marginBottom: -spacing.sm },
  input: { minHeight: sizes.touchTarget, padding: 0, color: colors.text, outlineWidth: 0 },
}));
