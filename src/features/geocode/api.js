import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { fetchJson } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';

/** @typedef {{ name: string, lat: number, lng: number, region?: string | null, country?: string }} Town */

export const MIN_SEARCH_LENGTH = 2;

/** @returns {import('@tanstack/react-query').UseQueryResult<{ items: Town[] }>} */
export function useTownSearchQuery(searchText) {
  return useQuery({
    queryKey: [...queryKeys.geocode, 'search', searchText],
    queryFn: () => fetchJson('/geocode', { q: searchText }),
    enabled: searchText.length >= MIN_SEARCH_LENGTH,
    placeholderData: keepPreviousData,
    // Keeps every typed prefix out of the persisted cache.
    gcTime: 0,
  });
}

/**
 * Names `point` after its nearest town, keeping its own coordinates. The name is only a label, so
 * a failed lookup gives `fallbackName`.
 *
 * @param {import('../../lib/geo').Point} point
 * @returns {Promise<Town>}
 */
export async function fetchNamedPoint(point, fallbackName) {
  const town = await fetchJson('/geocode/reverse', point).catch(() => ({ name: fallbackName }));
  return { ...town, ...point };
}
