import { hasStarted } from '../sessions/sessionState';

/** Whether the party size can still be changed and the booking cancelled. */
export function isChangeable(booking) {
  return booking.status === 'confirmed' && !hasStarted(booking.session);
}

export function isAwaitingReview(booking) {
  return booking.status === 'completed' && !booking.review;
}
