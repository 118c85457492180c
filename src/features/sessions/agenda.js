import { getDatePart } from '../../lib/calendarDates';
import { isActive, isCancelled, sumOccupancy } from './sessionState';

/** The local dates on which a session runs, for the dots of a calendar. */
export function listSessionDates(sessions) {
  const uncancelledSessions = sessions.filter((session) => !isCancelled(session));
  return [...new Set(uncancelledSessions.map((session) => getDatePart(session.localStart)))];
}

function buildDayItems(date, sessions, isSelected) {
  const rows = sessions.map((session, index) => ({
    key: session.id,
    kind: 'session',
    session,
    isFirst: index === 0,
    isLast: index === sessions.length - 1,
  }));
  const canCancelSeveral = isSelected && sessions.filter(isActive).length > 1;
  return [
    { key: date, kind: 'day', date, occupancy: sumOccupancy(sessions) },
    ...rows,
    ...(canCancelSeveral ? [{ key: 'cancelDay', kind: 'cancelDay', date }] : []),
  ];
}

/**
 * The list rows for `sessions` from `firstDate` on: each local date, followed by its sessions. Only
 * `firstDate` offers to cancel several at once, which keeps the rest of the list plain.
 */
export function buildAgendaItems(sessions, firstDate) {
  const visibleSessions = sessions
    .filter((session) => getDatePart(session.localStart) >= firstDate)
    .sort((first, second) => first.localStart.localeCompare(second.localStart));
  const dates = new Set(visibleSessions.map((session) => getDatePart(session.localStart)));
  return [...dates].flatMap((date) =>
    buildDayItems(
      date,
      visibleSessions.filter((session) => session.localStart.startsWith(date)),
      date === firstDate,
    ),
  );
}
