import { useWatch } from 'react-hook-form';

import {
  AdaptiveRow,
  Column,
  DatePickerField,
  SelectField,
  TextField,
  TimePickerField,
} from '../../../components/ui';
import { getToday } from '../../../lib/calendarDates';
import { formatDuration, formatForeignTimeZone } from '../../../lib/dates';

const HOURS = [0.5, 0.75, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 12, 16, 20];
const DAYS = [1, 1.25, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 10, 14];
const DURATIONS_MIN = [...HOURS.map((hours) => hours * 60), ...DAYS.map((days) => days * 24 * 60)];

function buildDurationOptions(currentDurationMin) {
  return [...new Set([...DURATIONS_MIN, currentDurationMin])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatDuration(value) }));
}

/**
 * The fields of `sessionFieldsSchema`. `prefix` is their path in a larger form, as in
 * `firstSession.`. `timeZone` is the activity's, and is named when it is not the phone's.
 *
 * @param {{
 *   control: import('react-hook-form').Control,
 *   prefix?: string,
 *   timeZone?: string,
 *   capacityHint?: string,
 * }} props
 */
export function SessionFields({ control, prefix = '', timeZone, capacityHint }) {
  const durationMin = useWatch({ control, name: `${prefix}durationMin` });
  return (
    <Column gap="lg">
      <AdaptiveRow gap="md">
        <DatePickerField
          fill
          control={control}
          name={`${prefix}date`}
          label="Date"
          minimumDate={getToday()}
        />
        <TimePickerField
          fill
          control={control}
          name={`${prefix}time`}
          label="Start time"
          hint={timeZone && formatForeignTimeZone(timeZone)}
        />
      </AdaptiveRow>
      <SelectField
        control={control}
        name={`${prefix}durationMin`}
        label="Duration"
        options={buildDurationOptions(durationMin)}
      />
      <TextField
        control={control}
        name={`${prefix}capacity`}
        label="Capacity"
        suffix="places"
        hint={capacityHint}
        inputMode="numeric"
        returnKeyType="done"
      />
    </Column>
  );
}
