import { useQuery } from '@tanstack/react-query';

import { fetchJson } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../api/schema').components['schemas']['Statistics']>} */
export function useStatisticsQuery() {
  return useQuery({ queryKey: queryKeys.statistics, queryFn: () => fetchJson('/me/statistics') });
}
