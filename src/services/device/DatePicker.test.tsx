import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const nativePicker = jest.mocked(Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker);

function renderPicker(onChange = jest.fn()) {
  render(<DatePicker value="2027-01-20" accessibilityLabel="Needed by" onChange={onChange} onDismiss={jest.fn()} />);
  return nativePicker.mock.lastCall[0];
}

test('opens on the given date in local time', () => {
  expect(renderPicker().value).toEqual(new Date(2027, 0, 20));
});

test.each([0, 23])('reports the local date of a selection at hour %i', (hour) => {
  const onChange = jest.fn();

  renderPicker(onChange).onValueChange({}, new Date(2027, 1, 3, hour));

  expect(onChange).toHaveBeenCalledWith('2027-02-03');
});
