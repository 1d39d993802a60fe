import { createFakePermission } from './createFakePermission';

/** Records scheduled notifications and delivers none. */
export function createFakeNotifications() {
  const notificationsById = new Map();
  let tapListener = null;
  let launchNotificationId = null;

  return {
    ...createFakePermission(),
    async scheduleNotification(notification) {
      notificationsById.set(notification.id, notification);
    },
    async cancelNotification(id) {
      notificationsById.delete(id);
    },
    async clearNotifications() {
      notificationsById.clear();
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchNotificationId) {
        listener(launchNotificationId);
        launchNotificationId = null;
      }
      return () => {
        tapListener = null;
      };
    },
    listScheduled: () => [...notificationsById.values()],
    /** While the app is not running, the tap is reported at the next launch. */
    tapNotification(id) {
      if (tapListener) {
        tapListener(id);
      } else {
        launchNotificationId = id;
      }
    },
  };
}
