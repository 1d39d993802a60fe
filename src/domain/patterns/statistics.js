import { PHASES } from '../cycle/phase';
import { calculateMean } from '../numbers';

// A "sample" is one `{ phase, value }` observation: an entry, a workout or a day of meals.

/** Returns `{ mean, count }`. Without samples, `mean` is null rather than zero. */
export function summarizeSamples(samples) {
  const mean = samples.length > 0 ? calculateMean(samples.map(({ value }) => value)) : null;
  return { mean, count: samples.length };
}

/** Returns `{ phase, items }` for the four phases, and for Late if it has items. */
export function groupByPhase(items) {
  return [...PHASES, 'late']
    .map((phase) => ({ phase, items: items.filter((item) => item.phase === phase) }))
    .filter((group) => group.phase !== 'late' || group.items.length > 0);
}

/** Returns `{ phase, mean, count }` for each group of `groupByPhase`. */
export function summarizePhases(samples) {
  return groupByPhase(samples).map(({ phase, items }) => ({ phase, ...summarizeSamples(items) }));
}

/** Returns the mean of `phase` minus that of the other `samples`, in standard errors. */
export function calculateZScore(samples, phase) {
  const inside = summarizeSamples(samples.filter((sample) => sample.phase === phase));
  const outside = summarizeSamples(samples.filter((sample) => sample.phase !== phase));
  const { mean } = summarizeSamples(samples);
  const variance = calculateMean(samples.map(({ value }) => (value - mean) ** 2));
  const standardError = Math.sqrt(variance / inside.count + variance / outside.count);
  return (inside.mean - outside.mean) / standardError;
}

/** Returns `{ value, count }` for each distinct one of `values`, most frequent first. */
export function rankByFrequency(values) {
  const counts = new Map();
  values.forEach((value) => counts.set(value, (counts.get(value) ?? 0) + 1));
  return [...counts]
    .map(([value, count]) => ({ value, count }))
    .sort((first, second) => second.count - first.count);
}
