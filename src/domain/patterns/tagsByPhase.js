import { groupByRecentCycle } from './recentCycles';
import { groupByPhase, rankByFrequency } from './statistics';

const TOP_TAG_COUNT = 3;

/** Returns `{ phase, entryCount, tags }` by phase; `tags` are the top three `{ value, count }`. */
export function summarizeTagsByPhase(journalEntries, cycles) {
  const entries = groupByRecentCycle(journalEntries, cycles).flatMap(({ records }) => records);
  return groupByPhase(entries).map(({ phase, items }) => ({
    phase,
    entryCount: items.length,
    tags: rankByFrequency(items.flatMap(({ moodTags }) => moodTags)).slice(0, TOP_TAG_COUNT),
  }));
}
