import { addMinutes, isAfter } from 'date-fns';

const LOW_CAPACITY_THRESHOLD = 3;

// The server completes sessions once a minute and cached data can be older, so these compare times.

export function hasStarted(session, now = new Date()) {
  return !isAfter(session.start, now);
}

export function hasEnded(session, now = new Date()) {
  return !isAfter(addMinutes(session.start, session.durationMin), now);
}

export function isCancelled(session) {
  return session.status === 'cancelled';
}

/** An active session can be cancelled, and can take walk-in guests. */
export function isActive(session) {
  return !isCancelled(session) && !hasEnded(session);
}

export function hasLowCapacity(session) {
  return session.remainingCapacity <= LOW_CAPACITY_THRESHOLD;
}

/** The places booked and offered across `sessions`, without the cancelled ones. */
export function sumOccupancy(sessions) {
  return sessions
    .filter((session) => !isCancelled(session))
    .reduce(
      (total, session) => ({
        booked: total.booked + session.booked,
        capacity: total.capacity + session.capacity,
      }),
      { booked: 0, capacity: 0 },
    );
}
