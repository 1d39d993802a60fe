import { createPhaseLookup } from '../../src/domain/cycle/phase';
import { addDays } from '../../src/domain/dates';
import { buildCollection } from './collections';
import { buildCycles } from './cycles';
import { PROFILE } from './state';

export function buildEntry(date, overrides) {
  return {
    id: `entry-${date}`,
    date,
    mood: 3,
    moodTags: [],
    promptId: 'made-you-laugh',
    promptAnswer: null,
    text: '',
    phase: 'follicular',
    updatedAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}

/**
 * Returns `{ cycles, journalEntries }`: one completed 28-day cycle per item of `moodsByCycle`, with
 * daily entries, then a current cycle from 2026-12-30. An item maps phases to moods; a phase that
 * it omits has mood 3, and one that it maps to null has no entries.
 */
export function buildMoodHistory(moodsByCycle) {
  const cycleLengths = moodsByCycle.map(() => 28);
  const cycles = buildCycles(addDays('2026-12-30', -28 * cycleLengths.length), cycleLengths);
  const getPhase = createPhaseLookup({ cycles, profile: PROFILE });
  const entries = moodsByCycle.flatMap((moods, cycleIndex) =>
    Array.from({ length: 28 }, (_, dayIndex) => {
      const date = addDays(cycles[cycleIndex].startDate, dayIndex);
      const phase = getPhase(date);
      return buildEntry(date, { phase, mood: phase in moods ? moods[phase] : 3 });
    }),
  );
  return { cycles, journalEntries: buildCollection(...entries.filter(({ mood }) => mood)) };
}
