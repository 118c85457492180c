import { useQueryClient } from '@tanstack/react-query';

/**
 * Returns a function that refreshes the given resources in the background, to pass as a mutation's
 * `onSuccess`: `onSuccess: useInvalidate(queryKeys.bookings, queryKeys.sessions)`.
 */
export function useInvalidate(...rootKeys) {
  const queryClient = useQueryClient();
  return () => rootKeys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
}
