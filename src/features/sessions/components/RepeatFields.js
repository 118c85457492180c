import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  DatePickerField,
  Field,
  ListItem,
  Notice,
  Row,
  RowGroup,
  Switch,
  Text,
  Touchable,
  useIsNarrowScreen,
} from '../../../components/ui';
import { getToday, getWeekRange, shiftDate } from '../../../lib/calendarDates';
import { formatLocalTime, formatShortDate, formatWeekday } from '../../../lib/dates';
import { formatCount } from '../../../lib/text';
import { toggleItem } from '../../../lib/toggleItem';
import { colors, radii, sizes } from '../../../theme';
import { getDefaultRepeatRule, WEEKDAYS } from '../repeat';

const SWITCH_LABEL = 'Repeat weekly';

function WeekdayCheckbox({ date, isSelected, onToggle }) {
  const isNarrow = useIsNarrowScreen();
  return (
    <Touchable
      repeatable
      role="checkbox"
      aria-label={formatWeekday(date, 'long')}
      aria-checked={isSelected}
      onPress={onToggle}
      style={[
        styles.weekday,
        isNarrow ? styles.inTwoRows : styles.inOneRow,
        isSelected && styles.selectedWeekday,
      ]}
    >
      <Text
        variant="caption"
        weight="bold"
        color={isSelected ? 'textInverse' : 'textPrimary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {formatWeekday(date)}
      </Text>
    </Touchable>
  );
}

function WeekdaysField({ control }) {
  const { field, fieldState } = useController({ control, name: 'repeat.weekdays' });
  const monday = getWeekRange(getToday()).from;

  return (
    <Field label="Days" error={fieldState.error?.message}>
      <Row wrap gap="xs">
        {WEEKDAYS.map((weekday, index) => (
          <WeekdayCheckbox
            key={weekday}
            date={shiftDate(monday, index)}
            isSelected={field.value.includes(weekday)}
            onToggle={() => field.onChange(toggleItem(field.value, weekday))}
          />
        ))}
      </Row>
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
  const { control, trigger } = form;
  const { field } = useController({ control, name: 'isRepeating' });
  const [date, time] = useWatch({ control, name: ['date', 'time'] });
  const [weekdays, endDate] = useWatch({ control, name: ['repeat.weekdays', 'repeat.endDate'] });
  const weekdayCount = weekdays.length;

  // An invalid rule has no preview, so its error is shown at once instead of on saving.
  useEffect(() => {
    if (field.value) trigger('repeat');
  }, [field.value, date, weekdayCount, endDate, trigger]);

  function setRepeating(isRepeating) {
    form.setValue('repeat', getDefaultRepeatRule(date));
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

const styles = StyleSheet.create({
  weekday: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  inOneRow: { flex: 1 },
  // Seven touch targets do not fit across a narrow screen.
  inTwoRows: { width: '23.5%' },
  selectedWeekday: { backgroundColor: colors.surfaceInverse },
});
