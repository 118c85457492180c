import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';
import { useIdempotencyHeaders } from '../../api/useIdempotencyHeaders';
import { useInvalidate } from '../../api/useInvalidate';
import { usePagedQuery } from '../../api/usePagedQuery';
import { getActivityKey } from '../activities/api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * A company's activities, newest first. Items are `Schemas['ActivitySummary']`.
 *
 * @param {string} companyId
 * @param {Schemas['ActivityStatus']} [status] Without it, an owner receives every status.
 */
export function useCompanyActivitiesQuery(companyId, status) {
  return usePagedQuery({
    queryKey: [...queryKeys.activities, 'company', companyId, { status }],
    path: `/companies/${companyId}/activities`,
    params: { status },
  });
}

function useStoreSavedActivity() {
  const queryClient = useQueryClient();
  const invalidate = useInvalidate(
    queryKeys.activities,
    queryKeys.sessions,
    queryKeys.dashboard,
    queryKeys.demand,
    queryKeys.proposals,
  );
  return (activity) => {
    invalidate();
    queryClient.setQueryData(getActivityKey(activity.id), activity);
  };
}

/** @returns {import('@tanstack/react-query').UseMutationResult<Schemas['Activity'], Error, Schemas['CreateActivityRequest']>} */
export function useCreateActivityMutation() {
  const headers = useIdempotencyHeaders();
  return useMutation({
    mutationFn: async (request) => (await api.post('/activities', request, { headers })).data,
    onSuccess: useStoreSavedActivity(),
    // A timeout may hide a write.
    onError: useInvalidate(queryKeys.activities),
  });
}

/** @returns {import('@tanstack/react-query').UseMutationResult<Schemas['Activity'], Error, Schemas['UpdateActivityRequest']>} */
export function useUpdateActivityMutation(activityId) {
  return useMutation({
    mutationFn: async (changes) => (await api.patch(`/activities/${activityId}`, changes)).data,
    onSuccess: useStoreSavedActivity(),
  });
}
