import { StyleSheet, View } from 'react-native';

import { getToday, getWeekRange, listDates, shiftDate } from '../../../lib/calendarDates';
import { formatLongDate } from '../../../lib/dates';
import { spacing } from '../../../theme';
import { Card } from '../Card';
import { DateTile } from '../DateTile';
import { Touchable } from '../Touchable';
import { DayDot } from './DayCell';
import { SwipeArea } from './SwipeArea';

function WeekDay({ date, isSelected, hasDot, dotLabel, onPress }) {
  const isToday = date === getToday();
  const label = [
    formatLongDate(date),
    isToday && 'today',
    hasDot && dotLabel,
    isSelected && 'selected',
  ];
  const idleTone = isToday ? 'accentMuted' : 'plain';
  return (
    <Touchable
      testID={`day-${date}`}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.day}
    >
      <DateTile date={date} tone={isSelected ? 'dark' : idleTone} style={styles.tile} />
      <View style={styles.dot}>
        <DayDot isVisible={hasDot} isInverse={isSelected} />
      </View>
    </Touchable>
  );
}

/**
 * The week of `selectedDate`, Monday first. A swipe selects the same weekday of the next or
 * previous week; give the screen buttons for that too.
 *
 * @param {{
 *   selectedDate: string,
 *   onSelectDate: (date: string) => void,
 *   dotDates?: string[],
 *   dotLabel?: string,
 * }} props
 */
export function WeekStrip({ selectedDate, onSelectDate, dotDates = [], dotLabel }) {
  const { from, to } = getWeekRange(selectedDate);
  return (
    <SwipeArea onStep={(step) => onSelectDate(shiftDate(selectedDate, step * 7))}>
      <Card padding="sm" gap="none" style={styles.strip}>
        {listDates(from, to).map((date) => (
          <WeekDay
            key={date}
            date={date}
            isSelected={date === selectedDate}
            hasDot={dotDates.includes(date)}
            dotLabel={dotLabel}
            onPress={() => onSelectDate(date)}
          />
        ))}
      </Card>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
  tile: { alignSelf: 'stretch', minWidth: 0, minHeight: 62, paddingBottom: spacing.md },
  dot: { position: 'absolute', bottom: 7 },
});
