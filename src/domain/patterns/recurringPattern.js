import { calculateZScore, rankByFrequency } from './statistics';

export const MIN_RECURRENCE_COUNT = 3;
const MIN_RECORDED_PHASE_COUNT = 3;
const MIN_Z_SCORE = 3;
// Means of equal decimal values can differ by a rounding error, which must count as a tie.
const TIE_TOLERANCE = 1e-6;
const DIRECTION_SIGNS = { lowest: -1, highest: 1 };

function listRecordedPhases(cycle) {
  return cycle.phases.filter(({ count }) => count > 0);
}

function isComparable(cycle) {
  return cycle.hasValidLength && listRecordedPhases(cycle).length >= MIN_RECORDED_PHASE_COUNT;
}

/** Returns the phase of `cycle` whose mean times `sign` is greatest, or null for a tie. */
function findExtremePhase(cycle, sign) {
  const [extreme, runnerUp] = listRecordedPhases(cycle).sort(
    (first, second) => sign * (second.mean - first.mean),
  );
  return Math.abs(extreme.mean - runnerUp.mean) > TIE_TOLERANCE ? extreme.phase : null;
}

function findDirectionalPattern(cycles, direction) {
  const sign = DIRECTION_SIGNS[direction];
  const extremePhases = cycles.map((cycle) => findExtremePhase(cycle, sign));
  const [candidate] = rankByFrequency(extremePhases.filter(Boolean));
  const requiredCount = Math.max(MIN_RECURRENCE_COUNT, Math.floor(cycles.length / 2) + 1);
  if (!candidate || candidate.count < requiredCount) {
    return null;
  }

  const phase = candidate.value;
  const samples = cycles.flatMap((cycle) => cycle.samples);
  const zScore = sign * calculateZScore(samples, phase);
  const matchingStartDates = cycles
    .filter((_, index) => extremePhases[index] === phase)
    .map(({ startDate }) => startDate);
  return zScore >= MIN_Z_SCORE ? { phase, direction, matchingStartDates, zScore } : null;
}

/**
 * Applies the rule of docs/patterns.md to `cycles` of `{ startDate, hasValidLength, samples,
 * phases }`, oldest first. Returns the `comparedStartDates`, whether those cycles `areMostRecent`
 * among the completed ones, and the strongest `pattern` or null.
 */
export function compareCycles(cycles) {
  const comparedCycles = cycles.filter(isComparable);
  const [pattern = null] = Object.keys(DIRECTION_SIGNS)
    .map((direction) => findDirectionalPattern(comparedCycles, direction))
    .filter(Boolean)
    .sort((first, second) => second.zScore - first.zScore);

  return {
    comparedStartDates: comparedCycles.map(({ startDate }) => startDate),
    areMostRecent: cycles.slice(-comparedCycles.length - 1, -1).every(isComparable),
    pattern,
  };
}
