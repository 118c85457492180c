import { createPressQueue } from '../../../src/platform/pressQueue';

/**
 * `displayed` and `scheduled` map ids to what the phone would hold, and `emitPress(data)` simulates
 * a press on a notification.
 *
 * @param {object} [options]
 * @param {import('../../../src/platform/contract').PermissionStatus} [options.permission]
 *   `undetermined` becomes `granted` once the app requests it.
 * @param {Record<string, string>} [options.launchPress] Data of the press that launched the app.
 */
export function createFakeNotifications({ permission = 'granted', launchPress } = {}) {
  const displayed = new Map();
  const scheduled = new Map();
  const presses = createPressQueue();
  let currentPermission = permission;
  if (launchPress) presses.publish(launchPress);

  return {
    displayed,
    scheduled,
    emitPress: presses.publish,
    getPermission: jest.fn(async () => currentPermission),
    requestPermission: jest.fn(async () => {
      if (currentPermission === 'undetermined') currentPermission = 'granted';
      return currentPermission;
    }),
    display: jest.fn(async (notification) => {
      displayed.set(notification.id, notification);
    }),
    schedule: jest.fn(async (notification, date) => {
      scheduled.set(notification.id, { ...notification, date });
    }),
    getScheduledIds: jest.fn(async () => [...scheduled.keys()]),
    cancel: jest.fn(async (id) => {
      displayed.delete(id);
      scheduled.delete(id);
    }),
    cancelAll: jest.fn(async () => {
      displayed.clear();
      scheduled.clear();
    }),
    subscribeToPresses: jest.fn(presses.subscribe),
    openSettings: jest.fn(async () => {}),
  };
}
