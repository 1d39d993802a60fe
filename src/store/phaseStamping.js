import { createPhaseLookup, getCycleStatus } from '../domain/cycle/phase';
import { findFirstAffectedMonth, restampRecords } from '../domain/cycle/restamp';
import { getRecordDate } from '../domain/monthlyRecords';
import { MONTHLY_FIELD_NAMES } from './persistence/storageFormat';

/** Returns `record` as it is saved: with the `phase` of its date and a new `updatedAt`. */
export function stampRecord({ store, services }, record) {
  const { cycles, profile } = store.getState();
  const status = getCycleStatus({ cycles, profile, date: getRecordDate(record) });
  return {
    ...record,
    phase: status?.phase ?? null,
    updatedAt: services.clock.getNow().toISOString(),
  };
}

/** Returns the state update that restamps every collection of `state` from `firstMonth` on. */
export function restampCollections(state, firstMonth) {
  const getPhase = createPhaseLookup(state);
  const update = { stampedRevision: state.cycleRevision };
  for (const name of MONTHLY_FIELD_NAMES) {
    update[name] = restampRecords(state[name], getPhase, firstMonth);
  }
  return update;
}

/** Applies `update`, which changes `cycles` or `profile`, and restamps the affected records. */
export function applyCycleUpdate(store, update) {
  const state = store.getState();
  const nextState = { ...state, ...update, cycleRevision: state.cycleRevision + 1 };
  const firstMonth = findFirstAffectedMonth(state, nextState);
  store.setState({ ...nextState, ...restampCollections(nextState, firstMonth) });
}
