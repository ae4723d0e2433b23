import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type PropsWithChildren } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '@/theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

// The pickers work in the device's zone. This date has no clock change, so every time exists.
const TIME_REFERENCE_DATE = '2020-01-15';

export interface DateTimeFieldProps extends PropsWithChildren {
  label: string;
  mode: 'date' | 'time';
  /** "YYYY-MM-DD" or "HH:MM", by mode. */
  value: string;
  minDate?: string;
  maxDate?: string;
  style?: StyleProp<ViewStyle>;
  onChange: (value: string) => void;
}

/** Shows its children, and opens the platform's date or time picker when pressed. */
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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickerProps = {
    mode,
    value: parseISO(mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`),
    minimumDate: minDate ? parseISO(`${minDate}T00:00`) : undefined,
    maximumDate: maxDate ? parseISO(`${maxDate}T23:59`) : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')),
  };

  function openPicker() {
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true });
    else setIsSheetOpen(true);
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={value} style={style} onPress={openPicker}>
        {children}
      </Touchable>
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <DateTimePicker
            {...pickerProps}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale="en-GB"
            accentColor={colors.brandText}
            style={{ alignSelf: 'center' }}
          />
          <Button label="Done" onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
