import {
  isJournalReminderActive,
  isReminderPending,
  JOURNAL_NOTIFICATION,
  PERIOD_NOTIFICATION,
} from '../../domain/reminders';
import { selectAccessLevel } from '../access';
import { combineSubscriptions, subscribeToFields, subscribeToForeground } from './subscriptions';

/**
 * Keeps the scheduled reminders in step with the settings, the cycles and the access level. Each
 * foreground schedules them again, since the time zone or the permission may have changed.
 */
export function startReminderMonitor({ store, actions, services }) {
  const { clock, notifications } = services;
  let lastSync = Promise.resolve();

  function syncPeriodNotification() {
    const { periodReminder } = store.getState();
    if (!isReminderPending(periodReminder, clock.getNow())) {
      return notifications.cancelNotification(PERIOD_NOTIFICATION.id);
    }
    const fireAt = new Date(periodReminder.fireAt);
    return notifications.scheduleNotification({ ...PERIOD_NOTIFICATION, fireAt });
  }

  function syncJournalNotification() {
    const state = store.getState();
    if (!isJournalReminderActive(state.profile, selectAccessLevel(state))) {
      return notifications.cancelNotification(JOURNAL_NOTIFICATION.id);
    }
    const dailyTime = state.profile.reminderTime;
    return notifications.scheduleNotification({ ...JOURNAL_NOTIFICATION, dailyTime });
  }

  function syncReminders() {
    actions.updatePeriodReminder();
    // Serialized, so that a slow call cannot undo a later one. The next sync repeats a failed call.
    lastSync = lastSync.then(() =>
      Promise.allSettled([syncPeriodNotification(), syncJournalNotification()]),
    );
  }

  syncReminders();
  return combineSubscriptions([
    subscribeToFields(store, ['profile', 'cycles', 'entitlementStatus'], syncReminders),
    subscribeToForeground(services, syncReminders),
  ]);
}
