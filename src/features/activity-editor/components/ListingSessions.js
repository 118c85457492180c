import { useState } from 'react';

import { Button, Heading, QueryView, RowGroup, RowsSkeleton } from '../../../components/ui';
import { SessionRow } from '../../sessions/components/SessionRow';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_STEP = 20;

function SessionRows({ sessions }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      <RowGroup>
        {sessions.slice(0, rowCount).map((session) => (
          <SessionRow key={session.id} showDate session={session} />
        ))}
      </RowGroup>
      {sessions.length > rowCount && (
        <Button
          label="Show more sessions"
          variant="muted"
          size="small"
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </>
  );
}

/**
 * The upcoming sessions on an owner's page. Renders nothing when there are none.
 *
 * @param {{ query: ReturnType<typeof import('../../sessions/api').useActivitySessionsQuery> }} props
 */
export function ListingSessions({ query }) {
  const sessionCount = query.data?.items.length;
  if (sessionCount === 0) return null;
  return (
    <>
      <Heading title="Upcoming sessions" meta={sessionCount && `${sessionCount} scheduled`} />
      <QueryView query={query} subject="the sessions" skeleton={<RowsSkeleton count={2} />}>
        {({ items }) => <SessionRows sessions={items} />}
      </QueryView>
    </>
  );
}
