import * as fc from 'fast-check';
import { cycleHistoryArbitrary } from '../../test/builders/arbitraries';
import { buildCollection } from '../../test/builders/collections';
import { buildCycle } from '../../test/builders/cycles';
import { buildLapsedState } from '../../test/builders/state';
import { createTestServices, interruptWritesAfter } from '../../test/drivers/services';
import { createTestStore, launchStore } from '../../test/drivers/store';
import { createPhaseLookup } from '../domain/cycle/phase';
import { addDays } from '../domain/dates';
import { listRecords } from '../domain/monthlyRecords';
import { stampRecord } from './phaseStamping';

function buildEntries(dates) {
  return buildCollection(...dates.map((date) => ({ id: date, date })));
}

function listEntryPhases(store) {
  return listRecords(store.getState().journalEntries).map(({ phase }) => phase);
}

const LATE_OPTIONS = {
  now: '2027-02-02T12:00',
  state: buildLapsedState({
    cycles: [buildCycle('2027-01-03')],
    journalEntries: buildEntries(['2027-01-31', '2027-02-01', '2027-02-02']),
  }),
};

// Day 19 is luteal in a cycle of 28 days, and ovulatory in one of 35.
const DAY_19_OPTIONS = {
  state: buildLapsedState({
    cycles: [buildCycle('2026-10-01')],
    journalEntries: buildEntries(['2026-10-19']),
  }),
};

describe('stampRecord', () => {
  it.each([
    ['2026-12-29', null],
    ['2027-01-09', 'follicular'],
  ])('stamps a record of %s with phase %p', async (date, expectedPhase) => {
    expect(stampRecord(await createTestStore(), { date }).phase).toBe(expectedPhase);
  });
});

describe('restamping', () => {
  it('makes late entries menstrual when their period is logged afterwards', async () => {
    const { store, actions } = await createTestStore(LATE_OPTIONS);
    actions.startPeriod('2027-01-31');

    expect(listEntryPhases(store)).toEqual(['menstrual', 'menstrual', 'menstrual']);
  });

  it('applies its own length to the cycle that a start completes', async () => {
    const { store, actions } = await createTestStore(DAY_19_OPTIONS);
    actions.startPeriod('2026-11-05');

    expect(listEntryPhases(store)).toEqual(['ovulatory']);
  });

  it('leaves a completed cycle unchanged when a shorter one follows', async () => {
    const { store, actions } = await createTestStore(DAY_19_OPTIONS);
    actions.startPeriod('2026-11-05');
    actions.startPeriod('2026-11-26');

    expect(listEntryPhases(store)).toEqual(['ovulatory']);
  });

  it('follows a change of the default cycle length', async () => {
    const { store, actions } = await createTestStore(LATE_OPTIONS);
    actions.saveProfileSettings({ avgCycleLength: 30 });

    expect(listEntryPhases(store)).toEqual(['late', 'luteal', 'luteal']);
  });

  it.each([2, 3, 4])(
    'completes at the next launch after a kill at write %i',
    async (writeCount) => {
      const services = await createTestServices(LATE_OPTIONS);
      const { actions } = await launchStore(interruptWritesAfter(services, writeCount));
      actions.startPeriod('2027-01-31');
      await new Promise(setImmediate);
      const { store } = await launchStore(services);

      expect(listEntryPhases(store)).toEqual(['menstrual', 'menstrual', 'menstrual']);
    },
  );

  it('leaves no stale phase after any cycle of any history is deleted', async () => {
    const journalEntries = buildEntries(
      Array.from({ length: 200 }, (_, index) => addDays('2025-12-20', index * 3)),
    );
    const property = fc.asyncProperty(cycleHistoryArbitrary, fc.nat(), async (history, index) => {
      const { store, actions } = await createTestStore({ state: { ...history, journalEntries } });
      actions.deleteCycle(history.cycles[index % history.cycles.length].id);

      const getPhase = createPhaseLookup(store.getState());
      expect(listEntryPhases(store)).toEqual(
        listRecords(journalEntries).map(({ date }) => getPhase(date)),
      );
    });
    await fc.assert(property, { seed: 1 });
  });
});
