import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import {
  getMonthRange,
  getToday,
  getWeekRange,
  listDates,
  shiftDate,
} from '../../../lib/calendarDates';
import { formatMonthYear, formatWeekday } from '../../../lib/dates';
import { colors, spacing } from '../../../theme';
import { Card } from '../Card';
import { Row } from '../Flex';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { DayCell, DayDot } from './DayCell';
import { buildDayMarkings } from './dayMarkings';
import { SwipeArea } from './SwipeArea';

const MONDAY = 1;

const CALENDAR_THEME = {
  'stylesheet.calendar.main': {
    container: {},
    monthView: {},
    week: { flexDirection: 'row', marginTop: spacing.xxs },
  },
};

function WeekdayNames() {
  const { from, to } = getWeekRange(getToday());
  return (
    <View aria-hidden style={styles.weekdays}>
      {listDates(from, to).map((date) => (
        <Text
          key={date}
          variant="caption"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.weekday}
        >
          {formatWeekday(date, 'narrow')}
        </Text>
      ))}
    </View>
  );
}

function Legend({ bandLabel, dotLabel }) {
  return (
    <Row wrap justify="center" gap="lg" style={styles.legend}>
      {bandLabel && (
        <Row>
          <View style={styles.bandSwatch} />
          <Text variant="caption">{bandLabel}</Text>
        </Row>
      )}
      {dotLabel && (
        <Row>
          <DayDot />
          <Text variant="caption">{dotLabel}</Text>
        </Row>
      )}
    </Row>
  );
}

/**
 * A swipeable month, Monday first. Dates are `YYYY-MM-DD`. Pass `month` (any date in it) and
 * `onMonthChange` (called with the first day) to control the visible month. To pick a range, pass
 * `range` and update it with `extendDateRange`. `bandLabel` and `dotLabel` form the legend.
 * Each day has the test ID `day-YYYY-MM-DD`.
 *
 * @param {{
 *   month?: string,
 *   onMonthChange?: (firstDay: string) => void,
 *   selectedDate?: string,
 *   range?: import('./dayMarkings').DateRange | null,
 *   onSelectDate: (date: string) => void,
 *   bands?: { from: string, to: string }[],
 *   bandLabel?: string,
 *   dotDates?: string[],
 *   dotLabel?: string,
 *   minDate?: string,
 *   maxDate?: string,
 * }} props
 */
export function MonthGrid({ month, onMonthChange, onSelectDate, ...marks }) {
  const { selectedDate, range, minDate, maxDate, bandLabel, dotLabel } = marks;
  const [ownMonth, setOwnMonth] = useState(selectedDate || range?.from || getToday());
  const { from, to } = getMonthRange(month ?? ownMonth);
  const canStep = (step) => (step < 0 ? !minDate || minDate < from : !maxDate || maxDate > to);

  function stepMonth(step) {
    if (!canStep(step)) return;
    const firstDay = getMonthRange(shiftDate(step < 0 ? from : to, step)).from;
    setOwnMonth(firstDay);
    onMonthChange?.(firstDay);
  }

  return (
    <Card padding="sm" gap="none">
      <Row gap="xxs">
        <Text
          variant="section"
          role="heading"
          aria-level={2}
          aria-live="polite"
          style={styles.title}
        >
          {formatMonthYear(from)}
        </Text>
        <IconButton
          repeatable
          icon="chevron-left"
          label="Previous month"
          disabled={!canStep(-1)}
          onPress={() => stepMonth(-1)}
        />
        <IconButton
          repeatable
          icon="chevron-right"
          label="Next month"
          disabled={!canStep(1)}
          onPress={() => stepMonth(1)}
        />
      </Row>
      <SwipeArea onStep={stepMonth}>
        <Calendar
          key={from}
          current={from}
          firstDay={MONDAY}
          hideExtraDays
          disableMonthChange
          theme={CALENDAR_THEME}
          customHeader={WeekdayNames}
          dayComponent={DayCell}
          markedDates={buildDayMarkings({ month: from, ...marks })}
          onDayPress={(day) => onSelectDate(day.dateString)}
        />
      </SwipeArea>
      {(bandLabel || dotLabel) && <Legend bandLabel={bandLabel} dotLabel={dotLabel} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingLeft: spacing.sm },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.xxs },
  weekday: { flex: 1 },
  legend: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  bandSwatch: {
    width: 18,
    height: 12,
    borderRadius: spacing.xs,
    backgroundColor: colors.accentMuted,
  },
});
