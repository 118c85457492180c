import { useState } from 'react';

import { useAuthStore } from '../../api/authStore';
import { useAllPages } from '../../api/useAllPages';
import { useActivitySessionsQuery } from '../sessions/api';
import { useWaitlistQuery } from './api';
import { hasRoomForWaitingParty } from './waitlist';

/** @typedef {ReturnType<typeof useSessionSelection>} SessionSelection */

export function isBookable(session) {
  return session.remainingCapacity > 0 && !session.bookingId;
}

/**
 * The sessions of an activity, each with the user's `waitlistEntry`. Pages keep loading until the
 * session of `sessionId` and those that the user waits for are among them.
 */
function useSessionsWithEntries(activityId, sessionId, canBook) {
  const query = useActivitySessionsQuery(activityId);
  const waitlistQuery = useWaitlistQuery({ enabled: canBook });
  const entries = (waitlistQuery.data?.items ?? []).filter(
    (entry) => entry.session.activityId === activityId,
  );
  const sessions = (query.data?.items ?? []).map((session) => ({
    ...session,
    waitlistEntry: entries.find((entry) => entry.session.id === session.id),
  }));

  const requiredIds = [sessionId, ...entries.map((entry) => entry.session.id)].filter(Boolean);
  const needsNextPage =
    query.hasNextPage && requiredIds.some((id) => !sessions.some((session) => session.id === id));
  useAllPages({ ...query, hasNextPage: needsNextPage });

  return { query, sessions, isSettled: Boolean(query.data) && !query.isFetching && !needsNextPage };
}

/**
 * The state that the session list, booking bar and sheets of one activity share. Until the user, or
 * `sessionId`, picks a session, one that the user waits for is selected, preferably with room for
 * the party, or else the first bookable one.
 *
 * @param {string} activityId
 * @param {{ sessionId?: string, book?: string | boolean }} [routeParams] `book` opens the booking
 *   sheet once the sessions have loaded.
 */
export function useSessionSelection(activityId, { sessionId, book } = {}) {
  const canBook = useAuthStore((state) => state.role === 'adventurer');
  const { query, sessions, isSettled } = useSessionsWithEntries(activityId, sessionId, canBook);
  const [selectedId, selectSession] = useState(sessionId);
  const [isOpenPending, setIsOpenPending] = useState(Boolean(book) && canBook);
  const [sheet, setSheet] = useState(null);

  const session =
    sessions.find(({ id }) => id === selectedId) ??
    sessions.find(hasRoomForWaitingParty) ??
    sessions.find(({ waitlistEntry }) => waitlistEntry) ??
    sessions.find(isBookable) ??
    sessions[0];
  // A sheet follows refreshes of its session, and keeps it if it drops out of the list.
  const sheetSession = sessions.find(({ id }) => id === sheet?.session.id) ?? sheet?.session;

  /** @param {'booking' | 'waitlist'} name */
  function openSheet(name) {
    selectSession(session.id);
    setSheet({ name, session });
  }

  function closeSheet() {
    setSheet(null);
  }

  if (isOpenPending && isSettled) {
    setIsOpenPending(false);
    const isRequestedSession = !sessionId || session?.id === sessionId;
    if (session && isRequestedSession && isBookable(session)) openSheet('booking');
  }

  return {
    query,
    sessions,
    session,
    selectSession,
    canBook,
    sheetName: sheet?.name,
    sheetSession,
    openSheet,
    closeSheet,
  };
}
