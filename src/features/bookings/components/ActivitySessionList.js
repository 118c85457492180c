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
  PagingFooter,
  QueryView,
  RowsSkeleton,
} from '../../../components/ui';
import {
  formatForeignTimeZone,
  formatLongDate,
  formatMonth,
  formatTimeRange,
} from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { spacing } from '../../../theme';
import { formatPlacesLeft, formatSessionTime } from '../../sessions/sessionText';

const COLLAPSED_SESSION_COUNT = 4;
const FEW_PLACES_COUNT = 3;

function getBadge({ bookingId, remainingCapacity }) {
  if (bookingId) return { label: 'Booked', tone: 'success', icon: 'check' };
  const label = formatPlacesLeft(remainingCapacity);
  if (remainingCapacity === 0) return { label };
  return { label, tone: remainingCapacity <= FEW_PLACES_COUNT ? 'warning' : 'accentMuted' };
}

function SessionOption({ session, isSelected, onSelect }) {
  const { localStart, localEnd, timeZone } = session;
  const badge = getBadge(session);
  return (
    <ListItem
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(formatLongDate(localStart), formatSessionTime(session), badge.label)}
      leading={<DateTile date={localStart} tone={isSelected ? 'accent' : 'page'} />}
      title={formatTimeRange(localStart, localEnd)}
      subtitle={joinDetails(formatMonth(localStart), formatForeignTimeZone(timeZone))}
      trailing={<Badge {...badge} />}
      onPress={onSelect}
      style={styles.option}
    />
  );
}

function SessionOptions({ sessions, selection: { query, session: selected, selectSession } }) {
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

/**
 * The upcoming sessions on Activity Detail, of which one is selected for booking.
 *
 * @param {{ selection: import('../useSessionSelection').SessionSelection }} props
 */
export function ActivitySessionList({ selection }) {
  const message = selection.canBook
    ? "Add your availability, and we'll tell you when a date fits."
    : undefined;
  return (
    <>
      <Heading title="Upcoming sessions" />
      <QueryView query={selection.query} subject="the dates" skeleton={<RowsSkeleton count={2} />}>
        {({ items }) =>
          items.length > 0 ? (
            <SessionOptions sessions={items} selection={selection} />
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
