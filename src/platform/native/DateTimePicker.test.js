import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const systemPicker = Platform.select({
  android: {
    getOptions: () => DateTimePickerAndroid.open.mock.lastCall[0],
    confirm: (date) => systemPicker.getOptions().onValueChange({}, date),
    cancel: () => systemPicker.getOptions().onDismiss(),
  },
  ios: {
    getOptions: () => screen.getByTestId('date-time-picker').props,
    confirm(date) {
      fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, date);
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    cancel: () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
  },
});

function renderPicker(props) {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(<DateTimePicker mode="date" title="Start" value="2027-10-27" {...callbacks} {...props} />);
  return callbacks;
}

test('a date opens as that day on the phone, not as midnight UTC', () => {
  renderPicker({ minimumDate: '2027-10-01' });

  expect(systemPicker.getOptions()).toMatchObject({
    value: new Date(2027, 9, 27),
    minimumDate: new Date(2027, 9, 1),
  });
});

test.each([
  ['date', '2027-10-27', '2027-10-31'],
  ['time', '09:00', '23:30'],
])('a confirmed %s is a wall-clock string', (mode, value, expected) => {
  const { onConfirm } = renderPicker({ mode, value });

  systemPicker.confirm(new Date(2027, 9, 31, 23, 30));

  expect(onConfirm).toHaveBeenCalledWith(expected);
});

test('cancelling confirms nothing', () => {
  const { onConfirm, onDismiss } = renderPicker();

  systemPicker.cancel();

  expect(onDismiss).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
