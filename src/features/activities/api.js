import { useQuery } from '@tanstack/react-query';

import { fetchJson } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';

/** @typedef {import('../../api/schema').components['schemas']['Activity']} Activity */

/** @returns {import('@tanstack/react-query').UseQueryResult<Activity>} */
export function useActivityQuery(activityId) {
  return useQuery({
    queryKey: [...queryKeys.activities, 'detail', activityId],
    queryFn: () => fetchJson(`/activities/${activityId}`),
    enabled: Boolean(activityId),
  });
}
