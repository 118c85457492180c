export const FIRST_TO_BOOK_RULE = 'The first to book gets the places.';

/** Whether the party of a waitlist entry could book its session now. */
export function hasRoom({ participants, session }) {
  return participants <= session.remainingCapacity;
}

/** The same for a session of `useSessionSelection`, which may have no entry. */
export function hasRoomForWaitingParty(session) {
  const participants = session.waitlistEntry?.participants;
  return participants !== undefined && hasRoom({ participants, session });
}
