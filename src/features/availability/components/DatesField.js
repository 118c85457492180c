import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Chip, ChipRow, extendDateRange, Field, MonthGrid } from '../../../components/ui';
import { countDaysBetween, getToday, shiftDate } from '../../../lib/calendarDates';
import { formatDateRange, formatDayMonth } from '../../../lib/dates';
import { formatCount, joinDetails } from '../../../lib/text';
import { MAX_DAYS_AHEAD } from '../availabilitySchema';
import { listDateShortcuts } from '../dateShortcuts';

function describeRange({ from, to }) {
  if (!from) return 'Tap your first free day, then your last.';
  if (!to) return `${formatDayMonth(from)}. Tap your last day, or keep just this one.`;
  return joinDetails(formatDateRange(from, to), formatCount(countDaysBetween(from, to) + 1, 'day'));
}

/** The form's `startDate` and `endDate`, picked on a month grid or with a shortcut. */
export function DatesField({ control }) {
  const start = useController({ control, name: 'startDate' });
  const end = useController({ control, name: 'endDate' });
  const range = { from: start.field.value, to: end.field.value };
  const today = getToday();
  const [month, setMonth] = useState(range.from > today ? range.from : today);

  function selectRange({ from, to }) {
    start.field.onChange(from);
    end.field.onChange(to ?? '');
  }

  function selectShortcut(shortcut) {
    selectRange(shortcut);
    setMonth(shortcut.from);
  }

  return (
    <Field
      label="When"
      error={(start.fieldState.error ?? end.fieldState.error)?.message}
      hint={describeRange(range)}
    >
      <ChipRow>
        {listDateShortcuts(today).map((shortcut) => (
          <Chip
            key={shortcut.label}
            label={shortcut.label}
            selected={shortcut.from === range.from && shortcut.to === range.to}
            onPress={() => selectShortcut(shortcut)}
          />
        ))}
      </ChipRow>
      <MonthGrid
        month={month}
        onMonthChange={setMonth}
        range={range}
        minDate={today}
        maxDate={shiftDate(today, MAX_DAYS_AHEAD)}
        onSelectDate={(date) => selectRange(extendDateRange(range, date))}
      />
    </Field>
  );
}
