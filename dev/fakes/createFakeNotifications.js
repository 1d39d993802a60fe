import { createFakePermission } from './createFakePermission';

/** Records scheduled notifications and delivers none. */
export function createFakeNotifications() {
  const notificationsById = new Map();
  return {
    ...createFakePermission(),
    async scheduleNotification(notification) {
      notificationsById.set(notification.id, notification);
    },
    async cancelNotification(id) {
      notificationsById.delete(id);
    },
    listScheduled: () => [...notificationsById.values()],
  };
}
