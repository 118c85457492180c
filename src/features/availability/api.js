import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, fetchJson } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';
import { usePagedQuery } from '../../api/usePagedQuery';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const listKey = [...queryKeys.availability, 'list'];
const getDetailKey = (id) => [...queryKeys.availability, 'detail', id];

/**
 * The user's current windows, by start date. There are few enough for one page.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<{ items: Schemas['Availability'][] }>}
 */
export function useAvailabilityListQuery() {
  return useQuery({ queryKey: listKey, queryFn: () => fetchJson('/availability') });
}

/**
 * One window. It starts from the cached list, so it opens at once and also offline.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Availability']>}
 */
export function useAvailabilityQuery(id) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getDetailKey(id),
    queryFn: () => fetchJson(`/availability/${id}`),
    initialData: () => queryClient.getQueryData(listKey)?.items.find((item) => item.id === id),
    initialDataUpdatedAt: () => queryClient.getQueryState(listKey)?.dataUpdatedAt,
  });
}

/** The bookable sessions that match a window, soonest first. Items are `MatchingSession`s. */
export function useMatchingSessionsQuery(id) {
  return usePagedQuery({
    queryKey: [...getDetailKey(id), 'sessions'],
    path: `/availability/${id}/sessions`,
  });
}

/** Updates the window `id`, or creates one without it. Resolves to the saved window. */
export function useSaveAvailabilityMutation(id) {
  const queryClient = useQueryClient();
  return useMutation({
    /** @param {Schemas['CreateAvailabilityRequest']} body */
    mutationFn: async (body) => {
      const request = id ? api.patch(`/availability/${id}`, body) : api.post('/availability', body);
      return (await request).data;
    },
    onSuccess: (availability) => {
      queryClient.setQueryData(getDetailKey(availability.id), availability);
      queryClient.invalidateQueries({ queryKey: queryKeys.availability });
    },
  });
}

export function useDeleteAvailabilityMutation(id) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(`/availability/${id}`),
    onSuccess: () => {
      // The window's screen is still mounted, and a refetch would flash its not-found state.
      queryClient.invalidateQueries({ queryKey: getDetailKey(id), refetchType: 'none' });
      queryClient.invalidateQueries({ queryKey: listKey });
    },
  });
}
