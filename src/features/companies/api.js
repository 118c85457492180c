import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAuthStore } from '../../api/authStore';
import { api, fetchJson } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';
import { useInvalidate } from '../../api/useInvalidate';
import { usePagedQuery } from '../../api/usePagedQuery';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const getCompanyKey = (companyId) => [...queryKeys.companies, 'detail', companyId];

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Company']>} */
export function useCompanyQuery(companyId) {
  return useQuery({
    queryKey: getCompanyKey(companyId),
    queryFn: () => fetchJson(`/companies/${companyId}`),
  });
}

/** The company of the logged-in Organizer. Its `currency` is null until it has been set up. */
export function useOwnCompanyQuery() {
  return useCompanyQuery(useAuthStore((state) => state.companyId));
}

/** @returns {import('@tanstack/react-query').UseMutationResult<Schemas['Company'], Error, Schemas['UpdateCompanyRequest']>} */
export function useUpdateCompanyMutation(companyId) {
  const queryClient = useQueryClient();
  const invalidate = useInvalidate(queryKeys.activities, queryKeys.dashboard);
  return useMutation({
    mutationFn: async (changes) => (await api.patch(`/companies/${companyId}`, changes)).data,
    onSuccess: (company) => {
      queryClient.setQueryData(getCompanyKey(companyId), company);
      invalidate();
    },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<{ items: Schemas['Currency'][] }>} */
export function useCurrenciesQuery() {
  return useQuery({ queryKey: queryKeys.currencies, queryFn: () => fetchJson('/currencies') });
}

/** The companies that the Adventurer follows. Items are `Schemas['CompanySummary']`. */
export function useFollowsQuery() {
  return usePagedQuery({ queryKey: queryKeys.follows, path: '/follows' });
}

/** Takes whether the company should be followed. */
export function useSetFollowMutation(companyId) {
  const queryClient = useQueryClient();
  const invalidate = useInvalidate(queryKeys.follows, queryKeys.statistics, queryKeys.activities);
  return useMutation({
    mutationFn: (isFollowed) =>
      isFollowed
        ? api.post('/follows', { companyId })
        : api.delete('/follows', { params: { companyId } }),
    onSuccess: () => {
      invalidate();
      // Returning the promise keeps the button busy until it can show the new state.
      return queryClient.invalidateQueries({ queryKey: getCompanyKey(companyId) });
    },
  });
}
