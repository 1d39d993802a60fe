import { createRandom } from '../../dev/scenarios/createRandom';
import { createPhaseLookup, PHASES } from '../../src/domain/cycle/phase';
import { addDays } from '../../src/domain/dates';
import { addRecords } from '../../src/domain/monthlyRecords';
import { calculateSum, clampNumber } from '../../src/domain/numbers';
import { summarizeMood } from '../../src/domain/patterns/metrics';
import { buildCycles } from '../builders/cycles';
import { PROFILE } from '../builders/state';

const USER_COUNT = 1000;
const DATES = Array.from({ length: 400 }, (_, index) => addDays('2026-01-01', index));
const DEFAULT_OPTIONS = {
  cycleCount: 6,
  lengthRange: [28, 28],
  skipProbability: 0,
  autocorrelation: 0,
};

/** Returns a standard normal variate (the Box–Muller transform). */
function drawNormal({ drawFraction }) {
  return Math.sqrt(-2 * Math.log(drawFraction())) * Math.cos(2 * Math.PI * drawFraction());
}

/** Returns the mood pattern, or null, of a user whose `lowPhase` is `effectSize` points lower. */
function simulateUser(random, lowPhase, options) {
  const { cycleCount, lengthRange, skipProbability, autocorrelation, effectSize } = options;
  const lengths = Array.from({ length: cycleCount }, () => random.drawInteger(...lengthRange));
  const cycles = buildCycles(DATES[0], lengths);
  const getPhase = createPhaseLookup({ cycles, profile: PROFILE });
  const baselineMood = 3 + random.drawFraction();

  let noise = drawNormal(random);
  const entries = DATES.slice(0, calculateSum(lengths))
    .map((date) => {
      noise = autocorrelation * noise + Math.sqrt(1 - autocorrelation ** 2) * drawNormal(random);
      const phase = getPhase(date);
      const meanMood = phase === lowPhase ? baselineMood - effectSize : baselineMood;
      return { date, phase, mood: clampNumber(Math.round(meanMood + noise), 1, 5) };
    })
    .filter(() => random.drawFraction() >= skipProbability);
  return summarizeMood(addRecords({}, entries), cycles).pattern;
}

function simulateUsers({ seed, ...options }) {
  const random = createRandom(seed);
  return Array.from({ length: USER_COUNT }, (_, index) => {
    const lowPhase = PHASES[index % PHASES.length];
    return {
      lowPhase,
      pattern: simulateUser(random, lowPhase, { ...DEFAULT_OPTIONS, ...options }),
    };
  });
}

/** Returns how many of 1,000 users without a phase effect are told of any mood pattern. */
export function countFalsePositives(options) {
  return simulateUsers({ ...options, effectSize: 0 }).filter(({ pattern }) => pattern).length;
}

/** Returns how many of 1,000 users with one phase 1 point lower are told that it is lowest. */
export function countDetections(options) {
  return simulateUsers({ ...options, effectSize: 1 }).filter(
    ({ lowPhase, pattern }) => pattern?.phase === lowPhase && pattern.direction === 'lowest',
  ).length;
}
