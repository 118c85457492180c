import { useQuery } from '@tanstack/react-query';

import { fetchJson } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';

/** @typedef {import('../../api/schema').components['schemas']['Activity']} Activity */

export const getActivityKey = (activityId) => [...queryKeys.activities, 'detail', activityId];

/** @returns {import('@tanstack/react-query').UseQueryResult<Activity>} */
export function useActivityQuery(activityId) {
  return useQuery({
    queryKey: getActivityKey(activityId),
    queryFn: () => fetchJson(`/activities/${activityId}`),
    enabled: Boolean(activityId),
  });
}
