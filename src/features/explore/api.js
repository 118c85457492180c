import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchJson } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';
import { usePagedQuery } from '../../api/usePagedQuery';

const SEARCH_KEY = [...queryKeys.activities, 'search'];

/** @param {import('./searchStore').Search} search */
function toSearchParams({ center, radiusKm, type, dateRange }) {
  return { lat: center?.lat, lng: center?.lng, radius: radiusKm, type, ...dateRange };
}

/**
 * The results of a search: `listQuery` is paged by distance, and `pinsQuery` holds every match.
 * Both are idle until the search has a centre.
 *
 * @param {import('./searchStore').Search} search
 */
export function useSearchQueries(search) {
  const queryClient = useQueryClient();
  const params = toSearchParams(search);
  const enabled = search.center !== null;

  const listQuery = usePagedQuery({
    queryKey: [...SEARCH_KEY, 'list', params],
    path: '/activities',
    params,
    enabled,
  });
  const pinsQuery = useQuery({
    queryKey: [...SEARCH_KEY, 'pins', params],
    queryFn: () => fetchJson('/activities/pins', params),
    enabled,
  });

  // Only the last search is kept for offline use; earlier ones would fill the persisted cache.
  useEffect(() => {
    if (listQuery.dataUpdatedAt)
      queryClient.removeQueries({ queryKey: SEARCH_KEY, type: 'inactive' });
  }, [queryClient, listQuery.dataUpdatedAt]);

  function refetch() {
    return Promise.all([listQuery.refetch(), pinsQuery.refetch()]);
  }

  return { listQuery, pinsQuery, refetch };
}
