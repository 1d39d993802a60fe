import { calculateVolume } from '../workouts/volume';
import { groupByRecentCycle } from './recentCycles';
import { compareCycles } from './recurringPattern';
import { summarizePhases, summarizeSamples } from './statistics';

/**
 * Returns the summary of one `metric` over the recent cycles: its `mean` and `count`, the same by
 * phase (`phases`) and by cycle and phase (`cycles`), and the result of `compareCycles`.
 */
function summarizeMetric({ metric, collection, cycles, toSamples }) {
  const cycleSummaries = groupByRecentCycle(collection, cycles).map(({ records, ...cycle }) => {
    const samples = toSamples(records);
    return { ...cycle, samples, phases: summarizePhases(samples) };
  });
  const allSamples = cycleSummaries.flatMap(({ samples }) => samples);
  return {
    metric,
    ...summarizeSamples(allSamples),
    phases: summarizePhases(allSamples),
    cycles: cycleSummaries,
    ...compareCycles(cycleSummaries),
  };
}

function sumByDate(meals, nutrient) {
  const samplesByDate = new Map();
  for (const meal of meals) {
    const subtotal = samplesByDate.get(meal.date)?.value ?? 0;
    samplesByDate.set(meal.date, { phase: meal.phase, value: subtotal + meal[nutrient] });
  }
  return [...samplesByDate.values()];
}

export function summarizeMood(journalEntries, cycles) {
  const toSamples = (entries) => entries.map(({ phase, mood }) => ({ phase, value: mood }));
  return summarizeMetric({ metric: 'mood', collection: journalEntries, cycles, toSamples });
}

/** Summarizes the volume per workout, in `unit`. */
export function summarizeVolume(workouts, cycles, unit) {
  const toSamples = (records) =>
    records.map(({ phase, sets }) => ({ phase, value: calculateVolume(sets, unit) }));
  return summarizeMetric({ metric: 'volume', collection: workouts, cycles, toSamples });
}

/**
 * Summarizes the meal field `nutrient`, `calories` or `proteinG`, per day that has a meal. It
 * excludes `today`, whose total is not complete yet.
 */
export function summarizeNutrient({ meals, cycles, today }, nutrient) {
  const isPast = ({ date }) => date < today;
  const toSamples = (records) => sumByDate(records.filter(isPast), nutrient);
  return summarizeMetric({ metric: nutrient, collection: meals, cycles, toSamples });
}
