import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDeviceDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props of the inline calendar on iOS, and of the dialog on Android. */
function openPicker(onChange) {
  const { DateInput } = createDeviceDatePicker();
  render(
    <DateInput
      value="2024-02-29"
      valueText="Feb 29, 2024"
      minimumDate="1900-01-01"
      maximumDate="2026-06-15"
      accessibilityLabel="Bought"
      onChange={onChange}
    />,
  );
  if (Platform.OS === 'ios') return screen.getByLabelText('Bought').props;
  fireEvent.press(screen.getByRole('button', { name: 'Bought' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

describe('device date picker', () => {
  it('passes the value and its bounds as noon UTC', () => {
    expect(openPicker(jest.fn())).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('2024-02-29T12:00:00Z'),
      minimumDate: new Date('1900-01-01T12:00:00Z'),
      maximumDate: new Date('2026-06-15T12:00:00Z'),
    });
  });

  it('reports the UTC day of the chosen instant', () => {
    const onChange = jest.fn();

    openPicker(onChange).onValueChange({}, new Date('2023-12-31T23:30:00Z'));

    expect(onChange).toHaveBeenCalledWith('2023-12-31');
  });
});
