import { useMutation, useQuery } from '@tanstack/react-query';

import { api, fetchJson } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';
import { useAllPages } from '../../api/useAllPages';
import { useIdempotencyHeaders } from '../../api/useIdempotencyHeaders';
import { useInvalidate } from '../../api/useInvalidate';
import { useItemQuery } from '../../api/useItemQuery';
import { usePagedQuery } from '../../api/usePagedQuery';
import { getToday, getWeekRange, shiftDate } from '../../lib/calendarDates';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */
/** @typedef {Schemas['Session']} Session */
/** @typedef {Schemas['ActivitySession']} ActivitySession */
/** @typedef {Schemas['SessionWithRoster']} SessionWithRoster */

const OFFLINE_ROSTER_DAY_COUNT = 2;
const ROSTERS_KEY = [...queryKeys.sessions, 'rosters'];

/** The upcoming sessions of an activity. Each item is an {@link ActivitySession}. */
export function useActivitySessionsQuery(activityId) {
  return usePagedQuery({
    queryKey: [...queryKeys.sessions, 'activity', activityId],
    path: `/activities/${activityId}/sessions`,
  });
}

/**
 * Every session of the own company in a range. Each item is a {@link Session}.
 *
 * @param {{ from: string, to: string }} range
 */
export function useCompanySessionsQuery(range) {
  const queryKey = [...queryKeys.sessions, 'company', range];
  return useAllPages(usePagedQuery({ queryKey, path: '/sessions', params: range }));
}

/** Keeps the rosters of today and the next two days, and their calendar weeks, readable offline. */
export function usePrefetchedSchedule() {
  const from = getToday();
  const to = shiftDate(from, OFFLINE_ROSTER_DAY_COUNT);
  useAllPages(usePagedQuery({ queryKey: ROSTERS_KEY, path: '/rosters', params: { from, to } }));
  useCompanySessionsQuery(getWeekRange(from));
  useCompanySessionsQuery(getWeekRange(to));
}

/** @returns {import('@tanstack/react-query').UseQueryResult<SessionWithRoster>} */
export function useSessionQuery(sessionId) {
  return useItemQuery({
    queryKey: [...queryKeys.sessions, 'detail', sessionId],
    path: `/sessions/${sessionId}`,
    listKey: ROSTERS_KEY,
    id: sessionId,
  });
}

/** The sessions of one local date. Each item is a {@link SessionWithRoster}. */
export function useDayRostersQuery(date) {
  const queryKey = [...queryKeys.sessions, 'day', date];
  const params = { from: date, to: date };
  return useAllPages(usePagedQuery({ queryKey, path: '/rosters', params, staleTime: 0 }));
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['CancellationPreview']>} */
export function useFollowingSessionsQuery(sessionId, { enabled }) {
  return useQuery({
    queryKey: [...queryKeys.sessions, 'following', sessionId],
    queryFn: () => fetchJson(`/sessions/${sessionId}/following`),
    staleTime: 0,
    enabled,
  });
}

/** Passed as `onSettled`: a refusal means that the cache is stale, and a timeout may hide a write. */
function useInvalidateSessions() {
  return useInvalidate(
    queryKeys.sessions,
    queryKeys.activities,
    queryKeys.dashboard,
    queryKeys.demand,
    queryKeys.proposals,
  );
}

export function useCreateSessionMutation() {
  const headers = useIdempotencyHeaders();
  return useMutation({
    /** @param {Schemas['CreateSessionRequest']} request */
    mutationFn: async (request) => (await api.post('/sessions', request, { headers })).data,
    onSettled: useInvalidateSessions(),
  });
}

export function useSendAnnouncementMutation(sessionId) {
  return useMutation({
    /** @param {Schemas['SendAnnouncementRequest']} request */
    mutationFn: async (request) =>
      (await api.post(`/sessions/${sessionId}/announcements`, request)).data,
    onSettled: useInvalidate(queryKeys.sessions),
  });
}

export function useUpdateSessionMutation(sessionId) {
  return useMutation({
    /** @param {Schemas['UpdateSessionRequest']} request */
    mutationFn: async (request) => (await api.patch(`/sessions/${sessionId}`, request)).data,
    onSettled: useInvalidateSessions(),
  });
}

export function useCancelSessionMutation(sessionId) {
  return useMutation({
    /** @param {Schemas['CancelSessionRequest']} request */
    mutationFn: async (request) => (await api.post(`/sessions/${sessionId}/cancel`, request)).data,
    onSettled: useInvalidateSessions(),
  });
}

export function useCancelSessionsMutation() {
  return useMutation({
    /** @param {Schemas['CancelSessionsRequest']} request */
    mutationFn: async (request) => (await api.post('/sessions/cancel', request)).data,
    onSettled: useInvalidateSessions(),
  });
}
