/** Logs to the browser console what a phone would display or schedule. */
export function createNotifications(initialPermission) {
  const scheduledIds = new Set();
  let permission = initialPermission;

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    display: async ({ title, body }) => console.info(`Notification: ${title}. ${body}`),
    async schedule({ id, title }, date) {
      scheduledIds.add(id);
      console.info(`Notification scheduled for ${date.toISOString()}: ${title}`);
    },
    getScheduledIds: async () => [...scheduledIds],
    async cancel(id) {
      scheduledIds.delete(id);
    },
    cancelAll: async () => scheduledIds.clear(),
    subscribeToPresses: () => () => {},
    async openSettings() {
      permission = 'granted';
    },
  };
}
