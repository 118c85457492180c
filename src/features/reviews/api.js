import { useMutation, useQuery } from '@tanstack/react-query';

import { api, fetchJson } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';
import { useInvalidate } from '../../api/useInvalidate';
import { usePagedQuery } from '../../api/usePagedQuery';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */
/** @typedef {{ activityId: string } | { companyId: string }} ReviewSubject */

/**
 * The path of a subject's reviews, which is the same in the API and in the app.
 *
 * @param {ReviewSubject} subject
 */
export function getReviewsPath({ activityId, companyId }) {
  return activityId ? `/activities/${activityId}/reviews` : `/companies/${companyId}/reviews`;
}

/**
 * `data` is a `Schemas['ReviewPage']`.
 *
 * @param {ReviewSubject} subject
 */
export function useReviewsQuery(subject) {
  const path = getReviewsPath(subject);
  return usePagedQuery({ queryKey: [...queryKeys.reviews, path], path });
}

/** The Adventurer's own reviews. Items are `Schemas['Review']`. */
export function useOwnReviewsQuery() {
  return usePagedQuery({ queryKey: [...queryKeys.reviews, 'own'], path: '/me/reviews' });
}

/**
 * One review, for its author or its company.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Review']>}
 */
export function useReviewQuery(reviewId) {
  return useQuery({
    queryKey: [...queryKeys.reviews, 'detail', reviewId],
    queryFn: () => fetchJson(`/reviews/${reviewId}`),
  });
}

/** Also refreshes after a failure, because a request that timed out may have been stored. */
function useReviewMutation(mutationFn) {
  const onSettled = useInvalidate(
    queryKeys.activities,
    queryKeys.bookings,
    queryKeys.companies,
    queryKeys.dashboard,
    queryKeys.follows,
    queryKeys.reviews,
    queryKeys.statistics,
  );
  return useMutation({ mutationFn, onSettled });
}

/** Takes `{ stars, text }`, and creates the booking's review or updates the one that it has. */
export function useSaveReviewMutation(booking) {
  return useReviewMutation((values) =>
    booking.review
      ? api.patch(`/reviews/${booking.review.id}`, values)
      : api.post('/reviews', { bookingId: booking.id, ...values }),
  );
}

export function useDeleteReviewMutation(reviewId) {
  return useReviewMutation(() => api.delete(`/reviews/${reviewId}`));
}

/** Takes `{ text }`, and creates or replaces the reply. */
export function useSaveReplyMutation(reviewId) {
  return useReviewMutation((values) => api.put(`/reviews/${reviewId}/reply`, values));
}

export function useDeleteReplyMutation(reviewId) {
  return useReviewMutation(() => api.delete(`/reviews/${reviewId}/reply`));
}
