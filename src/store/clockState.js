import { toLocalDate } from '../domain/dates';
import { getEntitlementStatus } from '../domain/entitlement';

/** Returns the store fields that depend on the current time. */
export function getClockState(entitlement, clock) {
  const now = clock.getNow();
  return { today: toLocalDate(now), entitlementStatus: getEntitlementStatus(entitlement, now) };
}
