import { useState } from 'react';
import { View } from 'react-native';
import { radii, spacing, useColors, useTextStyle } from '@/theme';
import type { DateTimeFieldProps } from './DateTimeField';

/** Covers its children with the browser's own input, which is transparent until focused. */
export function DateTimeField({
  label,
  mode,
  value,
  minDate,
  maxDate,
  style,
  onChange,
  children,
}: DateTimeFieldProps) {
  const colors = useColors();
  const { fontFamily, fontSize } = useTextStyle('input') ?? {};
  // Typing passes through incomplete and out-of-range values, which never reach onChange.
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <View style={style}>
      <View aria-hidden>{children}</View>
      {/* An arrow key past the input's last part would otherwise scroll the pager. */}
      <div
        style={{
          position: 'absolute',
          inset: 0,
          overflow: draft === null ? 'visible' : 'auto',
          overscrollBehaviorX: 'contain',
        }}
      >
        <input
          required
          type={mode}
          aria-label={label}
          value={draft ?? value}
          min={minDate}
          max={maxDate}
          onFocus={() => setDraft(value)}
          onBlur={() => setDraft(null)}
          onClick={(event) => event.currentTarget.showPicker()}
          onChange={({ currentTarget: input }) => {
            setDraft(input.value);
            if (input.validity.valid) onChange(input.value);
          }}
          style={{
            position: 'absolute',
            inset: 0,
            boxSizing: 'border-box',
            width: '100%',
            height: '100%',
            padding: spacing.sm,
            border: 0,
            borderRadius: radii.field,
            background: colors.inset,
            color: draft === value ? colors.text : colors.red,
            opacity: draft === null ? 0 : 1,
            cursor: 'pointer',
            fontFamily,
            fontSize,
            outlineOffset: -2,
          }}
        />
      </div>
    </View>
  );
}
