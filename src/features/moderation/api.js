import { useMutation } from '@tanstack/react-query';

import { api } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';
import { useInvalidate } from '../../api/useInvalidate';
import { usePagedQuery } from '../../api/usePagedQuery';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** Takes a `Schemas['CreateReportRequest']`. */
export function useCreateReportMutation() {
  return useMutation({ mutationFn: (request) => api.post('/reports', request) });
}

/** The caller's blocks. Items are `Schemas['Block']`. */
export function useBlocksQuery() {
  return usePagedQuery({ queryKey: queryKeys.blocks, path: '/blocks' });
}

/** Also refreshes after a failure, because a request that timed out may have been stored. */
function useBlockMutation(mutationFn) {
  const onSettled = useInvalidate(
    queryKeys.activities,
    queryKeys.availability,
    queryKeys.blocks,
    queryKeys.bookings,
    queryKeys.companies,
    queryKeys.dashboard,
    queryKeys.follows,
    queryKeys.notifications,
    queryKeys.reviews,
    queryKeys.sessions,
    queryKeys.statistics,
  );
  return useMutation({ mutationFn, onSettled });
}

/** Takes a `Schemas['CreateBlockRequest']`. */
export function useCreateBlockMutation() {
  return useBlockMutation((request) => api.post('/blocks', request));
}

/** Takes the id of the block. */
export function useDeleteBlockMutation() {
  return useBlockMutation((blockId) => api.delete(`/blocks/${blockId}`));
}
