import { getAccessLevel, getEntitlementStatus } from '../domain/entitlement';
import { hasRecords } from '../domain/monthlyRecords';
import { RuleError } from '../domain/RuleError';
import { MONTHLY_FIELD_NAMES } from './persistence/storageFormat';

export function selectHasProRecords(state) {
  return (
    state.activeWorkout !== null || MONTHLY_FIELD_NAMES.some((name) => hasRecords(state[name]))
  );
}

export function selectAccessLevel(state) {
  const hasProRecords = selectHasProRecords(state);
  return getAccessLevel({ entitlementStatus: state.entitlementStatus, hasProRecords });
}

/** The write guard of Pro records. Throws a RuleError unless Pro is active at this instant. */
export function assertProAccess({ store, services }) {
  if (getEntitlementStatus(store.getState().entitlement, services.clock.getNow()) !== 'active') {
    throw new RuleError('proRequired', 'You need Phasewell Pro to add or change this.');
  }
}
