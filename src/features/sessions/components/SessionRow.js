import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import {
  AdaptiveRow,
  Badge,
  Column,
  Icon,
  ProgressBar,
  Text,
  Touchable,
} from '../../../components/ui';
import { countDaysBetween } from '../../../lib/calendarDates';
import { formatForeignTimeZone, formatLocalTime, formatShortDate } from '../../../lib/dates';
import { getClockOptions } from '../../../lib/locale';
import { joinDetails } from '../../../lib/text';
import { spacing } from '../../../theme';
import { isCancelled } from '../sessionState';
import { formatOccupancy, formatSessionTime } from '../sessionText';

// Wide enough for the longest time of each clock, so that the titles of a day line up.
const TIME_COLUMN_WIDTHS = { h12: 70, h23: 48 };

function formatEnd({ localStart, localEnd }) {
  const dayCount = countDaysBetween(localStart, localEnd);
  return dayCount > 0 ? `+${dayCount} d` : formatLocalTime(localEnd);
}

/**
 * An Organizer's session with how full it is; opens its roster. `showDate` titles it with its date
 * instead of its activity, for the list of a single activity.
 *
 * @param {{ session: import('../api').Session, showDate?: boolean }} props
 */
export function SessionRow({ session, showDate = false }) {
  const title = showDate ? formatShortDate(session.localStart) : session.activityTitle;
  const zone = formatForeignTimeZone(session.timeZone);
  const isSessionCancelled = isCancelled(session);
  const color = isSessionCancelled ? 'textSecondary' : 'textPrimary';
  const occupancyText =
    session.remainingCapacity === 0 ? 'Full' : `${session.booked} of ${session.capacity}`;

  return (
    <Touchable
      aria-label={joinDetails(
        title,
        formatSessionTime(session),
        isSessionCancelled ? 'Cancelled' : formatOccupancy(session),
      )}
      onPress={() => router.push(`/sessions/${session.id}`)}
      style={styles.row}
    >
      <Column gap="xxs" style={{ minWidth: TIME_COLUMN_WIDTHS[getClockOptions().hourCycle] }}>
        <Text variant="rowTitle" color={color} maxFontSizeMultiplier={1.3}>
          {formatLocalTime(session.localStart)}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {formatEnd(session)}
        </Text>
      </Column>
      <Column fill gap="sm">
        <AdaptiveRow>
          <Column fill>
            <Text variant="rowTitle" color={color} numberOfLines={2}>
              {title}
            </Text>
            {zone && <Text variant="caption">{zone}</Text>}
          </Column>
          {isSessionCancelled ? (
            <Badge label="Cancelled" />
          ) : (
            <Text variant="caption">{occupancyText}</Text>
          )}
        </AdaptiveRow>
        {!isSessionCancelled && <ProgressBar value={session.booked} max={session.capacity} />}
      </Column>
      {!isSessionCancelled && <Icon name="chevron-right" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
