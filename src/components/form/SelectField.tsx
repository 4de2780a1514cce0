import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, type Option } from '../OptionSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('fields.choose')}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
