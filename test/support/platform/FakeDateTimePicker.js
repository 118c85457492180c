import { View } from 'react-native';

/** `fireEvent(picker, 'confirm', '09:00')` picks a value and `fireEvent(picker, 'dismiss')` cancels. */
export function FakeDateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}
