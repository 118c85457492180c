import { act } from '@testing-library/react-native';
import * as ExpoLinking from 'expo-linking';
import { AppState, Linking } from 'react-native';

const listenersByEvent = { url: new Set(), change: new Set() };

function addEventListener(event, listener) {
  listenersByEvent[event]?.add(listener);
  return { remove: () => listenersByEvent[event]?.delete(listener) };
}

function emit(event, payload) {
  return act(async () => listenersByEvent[event].forEach((listener) => listener(payload)));
}

/** Routes the system's events through this module, and launches the app at `path` if given. */
export function prepareLaunch(path) {
  const url = path ? `wildweek:/${path}` : null;
  ExpoLinking.getLinkingURL.mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
  Linking.addEventListener.mockImplementation(addEventListener);
  AppState.addEventListener.mockImplementation(addEventListener);
}

/** Opens a deep link while the app is running. */
export function openDeepLink(path) {
  return emit('url', { url: `wildweek:/${path}` });
}

/** Sends the app to the background and back, which refreshes its stale queries. */
export async function reopenApp() {
  await emit('change', 'background');
  await emit('change', 'active');
}
