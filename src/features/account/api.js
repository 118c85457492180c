import { useMutation, useQuery } from '@tanstack/react-query';

import { resetAuthStore, setToken } from '../../api/authStore';
import { api, fetchJson } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

export function useRequestResetCodeMutation() {
  return useMutation({
    /** @param {Schemas['ForgotPasswordRequest']} body */
    mutationFn: (body) => api.post('/auth/forgot', body),
  });
}

export function useResetPasswordMutation() {
  return useMutation({
    /** @param {Schemas['ResetPasswordRequest']} body */
    mutationFn: (body) => api.post('/auth/reset', body),
  });
}

/** The change revokes the current token, so this stores the one in the response. */
export function useChangePasswordMutation() {
  return useMutation({
    /** @param {Schemas['ChangePasswordRequest']} body */
    mutationFn: (body) => api.post('/me/password', body),
    onSuccess: (response) => setToken(response.data.token),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['DeletionPreview']>} */
export function useDeletionPreviewQuery() {
  return useQuery({
    queryKey: [...queryKeys.me, 'deletion-preview'],
    queryFn: () => fetchJson('/me/deletion-preview'),
    // An outdated count would understate what the deletion cancels.
    gcTime: 0,
    staleTime: 0,
  });
}

export function useDeleteAccountMutation() {
  return useMutation({
    /** @param {Schemas['DeleteAccountRequest']} body */
    mutationFn: (body) => api.delete('/me', { data: body }),
    onSuccess: resetAuthStore,
  });
}
