import { formatCount, formatNumber } from '../numbers';
import { MIN_RECURRENCE_COUNT } from './recurringPattern';

const METRIC_TERMS = {
  mood: { subject: 'mood', records: 'entries', sampleNouns: ['entry', 'entries'] },
  volume: { subject: 'workout volume', records: 'workouts', sampleNouns: ['workout'] },
  calories: { subject: 'logged calorie intake', records: 'meals', sampleNouns: ['day'] },
  proteinG: { subject: 'logged protein', records: 'meals', sampleNouns: ['day'] },
};

/** "14 entries", "1 workout" */
export function formatSampleCount(metric, count) {
  return formatCount(count, ...METRIC_TERMS[metric].sampleNouns);
}

/** "4.0" for mood, a whole number for the other metrics, and a dash for a null `mean`. */
export function formatMean(metric, mean) {
  if (mean === null) {
    return '–';
  }
  return metric === 'mood' ? mean.toFixed(1) : formatNumber(mean);
}

/** "average 4.0 from 3 entries", for a screen reader. */
export function describeMean(metric, { mean, count }) {
  return count > 0
    ? `average ${formatMean(metric, mean)} from ${formatSampleCount(metric, count)}`
    : `no ${METRIC_TERMS[metric].records}`;
}

function describeComparedCycles({ comparedStartDates, areMostRecent }) {
  return areMostRecent
    ? `your last ${comparedStartDates.length} completed cycles`
    : `the ${comparedStartDates.length} cycles that can be compared`;
}

/** Returns the sentence for a metric's `summary`: its pattern, none, or what is still needed. */
export function describePattern(summary) {
  const { metric, cycles, comparedStartDates, pattern } = summary;
  const { subject, records } = METRIC_TERMS[metric];
  const missingCount = MIN_RECURRENCE_COUNT - comparedStartDates.length;

  if (cycles.length === 0) {
    return `Log a period to see your ${subject} by phase.`;
  }
  if (missingCount > 0) {
    const noun = comparedStartDates.length > 0 ? 'more completed cycle' : 'completed cycle';
    return `Looking for a pattern takes ${formatCount(missingCount, noun)} with ${records} in at least three phases.`;
  }
  if (!pattern) {
    return `No clear pattern in your ${subject} across ${describeComparedCycles(summary)}.`;
  }
  const matchCount = pattern.matchingStartDates.length;
  const quantifier = matchCount === comparedStartDates.length ? 'each' : matchCount;
  const phaseName = pattern.phase === 'ovulatory' ? 'estimated ovulatory' : pattern.phase;
  return `Your ${subject} was ${pattern.direction} in your ${phaseName} phase in ${quantifier} of ${describeComparedCycles(summary)}.`;
}
