import { StyleSheet } from 'react-native';

import { Button, IconButton, MonthGrid, Row, Text, WeekStrip } from '../../../components/ui';
import { getMonthRange, getToday, getWeekRange, shiftDate } from '../../../lib/calendarDates';
import { formatMonthYear } from '../../../lib/dates';
import { spacing } from '../../../theme';

const DOT_LABEL = 'Has sessions';

/** Another week or month opens on today if it holds today, and otherwise on its first day. */
function getOpeningDate({ from, to }) {
  const today = getToday();
  return from <= today && today <= to ? today : from;
}

function WeekPicker({ selectedDate, onSelectDate, dotDates }) {
  const week = getWeekRange(selectedDate);
  const isCurrentWeek = week.from === getWeekRange(getToday()).from;

  function selectDate(date) {
    const newWeek = getWeekRange(date);
    onSelectDate(newWeek.from === week.from ? date : getOpeningDate(newWeek));
  }

  return (
    <>
      <WeekStrip
        selectedDate={selectedDate}
        onSelectDate={selectDate}
        dotDates={dotDates}
        dotLabel={DOT_LABEL}
      />
      <Row justify="space-between" style={styles.weekControls}>
        <IconButton
          repeatable
          tone="plain"
          icon="chevron-left"
          label="Previous week"
          onPress={() => selectDate(shiftDate(week.from, -1))}
        />
        {isCurrentWeek ? (
          <Text variant="caption">{formatMonthYear(selectedDate)}</Text>
        ) : (
          <Button
            label="Back to today"
            variant="text"
            size="small"
            onPress={() => selectDate(getToday())}
          />
        )}
        <IconButton
          repeatable
          tone="plain"
          icon="chevron-right"
          label="Next week"
          onPress={() => selectDate(shiftDate(week.to, 1))}
        />
      </Row>
    </>
  );
}

/**
 * The week strip or month grid of the Company Calendar.
 *
 * @param {{
 *   view: 'week' | 'month',
 *   selectedDate: string,
 *   onSelectDate: (date: string) => void,
 *   dotDates: string[],
 * }} props
 */
export function SchedulePicker({ view, ...props }) {
  if (view === 'week') return <WeekPicker {...props} />;
  return (
    <MonthGrid
      {...props}
      month={props.selectedDate}
      dotLabel={DOT_LABEL}
      onMonthChange={(firstDay) => props.onSelectDate(getOpeningDate(getMonthRange(firstDay)))}
    />
  );
}

const styles = StyleSheet.create({
  weekControls: { marginTop: -spacing.md, marginBottom: -spacing.sm },
});
