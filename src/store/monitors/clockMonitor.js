import { addDays, toInstant } from '../../domain/dates';
import { getCacheEndTime } from '../../domain/entitlement';
import { getClockState } from '../clockState';
import { combineSubscriptions, subscribeToFields, subscribeToForeground } from './subscriptions';

function getNextChangeTime({ today, entitlement, entitlementStatus }) {
  const midnightTime = toInstant(addDays(today, 1)).getTime();
  if (entitlementStatus !== 'active') {
    return midnightTime;
  }
  return Math.min(midnightTime, getCacheEndTime(entitlement));
}

/** Updates `today` and `entitlementStatus` at midnight, at expiry and on each foreground. */
export function startClockMonitor({ store, services }) {
  let timeoutId;

  function updateClockState() {
    store.setState(getClockState(store.getState().entitlement, services.clock));
    const delayMs = getNextChangeTime(store.getState()) - services.clock.getNow().getTime();
    clearTimeout(timeoutId);
    timeoutId = setTimeout(updateClockState, delayMs);
  }

  updateClockState();
  return combineSubscriptions([
    subscribeToForeground(services, updateClockState),
    subscribeToFields(store, ['entitlement'], updateClockState),
    () => clearTimeout(timeoutId),
  ]);
}
