import { MAX_CYCLE_LENGTH } from '../cycle/cycleLength';
import { countDaysBetween } from '../dates';
import { groupByRecentCycle } from './recentCycles';
import { rankByFrequency, summarizeSamples } from './statistics';

const MIN_DAY_COUNT = 28;

/**
 * Returns `{ cycleDay, phase, mean, count }` from day 1 to day 28, or to the last day up to 45
 * that has an entry. `phase` is the most frequent among the day's entries, or null without any.
 */
export function summarizeMoodByCycleDay(journalEntries, cycles) {
  const samplesByDayIndex = new Array(MIN_DAY_COUNT);
  for (const { startDate, records } of groupByRecentCycle(journalEntries, cycles)) {
    for (const { date, phase, mood } of records) {
      const dayIndex = countDaysBetween(startDate, date);
      if (dayIndex < MAX_CYCLE_LENGTH) {
        samplesByDayIndex[dayIndex] ??= [];
        samplesByDayIndex[dayIndex].push({ phase, value: mood });
      }
    }
  }
  return Array.from(samplesByDayIndex, (samples = [], dayIndex) => ({
    cycleDay: dayIndex + 1,
    phase: rankByFrequency(samples.map(({ phase }) => phase))[0]?.value ?? null,
    ...summarizeSamples(samples),
  }));
}
