import { startBackupMonitor } from './backupMonitor';
import { startClockMonitor } from './clockMonitor';
import { startEntitlementMonitor } from './entitlementMonitor';
import { startReminderMonitor } from './reminderMonitor';
import { startRestTimerMonitor } from './restTimerMonitor';
import { combineSubscriptions } from './subscriptions';
import { startWriteRetryMonitor } from './writeRetryMonitor';

/**
 * Starts the work that reacts to time, the device and the store while the app runs. `appStore` is
 * the hydrated result of `createAppStore`. Each monitor returns a function that stops it.
 */
export function startMonitors(appStore) {
  return combineSubscriptions([
    startClockMonitor(appStore),
    startEntitlementMonitor(appStore),
    startWriteRetryMonitor(appStore),
    startRestTimerMonitor(appStore),
    startReminderMonitor(appStore),
    startBackupMonitor(appStore),
  ]);
}
