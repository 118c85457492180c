import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen, waitFor } from '@testing-library/react-native';

import { setCredentials, useAuthStore } from '../../src/api/authStore';
import { createApp } from '../../src/createApp';
import { resetSearch } from '../../src/features/explore/searchStore';
import { backend } from './backend';
import { createFakePlatform } from './platform';
import { prepareLaunch } from './systemEvents';

let isRunning = false;

afterEach(() => {
  isRunning = false;
});

async function quitApp() {
  if (isRunning) await screen.unmountAsync();
  isRunning = false;
}

/** Resets the auth store in memory, as a new process would have it, and keeps what is stored. */
async function resetAuthMemory() {
  const storedAuth = await AsyncStorage.getItem('auth');
  useAuthStore.setState(useAuthStore.getInitialState(), true);
  if (storedAuth) await AsyncStorage.setItem('auth', storedAuth);
}

async function launchApp(platform, path) {
  await resetAuthMemory();
  prepareLaunch(path);
  const App = createApp(platform);
  await renderAsync(<App />);
  isRunning = true;
  await screen.findByTestId('app-root');
  return { platform };
}

/**
 * Starts the whole app on a fresh phone, against this test file's server. A second call quits the
 * first app, which is how a test switches to another user's phone.
 *
 * @param {object} [options]
 * @param {{ token: string, user: object }} [options.account] Starts logged in; see `builders.js`.
 * @param {string} [options.path] The deep link that launches the app, such as `/calendar`.
 * @param {object} [options.platform] Overrides for `createFakePlatform`.
 */
export async function renderApp({ account, path, platform } = {}) {
  await quitApp();
  resetSearch();
  await AsyncStorage.clear();
  if (account) setCredentials(account);
  return launchApp(createFakePlatform({ apiUrl: backend.apiUrl, ...platform }), path);
}

/** Cold-starts the app that `renderApp` returned, with the phone's storage kept. */
export async function restartApp({ platform }, { path } = {}) {
  await quitApp();
  return launchApp(platform, path);
}

export async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** The query cache is written to storage with a delay. Call this before an offline restart. */
export function waitUntilStored(text) {
  return waitFor(async () => expect(await readStorage()).toContain(text));
}
