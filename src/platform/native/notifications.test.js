import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createNotificationService } from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const NOTIFICATION = { id: 'n1', title: 'Booked', body: 'See you there', data: { targetId: 'b1' } };

function setAuthorizationStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

function emitEvent(onEvent, type) {
  const [handleEvent] = onEvent.mock.lastCall;
  return handleEvent({ type, detail: { notification: NOTIFICATION } });
}

async function subscribeListener(service) {
  const listener = jest.fn();
  service.subscribeToPresses(listener);
  await notifee.getInitialNotification.mock.results.at(-1).value;
  return listener;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test("a displayed notification passes Notifee's own validation", async () => {
  await createNotificationService().display(NOTIFICATION);

  const [notification] = notifee.displayNotification.mock.lastCall;
  expect(validateNotification(notification)).toMatchObject(NOTIFICATION);
});

test("a scheduled notification's trigger passes Notifee's own validation", async () => {
  const date = new Date(Date.now() + 3_600_000);

  await createNotificationService().schedule(NOTIFICATION, date);

  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(validateTrigger(trigger)).toMatchObject({ timestamp: date.getTime() });
});

test('markup in a title is shown as text', async () => {
  await createNotificationService().display({ ...NOTIFICATION, title: '<b>Rock & roll' });

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(
    Platform.select({ ios: '<b>Rock & roll', android: '&lt;b&gt;Rock &amp; roll' }),
  );
});

test('the permission is undetermined before the first request', async () => {
  const { NOT_DETERMINED, DENIED } = AuthorizationStatus;
  setAuthorizationStatus(Platform.select({ ios: NOT_DETERMINED, android: DENIED }));

  expect(await createNotificationService().getPermission()).toBe('undetermined');
});

test.each([
  ['granted', AuthorizationStatus.AUTHORIZED],
  ['blocked', AuthorizationStatus.DENIED],
])('a permission request can end in %s', async (expected, authorizationStatus) => {
  setAuthorizationStatus(authorizationStatus);

  expect(await createNotificationService().requestPermission()).toBe(expected);
});

test('a press in the foreground reaches the listener', async () => {
  const listener = await subscribeListener(createNotificationService());

  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
});

test('a dismissal is not a press', async () => {
  const listener = await subscribeListener(createNotificationService());

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('the press that launched the app reaches the listener', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });

  const listener = await subscribeListener(createNotificationService());

  expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
});

test('a launch press that also came as an event is delivered once', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
  const service = createNotificationService();
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  const listener = await subscribeListener(service);

  expect(listener).toHaveBeenCalledTimes(1);
});
