import * as fc from 'fast-check';
import { addDays } from '../../src/domain/dates';
import { buildCycle } from './cycles';
import { PROFILE } from './state';

const cycleShapeArbitrary = fc.record({
  periodLength: fc.integer({ min: 1, max: 10 }),
  gapLength: fc.integer({ min: 0, max: 60 }),
});

function buildHistory({ cycleShapes, isLatestOpen, ...cycleDefaults }) {
  let startDate = '2026-01-01';
  const cycles = cycleShapes.map(({ periodLength, gapLength }, index) => {
    const isOpen = isLatestOpen && index === cycleShapes.length - 1;
    const cycle = buildCycle(startDate, isOpen ? null : addDays(startDate, periodLength - 1));
    startDate = addDays(startDate, periodLength + gapLength);
    return cycle;
  });
  return { cycles, profile: { ...PROFILE, ...cycleDefaults } };
}

/** Any valid `{ cycles, profile }` of up to nine cycles from 2026-01-01. */
export const cycleHistoryArbitrary = fc
  .record({
    cycleShapes: fc.array(cycleShapeArbitrary, { minLength: 1, maxLength: 9 }),
    isLatestOpen: fc.boolean(),
    avgCycleLength: fc.integer({ min: 21, max: 45 }),
    avgPeriodLength: fc.integer({ min: 2, max: 10 }),
  })
  .map(buildHistory);
