import { useState } from 'react';

import { useAuthStore } from '../../api/authStore';
import { useActivitySessionsQuery } from '../sessions/api';

/** @typedef {ReturnType<typeof useSessionSelection>} SessionSelection */

export function isBookable(session) {
  return session.remainingCapacity > 0 && !session.bookingId;
}

/**
 * The state that the session list, booking bar and booking sheet of one activity share. The first
 * bookable session is selected until the user, or `sessionId`, picks another.
 *
 * @param {string} activityId
 * @param {{ sessionId?: string, book?: string | boolean }} [routeParams] `book` opens the sheet
 *   once the sessions have loaded.
 */
export function useSessionSelection(activityId, { sessionId, book } = {}) {
  const query = useActivitySessionsQuery(activityId);
  const canBook = useAuthStore((state) => state.role === 'adventurer');
  const [selectedId, selectSession] = useState(sessionId);
  const [isOpenPending, setIsOpenPending] = useState(Boolean(book) && canBook);
  const [openedSession, setOpenedSession] = useState(null);

  const sessions = query.data?.items ?? [];
  const session =
    sessions.find(({ id }) => id === selectedId) ?? sessions.find(isBookable) ?? sessions[0];
  // The sheet follows refreshes of its session, and keeps it if it drops out of the list.
  const sheetSession = sessions.find(({ id }) => id === openedSession?.id) ?? openedSession;

  function openSheet() {
    selectSession(session.id);
    setOpenedSession(session);
  }

  function closeSheet() {
    setOpenedSession(null);
  }

  if (isOpenPending && query.data) {
    setIsOpenPending(false);
    const isRequestedSession = !sessionId || session?.id === sessionId;
    if (session && isRequestedSession && isBookable(session)) openSheet();
  }

  return { query, session, selectSession, canBook, sheetSession, openSheet, closeSheet };
}
