import { hasStarted } from '../sessions/sessionState';

/** Whether the party size can still be changed and the booking cancelled. */
export function isChangeable(trip) {
  return trip.status === 'confirmed' && !hasStarted(trip.session);
}

export function isAwaitingReview(trip) {
  return trip.status === 'completed' && !trip.review;
}
