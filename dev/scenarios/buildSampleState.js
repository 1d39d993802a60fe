import { createPhaseLookup } from '../../src/domain/cycle/phase';
import { addDays, toInstant, toLocalDate } from '../../src/domain/dates';
import { DEFAULT_PROFILE } from '../../src/domain/profile';
import { buildSampleJournal } from './buildSampleJournal';
import { buildSampleMeals } from './buildSampleMeals';
import { buildSamplePhotos } from './buildSamplePhotos';
import { buildSampleWorkouts } from './buildSampleWorkouts';
import { createRandom } from './createRandom';

const SIX_MONTHS_DAY_COUNT = 183;

function buildCycles({ today, firstDate, cycleDay, random }) {
  const cycles = [];
  let startDate = addDays(today, 1 - cycleDay);
  while (cycles.length === 0 || cycles[0].startDate > firstDate) {
    const endDate = addDays(startDate, random.drawItem([3, 4, 4, 4, 5]));
    cycles.unshift({
      id: random.drawUuid(),
      startDate,
      endDate: endDate < today ? endDate : null,
      note: null,
    });
    startDate = addDays(startDate, -random.drawInteger(26, 30));
  }
  return cycles;
}

/** Returns a profile and `dayCount` days of cycles, with today as day `cycleDay` of the last. */
export function buildFreeState(services, { dayCount = SIX_MONTHS_DAY_COUNT, cycleDay = 11 } = {}) {
  const today = toLocalDate(services.clock.getNow());
  const firstDate = addDays(today, 1 - dayCount);
  const random = createRandom(11);
  const createdAt = toInstant(firstDate, '08:00').toISOString();
  return {
    profile: {
      ...DEFAULT_PROFILE,
      id: random.drawUuid(),
      createdAt,
      disclaimerAcceptedAt: createdAt,
      onboardingDone: true,
    },
    cycles: buildCycles({ today, firstDate, cycleDay, random }),
  };
}

/**
 * Adds the records of a regular user to `buildFreeState`. Each feature's builder receives `dates`
 * (oldest first, ending today), `getPhase(date)`, `random` and `services`, and returns its fields.
 */
export async function buildSampleState(
  services,
  { dayCount = SIX_MONTHS_DAY_COUNT, cycleDay, entryProbability } = {},
) {
  const freeState = buildFreeState(services, { dayCount, cycleDay });
  const today = toLocalDate(services.clock.getNow());
  const context = {
    services,
    dates: Array.from({ length: dayCount }, (_, index) => addDays(today, index + 1 - dayCount)),
    getPhase: createPhaseLookup(freeState),
  };
  return {
    ...freeState,
    ...buildSampleWorkouts({ ...context, random: createRandom(101) }),
    ...buildSampleMeals({ ...context, random: createRandom(211) }),
    ...buildSampleJournal({ ...context, random: createRandom(307), entryProbability }),
    ...(await buildSamplePhotos({ ...context, random: createRandom(401) })),
  };
}
