import { memoizeByReference } from '../memoizeByReference';
import { listMonths } from '../monthlyRecords';

const FEELING_TAGS = ['Calm', 'Happy', 'Energetic', 'Focused', 'Anxious', 'Irritable', 'Sad'];
const PHYSICAL_TAGS = [
  'Tired',
  'Cramps',
  'Headache',
  'Bloated',
  'Cravings',
  'Poor sleep',
  'Tender breasts',
];
const BUNDLED_TAGS = [...FEELING_TAGS, ...PHYSICAL_TAGS];
const SUGGESTION_MONTH_COUNT = 6;

const listMonthTags = memoizeByReference((entries) => [
  ...new Set(entries.flatMap(({ moodTags }) => moodTags)),
]);

/**
 * Returns the `feeling`, `physical` and `custom` tags to offer, each with its `leadingTags` first.
 * Custom tags come from `leadingTags` and from the last six months with entries.
 */
export function groupTagOptions(journalEntries, leadingTags) {
  const recentTags = listMonths(journalEntries)
    .slice(0, SUGGESTION_MONTH_COUNT)
    .flatMap((month) => listMonthTags(journalEntries[month]));
  const tags = [...new Set([...leadingTags, ...BUNDLED_TAGS, ...recentTags])];
  return {
    feeling: tags.filter((tag) => FEELING_TAGS.includes(tag)),
    physical: tags.filter((tag) => PHYSICAL_TAGS.includes(tag)),
    custom: tags.filter((tag) => !BUNDLED_TAGS.includes(tag)),
  };
}

/** Returns the typed `name`, spelt as in `knownTags` if one of them differs from it only in case. */
export function normalizeTag(name, knownTags) {
  const typedTag = name.trim().replace(/\s+/g, ' ');
  return knownTags.find((tag) => tag.toLowerCase() === typedTag.toLowerCase()) ?? typedTag;
}

export function addTag(selectedTags, tag) {
  return [...new Set([...selectedTags, tag])];
}

export function toggleTag(selectedTags, tag) {
  return selectedTags.includes(tag)
    ? selectedTags.filter((selectedTag) => selectedTag !== tag)
    : addTag(selectedTags, tag);
}
