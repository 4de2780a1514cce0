import { toIstDate, type IsoDate } from '@dhuri/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFormatters } from '../../hooks/useFormatters';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export interface DateFieldProps extends FieldProps {
  /** The empty string until the user chooses. */
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
}

export function DateField({ value, onChange, minimumDate, maximumDate, ...fieldProps }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { DatePicker } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);
  const pickerValue = value || minimumDate || toIstDate(new Date());

  function togglePicker(): void {
    Keyboard.dismiss();
    // The inline calendar on iOS reports no change when its highlighted date is pressed, so that date becomes the value.
    if (value === '' && Platform.OS === 'ios') onChange(pickerValue);
    setIsOpen(!isOpen);
  }

  function selectDate(date: IsoDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        valueText={value ? formatFullDate(value) : undefined}
        placeholder={t('fields.chooseDate')}
        icon="calendar-outline"
        onPress={togglePicker}
        {...fieldProps}
      />
      {isOpen && (
        <DatePicker
          value={pickerValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          accessibilityLabel={fieldProps.label}
          onChange={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
