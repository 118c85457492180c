import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { resetNetwork } from './network';

// Only Metro implements require.context().
jest.mock('../../src/routeContext', () => {
  const { requireContext } = require('expo-router/internal/testing');
  return { routeContext: requireContext(`${__dirname}/../../app`) };
});

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `wildweek://${path}`,
  getLinkingURL: jest.fn(),
}));

configure({ asyncUtilTimeout: 90_000 });

// The cache's expiry timers run for days, and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(async () => {
  // Responses of a real server arrive at any time, so updates outside act() are expected.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetNetwork();
  await AsyncStorage.clear();
});
