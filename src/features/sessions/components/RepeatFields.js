import { useController, useWatch } from 'react-hook-form';

import {
  Chip,
  ChipRow,
  DatePickerField,
  Field,
  ListItem,
  Notice,
  RowGroup,
  Switch,
} from '../../../components/ui';
import { getToday, getWeekRange, shiftDate } from '../../../lib/calendarDates';
import { formatLocalTime, formatShortDate, formatWeekday } from '../../../lib/dates';
import { formatCount } from '../../../lib/text';
import { getDefaultRepeatRule, WEEKDAYS } from '../repeat';

const SWITCH_LABEL = 'Repeat weekly';

function WeekdaysField({ control }) {
  // `deps` validates the end date again, since its errors depend on the weekdays.
  const { field, fieldState } = useController({
    control,
    name: 'repeat.weekdays',
    rules: { deps: 'repeat.endDate' },
  });
  const monday = getWeekRange(getToday()).from;

  function toggleWeekday(weekday) {
    const others = field.value.filter((value) => value !== weekday);
    field.onChange(field.value.includes(weekday) ? others : [...others, weekday]);
  }

  return (
    <Field label="Days" error={fieldState.error?.message}>
      <ChipRow wrap>
        {WEEKDAYS.map((weekday, index) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(shiftDate(monday, index))}
            aria-label={formatWeekday(shiftDate(monday, index), 'long')}
            selected={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

function SeriesPreview({ dates, time }) {
  const range = [...new Set([dates[0], dates.at(-1)])].map(formatShortDate).join(' to ');
  return (
    <Notice
      icon="repeat"
      title={formatCount(dates.length, 'session')}
      message={`${range}, at ${formatLocalTime(time)}`}
    />
  );
}

/**
 * The `isRepeating` and `repeat` values of `newSessionSchema`, with a preview of the series' `dates`.
 *
 * @param {{ form: import('react-hook-form').UseFormReturn, dates: string[] }} props
 */
export function RepeatFields({ form, dates }) {
  const { control } = form;
  const { field } = useController({ control, name: 'isRepeating' });
  const [date, time] = useWatch({ control, name: ['date', 'time'] });

  function setRepeating(isRepeating) {
    form.setValue('repeat', getDefaultRepeatRule(date));
    form.clearErrors('repeat');
    field.onChange(isRepeating);
  }

  return (
    <>
      <RowGroup>
        <ListItem
          title={SWITCH_LABEL}
          subtitle="Add a whole season at once"
          action={<Switch label={SWITCH_LABEL} value={field.value} onChange={setRepeating} />}
        />
      </RowGroup>
      {field.value && (
        <>
          <WeekdaysField control={control} />
          <DatePickerField
            control={control}
            name="repeat.endDate"
            label="Until"
            minimumDate={date}
          />
          {dates.length > 0 && <SeriesPreview dates={dates} time={time} />}
        </>
      )}
    </>
  );
}
