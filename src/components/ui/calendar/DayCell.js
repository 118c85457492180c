import { StyleSheet, View } from 'react-native';

import { getToday } from '../../../lib/calendarDates';
import { formatLongDate } from '../../../lib/dates';
import { colors, radii, sizes } from '../../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The mark under a day that has an event. It keeps its space when it is not visible. */
export function DayDot({ isVisible = true, isInverse = false }) {
  return (
    <View style={[styles.dot, isInverse && styles.inverseDot, !isVisible && styles.hiddenDot]} />
  );
}

function getTextColor({ isSelected, isDisabled }) {
  if (isSelected) return 'textInverse';
  return isDisabled ? 'textDisabled' : 'textPrimary';
}

/** The `dayComponent` of MonthGrid. `marking` comes from `buildDayMarkings`. */
export function DayCell({ date, marking = {}, onPress }) {
  const { isSelected, isDisabled, isInBand, isBandStart, isBandEnd, hasDot, notes = [] } = marking;
  const isToday = date.dateString === getToday();
  const label = [
    formatLongDate(date.dateString),
    isToday && 'today',
    ...notes,
    isSelected && 'selected',
  ];

  return (
    <Touchable
      repeatable
      testID={`day-${date.dateString}`}
      aria-label={label.filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        isInBand && styles.band,
        isBandStart && styles.bandStart,
        isBandEnd && styles.bandEnd,
      ]}
    >
      <View style={[styles.day, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          weight={isToday || isSelected ? 'bold' : 'semibold'}
          color={getTextColor(marking)}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </Text>
        <DayDot isVisible={Boolean(hasDot)} isInverse={isSelected} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch' },
  band: { backgroundColor: colors.accentMuted },
  bandStart: { borderTopLeftRadius: radii.input, borderBottomLeftRadius: radii.input },
  bandEnd: { borderTopRightRadius: radii.input, borderBottomRightRadius: radii.input },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.touchTarget,
    paddingTop: 4,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    borderRadius: radii.input,
  },
  today: { borderColor: colors.surfaceInverse },
  selected: { backgroundColor: colors.surfaceInverse },
  dot: { width: 5, height: 5, borderRadius: radii.round, backgroundColor: colors.surfaceInverse },
  inverseDot: { backgroundColor: colors.textInverse },
  hiddenDot: { opacity: 0 },
});
