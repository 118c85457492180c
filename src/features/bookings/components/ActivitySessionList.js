import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Button,
  Card,
  DateTile,
  EmptyCard,
  Heading,
  ListItem,
  Notice,
  PagingFooter,
  QueryView,
  Row,
  RowsSkeleton,
  Text,
  useIsNarrowScreen,
} from '../../../components/ui';
import {
  formatForeignTimeZone,
  formatLongDate,
  formatMonth,
  formatTimeRange,
} from '../../../lib/dates';
import { formatCount, joinDetails } from '../../../lib/text';
import { spacing } from '../../../theme';
import { hasLowCapacity } from '../../sessions/sessionState';
import { formatRemainingCapacity, formatSessionTime } from '../../sessions/sessionText';
import { openAvailabilityForm } from '../availabilityLink';
import { hasRoomForWaitingParty } from '../waitlist';

const COLLAPSED_SESSION_COUNT = 4;

function getBadge(session) {
  const { bookingId, remainingCapacity, waitlistEntry } = session;
  if (bookingId) return { label: 'Booked', tone: 'success', icon: 'check' };
  if (waitlistEntry && !hasRoomForWaitingParty(session)) return { label: 'Waiting', icon: 'clock' };
  const label = formatRemainingCapacity(remainingCapacity);
  if (remainingCapacity === 0) return { label };
  return { label, tone: hasLowCapacity(session) ? 'warning' : 'accentMuted' };
}

function SessionOption({ session, isSelected, onSelect }) {
  const { localStart, localEnd, timeZone } = session;
  const badge = getBadge(session);
  const isNarrow = useIsNarrowScreen();
  const month = joinDetails(formatMonth(localStart), formatForeignTimeZone(timeZone));
  return (
    <ListItem
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(formatLongDate(localStart), formatSessionTime(session), badge.label)}
      leading={<DateTile date={localStart} tone={isSelected ? 'accent' : 'page'} />}
      title={formatTimeRange(localStart, localEnd)}
      subtitle={!isNarrow && month}
      trailing={!isNarrow && <Badge {...badge} />}
      showChevron={false}
      onPress={onSelect}
      style={styles.option}
    >
      {isNarrow && (
        <Row wrap justify="space-between">
          <Text variant="caption">{month}</Text>
          <Badge {...badge} />
        </Row>
      )}
    </ListItem>
  );
}

function SessionOptions({ selection: { query, sessions, session: selected, selectSession } }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownSessions = sessions.filter(
    (session, index) => isExpanded || index < COLLAPSED_SESSION_COUNT || session === selected,
  );
  const isTruncated = shownSessions.length < sessions.length;

  return (
    <>
      <Card role="radiogroup" aria-label="Sessions" padding="xs" gap="none">
        {shownSessions.map((session) => (
          <SessionOption
            key={session.id}
            session={session}
            isSelected={session === selected}
            onSelect={() => selectSession(session.id)}
          />
        ))}
      </Card>
      <PagingFooter query={query} />
      {(isTruncated || query.hasNextPage) && (
        <Button
          label="Show more dates"
          variant="muted"
          size="small"
          onPress={isTruncated ? () => setIsExpanded(true) : query.loadMore}
        />
      )}
    </>
  );
}

/** What else the user can do about a selected session that they wait for or cannot book. */
function SelectionNotice({ activity, selection: { session, openSheet } }) {
  if (session.waitlistEntry) {
    return (
      <Notice
        icon="clock"
        message={`You're on the waitlist for ${formatCount(session.waitlistEntry.participants, 'place')} on this date.`}
        action={{ label: 'Change or leave', onPress: () => openSheet('waitlist') }}
      />
    );
  }
  if (session.remainingCapacity > 0 || session.bookingId) return null;
  return (
    <Notice
      icon="calendar"
      message="This date is full. Say when you're free, and we'll tell you when something similar fits."
      action={{ label: 'Add availability', onPress: () => openAvailabilityForm(activity, session) }}
    />
  );
}

/**
 * The upcoming sessions on Activity Detail, of which one is selected for booking.
 *
 * @param {{
 *   activity: import('../../activities/api').Activity,
 *   selection: import('../useSessionSelection').SessionSelection,
 * }} props
 */
export function ActivitySessionList({ activity, selection }) {
  const message = selection.canBook
    ? "Add your availability, and we'll tell you when a date fits."
    : undefined;
  return (
    <>
      <Heading title="Upcoming sessions" />
      <QueryView query={selection.query} subject="the dates" skeleton={<RowsSkeleton count={2} />}>
        {({ items }) =>
          items.length > 0 ? (
            <>
              <SessionOptions selection={selection} />
              {selection.canBook && <SelectionNotice activity={activity} selection={selection} />}
            </>
          ) : (
            <EmptyCard icon="calendar" title="No dates scheduled yet" message={message} />
          )
        }
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  option: { paddingVertical: spacing.sm, paddingHorizontal: spacing.sm },
});
