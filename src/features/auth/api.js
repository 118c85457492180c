import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { setCredentials, setToken, useAuthStore } from '../../api/authStore';
import { api, fetchJson } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['User']>} */
export function useMeQuery() {
  return useQuery({ queryKey: queryKeys.me, queryFn: () => fetchJson('/me') });
}

/** Patches the current user. Calls are sent one at a time, so the last one wins. */
export function useUpdateMeMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'me' },
    mutationFn: async (changes) => (await api.patch('/me', changes)).data,
    onSuccess: async (user) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.me, exact: true });
      queryClient.setQueryData(queryKeys.me, user);
    },
  });
}

export function useLoginMutation() {
  return useMutation({
    mutationFn: async (credentials) => (await api.post('/auth/login', credentials)).data,
    onSuccess: setCredentials,
  });
}

export function useRegisterMutation() {
  return useMutation({
    mutationFn: async (account) => (await api.post('/auth/register', account)).data,
  });
}

/** Extends the stored login. If that fails, the current token stays valid until it expires. */
export async function renewToken() {
  const { token } = useAuthStore.getState();
  if (!token) return;
  const response = await api.post('/auth/refresh').catch(() => null);
  if (response && useAuthStore.getState().token === token) setToken(response.data.token);
}
