import { formatCount } from '../../lib/text';

/** @param {import('./api').SessionWithRoster[]} sessions */
export function countCancellations(sessions) {
  return {
    sessionCount: sessions.length,
    bookingCount: sessions.reduce((sum, { roster }) => sum + roster.length, 0),
    walkInCount: sessions.reduce((sum, { walkInCount }) => sum + walkInCount, 0),
  };
}

function describeCancelledRecords({ sessionCount, bookingCount, walkInCount }) {
  const countLabels = [
    sessionCount > 1 && formatCount(sessionCount, 'session'),
    bookingCount > 0 && formatCount(bookingCount, 'booking'),
  ].filter(Boolean);
  const isEmpty = bookingCount === 0 && walkInCount === 0;
  return [
    countLabels.length > 0 && `${countLabels.join(' and ')} will be cancelled.`,
    isEmpty && 'Nobody has booked yet.',
  ];
}

/**
 * States what a cancellation does, and who is told.
 *
 * @param {import('./api').Schemas['CancellationPreview']} counts
 */
export function describeCancellation(counts) {
  const { bookingCount, walkInCount } = counts;
  return [
    ...describeCancelledRecords(counts),
    bookingCount > 0 && "We'll tell everyone who booked, in the app and by email.",
    walkInCount > 0 && `Tell your ${formatCount(walkInCount, 'walk-in guest')} yourself.`,
    "This can't be undone.",
  ]
    .filter(Boolean)
    .join(' ');
}
