import { useQuery } from '@tanstack/react-query';

import { fetchJson } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';

/** @typedef {import('../../api/schema').components['schemas']['Dashboard']} Dashboard */

/** @returns {import('@tanstack/react-query').UseQueryResult<Dashboard>} */
export function useDashboardQuery() {
  return useQuery({ queryKey: queryKeys.dashboard, queryFn: () => fetchJson('/dashboard') });
}
