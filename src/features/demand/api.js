import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { fetchJson } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';
import { usePagedQuery } from '../../api/usePagedQuery';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */
/** @typedef {{ type?: string, from?: string, to?: string, lat?: number, lng?: number }} DemandParams */

/**
 * Cells in ranked order. `data` also holds `computedAt` and `hasOrigin`.
 *
 * @param {DemandParams} params
 */
export function useDemandQuery(params) {
  return usePagedQuery({
    queryKey: [...queryKeys.demand, 'list', params],
    path: '/demand',
    params,
  });
}

/**
 * Uncovered nearby demand for each week that has any.
 *
 * @param {DemandParams} params
 * @returns {import('@tanstack/react-query').UseQueryResult<{ items: Schemas['DemandWeek'][] }>}
 */
export function useDemandWeeksQuery(params) {
  return useQuery({
    queryKey: [...queryKeys.demand, 'weeks', params],
    queryFn: () => fetchJson('/demand/weeks', params),
    placeholderData: keepPreviousData,
  });
}

/**
 * One cell. The query is disabled without a `key`, and fails with 404 once the cell is hidden.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['DemandCell']>}
 */
export function useDemandCellQuery(key) {
  return useQuery({
    queryKey: [...queryKeys.demand, 'detail', key],
    queryFn: () => fetchJson(`/demand/${key}`),
    enabled: Boolean(key),
  });
}

/** The company's proposals, newest first. Items are `Proposal`s. */
export function useProposalsQuery() {
  return usePagedQuery({ queryKey: queryKeys.proposals, path: '/proposals' });
}
