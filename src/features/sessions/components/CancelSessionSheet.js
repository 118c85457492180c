import { useState } from 'react';

import { ListItem, RowGroup, showToast, Switch } from '../../../components/ui';
import { useCancelSessionMutation, useFollowingSessionsQuery } from '../api';
import { countCancellations, describeCancellation } from '../cancellationText';
import { CancellationSheet } from './CancellationSheet';

const SWITCH_LABEL = 'Following sessions too';
// Shown while the counts are loading, or if they fail to load.
const UNCOUNTED_MESSAGE =
  "This and every later session of the series will be cancelled, with their bookings. This can't be undone.";

/**
 * @param {{ session: import('../api').SessionWithRoster, isOpen: boolean, onClose: () => void }} props
 */
export function CancelSessionSheet({ session, isOpen, onClose }) {
  const mutation = useCancelSessionMutation(session.id);
  const [includeFollowing, setIncludeFollowing] = useState(false);
  const isInSeries = Boolean(session.seriesId);
  const following = useFollowingSessionsQuery(session.id, { enabled: isOpen && isInSeries });
  const counts = includeFollowing ? following.data : countCancellations([session]);

  function close() {
    setIncludeFollowing(false);
    onClose();
  }

  function handleCancelled() {
    showToast(includeFollowing ? 'Sessions cancelled' : 'Session cancelled');
    close();
  }

  return (
    <CancellationSheet
      isOpen={isOpen}
      title={includeFollowing ? 'Cancel sessions?' : 'Cancel session?'}
      message={counts ? describeCancellation(counts) : UNCOUNTED_MESSAGE}
      confirmLabel={includeFollowing ? 'Cancel this and following' : 'Yes, cancel'}
      cancelLabel={includeFollowing ? 'Keep sessions' : 'Keep session'}
      mutation={mutation}
      request={{ includeFollowing }}
      hasBookings={counts?.bookingCount !== 0}
      onCancelled={handleCancelled}
      onClose={close}
    >
      {isInSeries && (
        <RowGroup>
          <ListItem
            title={SWITCH_LABEL}
            subtitle="Ends the series here"
            action={
              <Switch
                label={SWITCH_LABEL}
                value={includeFollowing}
                onChange={setIncludeFollowing}
              />
            }
          />
        </RowGroup>
      )}
    </CancellationSheet>
  );
}
