import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';

import { colors } from '../../theme';
import { createPressQueue } from '../pressQueue';

const CHANNEL = { id: 'trips', name: 'Trips and matches', importance: AndroidImportance.HIGH };
const PERMISSION_REQUESTED_KEY = 'notification-permission-requested';

/** Notifee renders text as HTML on Android, and titles hold what users typed. */
function escapeText(text) {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

async function buildNotification({ id, title, body, data }) {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    ios: { sound: 'default' },
    android: {
      channelId: await notifee.createChannel(CHANNEL),
      // plugins/withNotifee.js installs this drawable.
      smallIcon: 'notification_icon',
      color: colors.accentText,
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
    },
  };
}

async function getPermission() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  // Android also reports DENIED before the first request.
  const isUnasked =
    Platform.OS === 'android' && !(await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY));
  return isUnasked ? 'undetermined' : 'blocked';
}

async function requestPermission() {
  await notifee.requestPermission();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return getPermission();
}

/** Starts listening at once, and returns the `subscribeToPresses` of the contract. */
function listenForPresses() {
  const queue = createPressQueue();
  let lastPressedId = null;

  function publishPress({ id, data }) {
    lastPressedId = id;
    queue.publish(data);
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) publishPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return function subscribeToPresses(listener) {
    // The press that launched the app may or may not have come as an event too.
    notifee.getInitialNotification().then((initial) => {
      if (initial && initial.notification.id !== lastPressedId) publishPress(initial.notification);
    });
    return queue.subscribe(listener);
  };
}

/**
 * Call at module scope: Notifee delivers background events without mounting any component.
 *
 * @returns {import('../contract').NotificationService}
 */
export function createNotificationService() {
  return {
    getPermission,
    requestPermission,
    async display(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },
    async schedule(notification, date) {
      // Without `alarmManager`, Android may deliver late but needs no exact-alarm permission.
      const trigger = { type: TriggerType.TIMESTAMP, timestamp: date.getTime() };
      await notifee.createTriggerNotification(await buildNotification(notification), trigger);
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: (id) => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToPresses: listenForPresses(),
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  };
}
