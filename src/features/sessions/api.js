import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, fetchJson } from '../../api/client';
import { findCachedItem } from '../../api/findCachedItem';
import { queryKeys } from '../../api/queryKeys';
import { useAllPages } from '../../api/useAllPages';
import { useInvalidate } from '../../api/useInvalidate';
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
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...queryKeys.sessions, 'detail', sessionId],
    queryFn: () => fetchJson(`/sessions/${sessionId}`),
    staleTime: 0,
    ...findCachedItem(queryClient, ROSTERS_KEY, sessionId),
  });
}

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
  return useMutation({
    /** @param {Schemas['CreateSessionRequest']} request */
    mutationFn: async (request) => (await api.post('/sessions', request)).data,
    onSuccess: useInvalidateSessions(),
  });
}

export function useUpdateSessionMutation(sessionId) {
  return useMutation({
    /** @param {Schemas['UpdateSessionRequest']} request */
    mutationFn: async (request) => (await api.patch(`/sessions/${sessionId}`, request)).data,
    onSuccess: useInvalidateSessions(),
  });
}

export function useCancelSessionMutation(sessionId) {
  return useMutation({
    /** @param {Schemas['CancelSessionRequest']} request */
    mutationFn: async (request) => (await api.post(`/sessions/${sessionId}/cancel`, request)).data,
    onSuccess: useInvalidateSessions(),
  });
}
