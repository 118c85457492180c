import { useMutation } from '@tanstack/react-query';

import { api } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';
import { useAllPages } from '../../api/useAllPages';
import { useIdempotencyHeaders } from '../../api/useIdempotencyHeaders';
import { useInvalidate } from '../../api/useInvalidate';
import { useItemQuery } from '../../api/useItemQuery';
import { usePagedQuery } from '../../api/usePagedQuery';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */
/** @typedef {Schemas['BookingDetails']} BookingDetails */
/** @typedef {Schemas['WaitlistEntry']} WaitlistEntry */

const LISTS_KEY = [...queryKeys.bookings, 'list'];

/**
 * The user's bookings. Each item is a {@link BookingDetails}. `upcoming` holds confirmed bookings
 * that have not ended and `past` all others; a date range holds every status.
 *
 * @param {{ period?: 'upcoming' | 'past', from?: string, to?: string }} filter
 */
export function useBookingsQuery(filter) {
  return usePagedQuery({ queryKey: [...LISTS_KEY, filter], path: '/bookings', params: filter });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<BookingDetails>} */
export function useBookingQuery(bookingId) {
  return useItemQuery({
    queryKey: [...queryKeys.bookings, 'detail', bookingId],
    path: `/bookings/${bookingId}`,
    listKey: LISTS_KEY,
    id: bookingId,
  });
}

/** The user's waitlist entries. Each item is a {@link WaitlistEntry}. */
export function useWaitlistQuery({ enabled = true } = {}) {
  const queryKey = [...queryKeys.bookings, 'waitlist'];
  return useAllPages(usePagedQuery({ queryKey, path: '/waitlist', enabled }));
}

/** Passed as `onSettled`: a refusal means that the cache is stale, and a timeout may hide a write. */
function useInvalidateBookings() {
  return useInvalidate(
    queryKeys.bookings,
    queryKeys.sessions,
    queryKeys.activities,
    queryKeys.availability,
    queryKeys.notifications,
    queryKeys.statistics,
  );
}

/** @param {Schemas['UpdateContactRequest']} request */
async function updateContact(bookingId, request) {
  return (await api.put(`/bookings/${bookingId}/contact`, request)).data;
}

export function useCreateBookingMutation() {
  const headers = useIdempotencyHeaders();
  return useMutation({
    /** @param {Schemas['CreateBookingRequest']} request */
    async mutationFn(request) {
      const booking = (await api.post('/bookings', request, { headers })).data;
      // A retry is answered with the first booking, which lacks what the user has typed since.
      const { phone, note } = request;
      const hasSameContact = (booking.phone ?? '') === phone && (booking.note ?? '') === note;
      return hasSameContact ? booking : updateContact(booking.id, { phone, note });
    },
    onSettled: useInvalidateBookings(),
  });
}

export function useUpdateBookingMutation(bookingId) {
  return useMutation({
    /** @param {Schemas['UpdateBookingRequest']} request */
    mutationFn: async (request) => (await api.patch(`/bookings/${bookingId}`, request)).data,
    onSettled: useInvalidateBookings(),
  });
}

export function useUpdateContactMutation(bookingId) {
  return useMutation({
    mutationFn: (request) => updateContact(bookingId, request),
    onSettled: useInvalidate(queryKeys.bookings),
  });
}

export function useCancelBookingMutation(bookingId) {
  return useMutation({
    mutationFn: async () => (await api.post(`/bookings/${bookingId}/cancel`)).data,
    onSettled: useInvalidateBookings(),
  });
}

export function useJoinWaitlistMutation() {
  return useMutation({
    /** @param {Schemas['JoinWaitlistRequest']} request */
    mutationFn: async (request) => (await api.post('/waitlist', request)).data,
    onSettled: useInvalidateBookings(),
  });
}

export function useLeaveWaitlistMutation() {
  return useMutation({
    mutationFn: (entryId) => api.delete(`/waitlist/${entryId}`),
    onSettled: useInvalidateBookings(),
  });
}
