import { addDays, countDaysBetween, getLaterDate } from '../dates';
import { getPhaseCycleLength } from './cycleLength';
import { getPeriodLength } from './period';

export const PHASES = ['menstrual', 'follicular', 'ovulatory', 'luteal'];

// The ovulatory phase runs from day L − 16 to day L − 12 of a cycle of length L.
const OVULATORY_START_OFFSET = 16;
const OVULATORY_END_OFFSET = 12;

/** Returns `{ phase, firstDay, lastDay }` for each phase that has days. Menstrual wins overlaps. */
export function listPhaseRanges({ cycleLength, periodLength }) {
  const lastDays = [
    periodLength,
    cycleLength - OVULATORY_START_OFFSET - 1,
    cycleLength - OVULATORY_END_OFFSET,
    cycleLength,
  ].map((day) => Math.max(day, periodLength));
  return PHASES.map((phase, index) => ({
    phase,
    firstDay: index === 0 ? 1 : lastDays[index - 1] + 1,
    lastDay: lastDays[index],
  })).filter(({ firstDay, lastDay }) => firstDay <= lastDay);
}

export function getPhaseOfDay(phaseRanges, cycleDay) {
  return phaseRanges.find(({ lastDay }) => cycleDay <= lastDay)?.phase ?? 'late';
}

/** Binary search for the last cycle that starts on or before `date`. Returns -1 if none does. */
function findCycleIndex(cycles, date) {
  let lowIndex = 0;
  let highIndex = cycles.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (cycles[middleIndex].startDate <= date) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex - 1;
}

export function listCyclePhaseRanges(cycles, index, profile) {
  return listPhaseRanges({
    cycleLength: getPhaseCycleLength(cycles, index, profile),
    periodLength: getPeriodLength(cycles[index], profile),
  });
}

/** Returns `{ cycleDay, phase, phaseRanges }` on `date`, or null before the first cycle. */
export function getCycleStatus({ cycles, profile, date }) {
  const index = findCycleIndex(cycles, date);
  if (index === -1) {
    return null;
  }
  const cycleDay = countDaysBetween(cycles[index].startDate, date) + 1;
  const phaseRanges = listCyclePhaseRanges(cycles, index, profile);
  return { cycleDay, phase: getPhaseOfDay(phaseRanges, cycleDay), phaseRanges };
}

/** Returns today's status. A start that westward travel puts ahead of `today` counts as day 1. */
export function getCurrentCycleStatus({ cycles, profile, today }) {
  const date = getLaterDate(today, cycles.at(-1)?.startDate ?? today);
  return getCycleStatus({ cycles, profile, date });
}

/** Returns `getPhase(date)` for many records: it does date arithmetic once per cycle. */
export function createPhaseLookup({ cycles, profile }) {
  const phaseEndsByIndex = [];
  return (date) => {
    const index = findCycleIndex(cycles, date);
    if (index === -1) {
      return null;
    }
    phaseEndsByIndex[index] ??= listCyclePhaseRanges(cycles, index, profile).map(
      ({ phase, lastDay }) => ({ phase, endDate: addDays(cycles[index].startDate, lastDay - 1) }),
    );
    return phaseEndsByIndex[index].find(({ endDate }) => date <= endDate)?.phase ?? 'late';
  };
}

/** Returns the phase whose bundled content is shown during `phase`. */
export function getContentPhase(phase) {
  return phase === 'late' ? 'luteal' : phase;
}
