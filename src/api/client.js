import { create } from 'axios';

import { ApiError } from './ApiError';
import { clearCredentials, useAuthStore } from './authStore';

const REQUEST_TIMEOUT_MS = 15_000;

const LOGOUT_REASONS = {
  401: 'Your login has expired. Log in again to continue.',
  403: "That account isn't allowed to do this. Log in again to continue.",
};

/** Resolves to the axios response, and rejects with an {@link ApiError}. */
export const api = create({ timeout: REQUEST_TIMEOUT_MS });

export function setApiUrl(apiUrl) {
  api.defaults.baseURL = apiUrl;
}

function getAuthorization() {
  const { token } = useAuthStore.getState();
  return token && `Bearer ${token}`;
}

api.interceptors.request.use((config) => {
  config.headers.Authorization = getAuthorization();
  return config;
});

api.interceptors.response.use(undefined, (error) => {
  const logoutReason = LOGOUT_REASONS[error.response?.status];
  const authorization = getAuthorization();
  // A late refusal of a replaced token says nothing about the current one.
  if (logoutReason && authorization && error.config.headers.Authorization === authorization) {
    clearCredentials(logoutReason);
  }
  throw new ApiError(error);
});

/** Sends a GET request and resolves to the response body. */
export async function fetchJson(path, params) {
  const response = await api.get(path, { params });
  return response.data;
}
