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
const SUGGESTED_MONTH_COUNT = 6;

const listMonthTags = memoizeByReference((entries) => [
  ...new Set(entries.flatMap(({ moodTags }) => moodTags)),
]);

/** Returns the bundled tags, those of the last six months with entries, and `selectedTags`. */
export function listTagOptions(journalEntries, selectedTags) {
  const recentTags = listMonths(journalEntries)
    .slice(0, SUGGESTED_MONTH_COUNT)
    .flatMap((month) => listMonthTags(journalEntries[month]));
  return [...new Set([...FEELING_TAGS, ...PHYSICAL_TAGS, ...recentTags, ...selectedTags])];
}

/** Adds the typed `name`, spelt as in `tagOptions` if one of them differs from it only in case. */
export function addTag(selectedTags, name, tagOptions) {
  const typedTag = name.trim().replace(/\s+/g, ' ');
  const knownTag = tagOptions.find((tag) => tag.toLowerCase() === typedTag.toLowerCase());
  return [...new Set([...selectedTags, knownTag ?? typedTag])];
}

export function toggleTag(selectedTags, tag) {
  return selectedTags.includes(tag)
    ? selectedTags.filter((selectedTag) => selectedTag !== tag)
    : [...selectedTags, tag];
}
