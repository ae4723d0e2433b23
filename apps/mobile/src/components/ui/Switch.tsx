import { Switch as NativeSwitch } from 'react-native';
import { lightColors, useColors } from '@/theme';

export interface SwitchProps {
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, disabled, onChange }: SwitchProps) {
  const colors = useColors();
  return (
    <NativeSwitch
      accessibilityLabel={label}
      value={value}
      disabled={disabled}
      onValueChange={onChange}
      trackColor={{ true: lightColors.buttonStart, false: colors.track }}
      thumbColor={lightColors.card}
    />
  );
}
