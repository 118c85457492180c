import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getToday } from '../../../lib/calendarDates';
import { formatLocalTime, formatShortDate } from '../../../lib/dates';
import { usePlatform } from '../../../platform';
import { Field, PickerButton } from './Field';

const DEFAULT_TIME = '09:00';

/**
 * @typedef {{
 *   control: import('react-hook-form').Control,
 *   name: string,
 *   label: string,
 *   hint?: string,
 *   fill?: boolean,
 * }} PickerFieldProps
 */

function PickerField({
  control,
  name,
  label,
  hint,
  fill,
  icon,
  formatValue,
  initialValue,
  ...pickerProps
}) {
  const { DateTimePicker } = usePlatform();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(value) {
    setIsOpen(false);
    field.onChange(value);
  }

  return (
    <Field label={label} error={fieldState.error?.message} hint={hint} fill={fill}>
      <PickerButton
        label={label}
        text={field.value && formatValue(field.value)}
        icon={icon}
        hasError={fieldState.invalid}
        onPress={openPicker}
      />
      {isOpen && (
        <DateTimePicker
          title={label}
          value={field.value || initialValue}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </Field>
  );
}

/**
 * A `YYYY-MM-DD` form field, set in the system's date picker.
 *
 * @param {PickerFieldProps & { minimumDate?: string, maximumDate?: string }} props
 */
export function DatePickerField(props) {
  const initialValue = props.minimumDate ?? getToday();
  return (
    <PickerField
      mode="date"
      icon="calendar"
      formatValue={formatShortDate}
      initialValue={initialValue}
      {...props}
    />
  );
}

/**
 * An `HH:mm` form field, set in the system's time picker.
 *
 * @param {PickerFieldProps} props
 */
export function TimePickerField(props) {
  return (
    <PickerField
      mode="time"
      icon="clock"
      formatValue={formatLocalTime}
      initialValue={DEFAULT_TIME}
      {...props}
    />
  );
}
