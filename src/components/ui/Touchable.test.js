import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './Touchable';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function countPresses({ intervalMs, repeatable }) {
  const onPress = jest.fn();
  render(<Touchable repeatable={repeatable} onPress={onPress} />);
  fireEvent.press(screen.getByRole('button'));
  jest.advanceTimersByTime(intervalMs);
  fireEvent.press(screen.getByRole('button'));
  return onPress.mock.calls.length;
}

test('a double tap is one press', () => {
  expect(countPresses({ intervalMs: 100 })).toBe(1);
});

test('a later tap is another press', () => {
  expect(countPresses({ intervalMs: 400 })).toBe(2);
});

test('a repeatable control takes both taps of a double tap', () => {
  expect(countPresses({ intervalMs: 100, repeatable: true })).toBe(2);
});
