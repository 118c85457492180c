import { createPressQueue } from './pressQueue';

test('a press without a listener reaches only the next listener', () => {
  const queue = createPressQueue();
  const [first, second] = [jest.fn(), jest.fn()];

  queue.publish({ targetId: '1' });
  queue.subscribe(first);
  queue.subscribe(second);

  expect(first.mock.calls).toEqual([[{ targetId: '1' }]]);
  expect(second).not.toHaveBeenCalled();
});

test('an unsubscribed listener receives no press', () => {
  const queue = createPressQueue();
  const listener = jest.fn();

  queue.subscribe(listener)();
  queue.publish({ targetId: '1' });

  expect(listener).not.toHaveBeenCalled();
});
