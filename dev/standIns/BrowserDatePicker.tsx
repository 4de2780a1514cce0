import type { CSSProperties, ReactElement } from 'react';

import { colors, fonts, radii, sizes, spacing, typography } from '../../src/constants/theme';
import type { DatePickerProps } from '../../src/services/device/DeviceServices';

const inputStyle: CSSProperties = {
  height: sizes.control,
  boxSizing: 'border-box',
  padding: `0 ${spacing.md}px`,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.input,
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: typography.body.fontSize,
};

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      autoFocus
      required
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      onKeyDown={({ key, currentTarget }) => {
        if (key === 'Escape') onDismiss();
        if (key === 'Enter' && currentTarget.validity.valid) onChange(currentTarget.value);
      }}
      style={inputStyle}
    />
  );
}
