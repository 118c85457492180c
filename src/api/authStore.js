import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const NO_CREDENTIALS = { token: null, userId: null, role: null, companyId: null };
const INITIAL_STATE = { ...NO_CREDENTIALS, hasLoggedIn: false, logoutReason: null };

/**
 * The token and the identity that it is bound to, which never changes. Everything else about the
 * user is the `GET /me` query. `logoutReason` is the sentence that Login shows after a refusal, and
 * `hasLoggedIn` skips onboarding on a device that has had an account.
 */
export const useAuthStore = create(
  persist(() => INITIAL_STATE, {
    name: 'auth',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ logoutReason, ...persistedState }) => persistedState,
    skipHydration: true,
  }),
);

/** @param {{ token: string, user: { id: string, role: string, companyId?: string } }} response */
export function setCredentials({ token, user }) {
  useAuthStore.setState({
    token,
    userId: user.id,
    role: user.role,
    companyId: user.companyId,
    logoutReason: null,
  });
}

/** Replaces the token of the current user, after a renewal or a password change. */
export function setToken(token) {
  useAuthStore.setState({ token });
}

/** Ends the login on this device. Each holder of user data reacts to `userId` becoming null. */
export function clearCredentials(logoutReason = null) {
  useAuthStore.setState({ ...NO_CREDENTIALS, hasLoggedIn: true, logoutReason });
}

/** Ends the login of a deleted account, which leads to onboarding instead of Login. */
export function resetAuthStore() {
  useAuthStore.setState(INITIAL_STATE);
}
