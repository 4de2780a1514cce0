import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { colors } from '../../constants/theme';
import type { DatePickerProps } from './DeviceServices';

// The native pickers work in the device's time zone, so both conversions use local time.
function parseLocalDate(date: string): Date {
  return new Date(`${date}T00:00:00`);
}

function formatLocalDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

function getNativeProps({ value, minimumDate, maximumDate, onChange }: DatePickerProps) {
  return {
    mode: 'date',
    value: parseLocalDate(value),
    minimumDate: minimumDate ? parseLocalDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseLocalDate(maximumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(formatLocalDate(date)),
  } as const;
}

// The library's component reopens the dialog whenever a callback's identity changes, which discards the selection.
function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...getNativeProps(props), onDismiss: props.onDismiss }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...getNativeProps(props)}
      display="inline"
      themeVariant="light"
      accentColor={colors.primary}
      aria-label={props.accessibilityLabel}
    />
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
