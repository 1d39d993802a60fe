import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const ANDROID_CHANNELS = {
  reminders: { name: 'Reminders', importance: Notifications.AndroidImportance.DEFAULT },
  restTimer: { name: 'Rest timer', importance: Notifications.AndroidImportance.HIGH },
};

async function createAndroidChannels() {
  if (Platform.OS !== 'android') {
    return;
  }
  for (const [channelId, channel] of Object.entries(ANDROID_CHANNELS)) {
    await Notifications.setNotificationChannelAsync(channelId, channel);
  }
}

// Android reports `denied` before the first request, so `canAskAgain` decides.
function toPermission({ granted, canAskAgain }) {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

function buildTrigger({ channelId, fireAt, dailyTime }) {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (fireAt) {
    return { type: DATE, channelId, date: fireAt };
  }
  const [hour, minute] = dailyTime.split(':').map(Number);
  return { type: DAILY, channelId, hour, minute };
}

// In the foreground the app announces the end of a rest itself.
async function getForegroundBehavior({ request }) {
  const isShown = request.identifier !== 'restTimer';
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

/**
 * Local notifications. A permission is `granted`, `undetermined` or `denied`.
 *
 * @typedef {object} LocalNotification
 * @property {string} id Scheduling an id again replaces the pending notification.
 * @property {'reminders' | 'restTimer'} channelId
 * @property {string} title
 * @property {string} body
 * @property {Date} [fireAt] Fires once.
 * @property {string} [dailyTime] `HH:mm`; fires every day.
 */
export function createNotifications() {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  return {
    async getPermission() {
      return toPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      // Android 13 shows no permission prompt until a channel exists.
      await createAndroidChannels();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },

    /** @param {LocalNotification} notification */
    async scheduleNotification(notification) {
      await createAndroidChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: notification.id,
        content: { title: notification.title, body: notification.body, sound: true },
        trigger: buildTrigger(notification),
      });
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    /** Cancels every scheduled notification and dismisses every delivered one. */
    async clearNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    /**
     * Calls `listener(id)` once for each tapped notification, starting with the one that launched
     * the app. Returns a function that unsubscribes.
     */
    subscribeToTaps(listener) {
      function handleResponse(response) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      return () => subscription.remove();
    },
  };
}
