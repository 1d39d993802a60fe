import { getRemainingMs, getTimerStatus, selectRestTimer } from '../../domain/workouts/restTimer';
import { combineSubscriptions, subscribeToFields, subscribeToForeground } from './subscriptions';

const NOTIFICATION = {
  id: 'restTimer',
  channelId: 'restTimer',
  title: 'Rest is over',
  body: 'Ready for your next set?',
};

// A timeout that expires while the app is suspended fires on resume, after the notification.
const MAX_HAPTIC_DELAY_MS = 1500;

/** Signals the end of a rest: a haptic in the foreground, a notification in the background. */
export function startRestTimerMonitor({ store, services }) {
  const { appState, clock, haptics, notifications } = services;
  let timeoutId;
  let lastSync = Promise.resolve();

  function findRunningTimer() {
    const timer = selectRestTimer(store.getState());
    return getTimerStatus(timer, clock.getNow()) === 'running' ? timer : null;
  }

  async function requestPermissionOnce() {
    const timer = findRunningTimer();
    if (timer && !timer.hasRequestedPermission) {
      store.setState({ restTimer: { ...timer, hasRequestedPermission: true } });
      await notifications.requestPermission();
    }
  }

  async function syncNotification() {
    await requestPermissionOnce();
    const timer = findRunningTimer();
    if (!timer) {
      await notifications.cancelNotification(NOTIFICATION.id);
    } else if ((await notifications.getPermission()) === 'granted') {
      await notifications.scheduleNotification({ ...NOTIFICATION, fireAt: new Date(timer.endsAt) });
    }
  }

  // Syncs run in order, so a slow schedule cannot follow a later cancel. After a failure the
  // countdown and the haptic still work, and the next change syncs again.
  function enqueueSync() {
    lastSync = lastSync.then(syncNotification).catch(() => {});
  }

  function handleTimeout(endsAt) {
    const delayMs = clock.getNow().getTime() - Date.parse(endsAt);
    if (appState.getStatus() !== 'background' && delayMs < MAX_HAPTIC_DELAY_MS) {
      haptics.playAlert();
      // Android may deliver an inexact alarm late, which would be a second alert.
      enqueueSync();
    }
  }

  function scheduleAlerts() {
    clearTimeout(timeoutId);
    const timer = findRunningTimer();
    if (timer) {
      timeoutId = setTimeout(
        () => handleTimeout(timer.endsAt),
        getRemainingMs(timer, clock.getNow()),
      );
    }
    enqueueSync();
  }

  scheduleAlerts();
  return combineSubscriptions([
    subscribeToFields(store, ['restTimer'], scheduleAlerts),
    subscribeToForeground(services, scheduleAlerts),
    () => clearTimeout(timeoutId),
  ]);
}
