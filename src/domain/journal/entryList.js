import { getMonth } from '../dates';
import { memoizeByReference } from '../memoizeByReference';
import { listMonths } from '../monthlyRecords';
import { splitWords } from '../search';
import { MOOD_LABELS } from './entry';

const CONTEXT_WORD_COUNT = 2;
const PREVIEW_WORD_COUNT = 30;

function listEntryTexts({ text, promptAnswer, moodTags, mood }) {
  return [text, promptAnswer, moodTags.join(', '), MOOD_LABELS[mood]].filter(Boolean);
}

function normalizeText(text) {
  return splitWords(text).join(' ');
}

const getSearchText = memoizeByReference((entry) => normalizeText(listEntryTexts(entry).join(' ')));

const buildMonthItems = memoizeByReference((entries) => {
  const month = getMonth(entries[0].date);
  const entryItems = [...entries].reverse().map((entry, index) => ({
    type: 'entry',
    key: entry.id,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return [{ type: 'month', key: month, month, entryCount: entries.length }, ...entryItems];
});

function filterEntries(entries, queryWords) {
  if (queryWords.length === 0) {
    return entries;
  }
  return entries.filter((entry) => queryWords.every((word) => getSearchText(entry).includes(word)));
}

/** Returns month headings and the entries that contain every word of `query`, newest first. */
export function buildEntryListItems(journalEntries, query = '') {
  const queryWords = splitWords(query);
  const itemsByMonth = listMonths(journalEntries)
    .map((month) => filterEntries(journalEntries[month], queryWords))
    .filter((entries) => entries.length > 0)
    .map(buildMonthItems);
  return [].concat(...itemsByMonth);
}

/** Returns an excerpt of `entry` that starts just before the first word of `query`, if given. */
export function getEntryPreview(entry, query = '') {
  const [queryWord] = splitWords(query);
  const isMatch = (text) => !queryWord || normalizeText(text).includes(queryWord);
  const texts = listEntryTexts(entry);
  const words = (texts.find(isMatch) ?? texts[0]).split(/\s+/);
  const startIndex = Math.max(0, words.findIndex(isMatch) - CONTEXT_WORD_COUNT);
  const excerpt = words.slice(startIndex, startIndex + PREVIEW_WORD_COUNT).join(' ');
  return startIndex > 0 ? `…${excerpt}` : excerpt;
}
