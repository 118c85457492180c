import { Notice } from '../../../components/ui';

const NOTICES = {
  draft: {
    tone: 'muted',
    icon: 'edit-2',
    title: 'Draft',
    message: 'Only you can see it until you publish.',
  },
  archived: {
    tone: 'muted',
    icon: 'archive',
    title: 'Archived',
    message: 'It is hidden and takes no new bookings. Existing bookings stand.',
  },
  unscheduled: {
    tone: 'warning',
    icon: 'eye-off',
    title: 'Not on the map yet',
    message: 'Add a session, and adventurers can find and book it.',
  },
  full: {
    icon: 'users',
    title: 'Every session is full',
    message: 'Add another to get back on the map.',
  },
  bookable: {
    tone: 'success',
    icon: 'map-pin',
    title: 'On the map',
    message: 'Adventurers nearby can find and book it.',
  },
};

function getVisibility(status, sessions) {
  if (status !== 'published') return status;
  if (!sessions) return null;
  if (sessions.length === 0) return 'unscheduled';
  return sessions.some((session) => session.remainingCapacity > 0) ? 'bookable' : 'full';
}

/**
 * Tells an owner whether adventurers can find an activity. `sessions` is undefined while loading.
 *
 * @param {{
 *   status: import('../api').Schemas['ActivityStatus'],
 *   sessions?: import('../api').Schemas['ActivitySession'][],
 * }} props
 */
export function VisibilityNotice({ status, sessions }) {
  const visibility = getVisibility(status, sessions);
  return visibility && <Notice {...NOTICES[visibility]} />;
}
