import { formatCount } from '../../lib/text';

const CONSEQUENCES = {
  adventurer: [
    {
      icon: 'calendar',
      title: 'Upcoming trips are cancelled',
      text: 'Your places go back to other adventurers.',
    },
    {
      icon: 'user-x',
      title: 'Your details are erased',
      text: 'Name, email, photo, free days, follows and notifications.',
    },
    {
      icon: 'star',
      title: 'Your reviews stay',
      text: 'They keep their stars and text, signed "Former member".',
    },
  ],
  organizer: [
    {
      icon: 'calendar',
      title: 'Upcoming sessions are cancelled',
      text: 'We tell everyone who has booked.',
    },
    {
      icon: 'archive',
      title: 'Your activities are archived',
      text: 'They leave the map. Past guests keep their trip history.',
    },
    {
      icon: 'user-x',
      title: 'Your details are erased',
      text: 'Name, email, photos and storefront.',
    },
  ],
};

export function getDeletionConsequences(role) {
  return CONSEQUENCES[role];
}

/** Returns a sentence on what a deletion cancels now, or null if it cancels nothing. */
export function describeCancellations(role, { sessionCount, bookingCount }) {
  const counts = [
    sessionCount > 0 && formatCount(sessionCount, 'session'),
    bookingCount > 0 && formatCount(bookingCount, role === 'organizer' ? 'booking' : 'trip'),
  ].filter(Boolean);
  return counts.length > 0 ? `${counts.join(' and ')} will be cancelled.` : null;
}
