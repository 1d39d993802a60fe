import { addRecords, countRecords, findRecord } from '../../domain/monthlyRecords';
import { resetTimer } from '../../domain/workouts/restTimer';
import { restampCollections } from '../phaseStamping';
import { MONTHLY_FIELD_NAMES, STORAGE_VERSION } from './storageFormat';

/** Of two copies of an id, which an interrupted move leaves, keeps the later `updatedAt`. */
function removeStaleCopies(collection) {
  const recordsById = new Map();
  for (const records of Object.values(collection)) {
    records.forEach((record) => {
      const otherCopy = recordsById.get(record.id);
      if (!otherCopy || record.updatedAt > otherCopy.updatedAt) {
        recordsById.set(record.id, record);
      }
    });
  }
  const hasStaleCopies = recordsById.size < countRecords(collection);
  return hasStaleCopies ? addRecords({}, [...recordsById.values()]) : collection;
}

/** Finish writes the workout, then removes the active workout, then stops the rest timer. */
function completeInterruptedFinish({ workouts, activeWorkout, restTimer }) {
  if (activeWorkout && !findRecord(workouts, activeWorkout.id)) {
    return {};
  }
  const hasCountdown = restTimer?.endsAt || restTimer?.pausedRemainingMs;
  return { activeWorkout: null, restTimer: hasCountdown ? resetTimer(restTimer) : restTimer };
}

/** Returns hydrated `state` with every update that a kill interrupted completed. */
export function repairStoredState(state) {
  const repairedState = { ...state, formatVersion: STORAGE_VERSION };
  for (const name of MONTHLY_FIELD_NAMES) {
    repairedState[name] = removeStaleCopies(state[name]);
  }
  if (state.stampedRevision !== state.cycleRevision) {
    Object.assign(repairedState, restampCollections(repairedState));
  }
  return { ...repairedState, ...completeInterruptedFinish(repairedState) };
}
