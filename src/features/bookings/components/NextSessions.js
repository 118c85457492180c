import { router } from 'expo-router';

import {
  DateTile,
  Heading,
  ListItem,
  QueryView,
  RowGroup,
  RowsSkeleton,
} from '../../../components/ui';
import { formatLongDate, formatMonth } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { useActivitySessionsQuery } from '../../sessions/api';
import { formatRemainingCapacity, formatSessionTime } from '../../sessions/sessionText';
import { isBookable } from '../useSessionSelection';

const SESSION_COUNT = 3;

function NextSessionRow({ session }) {
  const { id, activityId, localStart, remainingCapacity } = session;
  const time = formatSessionTime(session);
  const remainingText = formatRemainingCapacity(remainingCapacity);
  return (
    <ListItem
      aria-label={joinDetails(`Book ${formatLongDate(localStart)}`, time, remainingText)}
      leading={<DateTile date={localStart} tone="page" />}
      title={time}
      subtitle={joinDetails(formatMonth(localStart), remainingText)}
      onPress={() => router.push(`/activities/${activityId}?sessionId=${id}&book=1`)}
    />
  );
}

/**
 * The next bookable sessions of an activity, on a cancelled booking. Renders nothing without any.
 *
 * @param {{ activityId: string }} props
 */
export function NextSessions({ activityId }) {
  const query = useActivitySessionsQuery(activityId);
  const sessions = query.data?.items.filter(isBookable).slice(0, SESSION_COUNT);
  if (sessions?.length === 0 || query.error?.status === 404) return null;

  return (
    <>
      <Heading title="Book another date" />
      <QueryView query={query} subject="the next dates" skeleton={<RowsSkeleton count={2} />}>
        {() => (
          <RowGroup>
            {sessions.map((session) => (
              <NextSessionRow key={session.id} session={session} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}
