import { DEFAULT_PROFILE } from '../../domain/profile';

export const STORAGE_VERSION = 1;
export const KEY_PREFIX = 'phasewell:';
export const CORRUPT_KEY_PREFIX = 'corrupt:';

export const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
const isBoolean = (value) => typeof value === 'boolean';
const isPositiveInteger = (value) => Number.isInteger(value) && value > 0;
const isRecordList = (value) => Array.isArray(value) && value.every((record) => record?.id);
const isBackupQueue = (value) =>
  Array.isArray(value?.localDeletionIds) && Array.isArray(value.remoteDeletionIds);

/**
 * The persisted fields of the store, in write order. A kill can interrupt the writes of one
 * update, so a field comes after those that it refers to, and a draft after the collection that
 * it is saved into. `isValid` checks one stored value; for a monthly field, that is one month.
 * It runs at each launch, so it is shallow; `hasStoredShape` runs after a crash.
 */
export const STORED_FIELDS = {
  formatVersion: { initialValue: null, isValid: isPositiveInteger },
  cycleRevision: { initialValue: 0, isValid: isPositiveInteger },
  cycles: { initialValue: [], isValid: isRecordList },
  backupQueue: { initialValue: null, isValid: isBackupQueue },
  profile: { initialValue: DEFAULT_PROFILE, isValid: isObject },
  entitlement: { initialValue: null, isValid: isObject },
  isAppLockEnabled: { initialValue: false, isValid: isBoolean },
  periodReminder: { initialValue: null, isValid: isObject },
  customExercises: { initialValue: [], isValid: isRecordList },
  routines: { initialValue: [], isValid: isRecordList },
  workouts: { initialValue: {}, isValid: isRecordList, isMonthly: true },
  meals: { initialValue: {}, isValid: isRecordList, isMonthly: true },
  journalEntries: { initialValue: {}, isValid: isRecordList, isMonthly: true },
  photos: { initialValue: {}, isValid: isRecordList, isMonthly: true },
  activeWorkout: { initialValue: null, isValid: isObject },
  restTimer: { initialValue: null, isValid: isObject },
  journalDrafts: { initialValue: {}, isValid: isObject },
  // Differs from `cycleRevision` only if the writes of a restamp were interrupted.
  stampedRevision: { initialValue: 0, isValid: isPositiveInteger },
};

export const FIELD_NAMES = Object.keys(STORED_FIELDS);
export const MONTHLY_FIELD_NAMES = FIELD_NAMES.filter((name) => STORED_FIELDS[name].isMonthly);

export const INITIAL_STORED_STATE = Object.fromEntries(
  FIELD_NAMES.map((name) => [name, STORED_FIELDS[name].initialValue]),
);

export function buildStorageKey(fieldName, month) {
  return month ? `${KEY_PREFIX}${fieldName}:${month}` : `${KEY_PREFIX}${fieldName}`;
}

export function parseStorageKey(key) {
  const [fieldName, month] = key.slice(KEY_PREFIX.length).split(':');
  return { fieldName, month };
}

/** Returns every key that the app has written, quarantined values included. */
export async function listAppKeys(keyValueStorage) {
  const keys = await keyValueStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(KEY_PREFIX) || key.startsWith(CORRUPT_KEY_PREFIX));
}
