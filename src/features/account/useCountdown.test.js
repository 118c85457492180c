import { act, renderHook } from '@testing-library/react-native';

import { useCountdown } from './useCountdown';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTime(seconds * 1000));

test('counts down once a second', () => {
  const { result } = renderHook(() => useCountdown(60));

  advanceSeconds(2);

  expect(result.current.remainingSeconds).toBe(58);
});

test('counts the time during which timers were paused', () => {
  const { result } = renderHook(() => useCountdown(60));

  jest.setSystemTime(Date.now() + 300_000);
  advanceSeconds(1);

  expect(result.current.remainingSeconds).toBe(0);
});

test('restarts from the full duration', () => {
  const { result } = renderHook(() => useCountdown(60));
  advanceSeconds(90);

  act(() => result.current.restart());
  advanceSeconds(1);

  expect(result.current.remainingSeconds).toBe(59);
});
