import { findOpenPeriod } from '../../domain/cycle/period';
import { addPeriodStart, upsertCycle } from '../../domain/cycle/periodLogging';
import { removeById } from '../../domain/lists';
import { RuleError } from '../../domain/RuleError';
import { applyCycleUpdate } from '../phaseStamping';

export function createCycleActions({ store, services }) {
  function saveCycle(cycle) {
    const { cycles, today } = store.getState();
    applyCycleUpdate(store, { cycles: upsertCycle({ cycles, cycle, today }) });
  }

  /** Returns the new cycle. `closedPeriod`, if given, is the open period with its end date. */
  function startPeriod(startDate, closedPeriod) {
    const { cycles, profile, today } = store.getState();
    const id = services.crypto.createUuid();
    applyCycleUpdate(store, {
      cycles: addPeriodStart({ cycles, profile, today, id, startDate, closedPeriod }),
    });
    return store.getState().cycles.find((cycle) => cycle.id === id);
  }

  function endPeriod(endDate) {
    const openPeriod = findOpenPeriod(store.getState().cycles);
    if (!openPeriod) {
      throw new RuleError('noOpenPeriod', 'You have no ongoing period to end.');
    }
    saveCycle({ ...openPeriod, endDate });
  }

  function deleteCycle(cycleId) {
    applyCycleUpdate(store, { cycles: removeById(store.getState().cycles, cycleId) });
  }

  return { saveCycle, startPeriod, endPeriod, deleteCycle };
}
