import Fuse from 'fuse.js';

const FUZZY_OPTIONS = { threshold: 0.3, ignoreLocation: true, includeScore: true };
const PENALTIES = { equal: 0, prefix: 1, approximate: 2, unmatched: 4 };

/** Returns the words of `text` in lower case, without accents or punctuation. */
export function splitWords(text) {
  const unaccentedText = text.normalize('NFD').replace(/[\u0300-\u036f'’]/g, '');
  return unaccentedText
    .toLowerCase()
    .split(/[\s,.()/&+-]+/)
    .filter(Boolean);
}

/** Returns the same stem for a singular and its plural, such as "cherry" and "cherries". */
function getStem(word) {
  return word.replace(/ies?$/, 'y').replace(/(o|ch|sh|ss)es$|([^s])s$/, '$1$2');
}

/** Returns `word` with each pair of adjacent letters swapped, which Fuse counts as two errors. */
function listTranspositions(word) {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}

function createVocabulary(words) {
  return {
    stemsByWord: new Map(words.map((word) => [word, getStem(word)])),
    fuse: new Fuse(words, FUZZY_OPTIONS),
  };
}

/** Returns `[word, penalty]` for each word that `queryWord` may be a misspelling of. */
function matchMisspellings({ stemsByWord, fuse }, queryWord) {
  const fuzzyMatches = fuse.search(queryWord).map(({ item: word, score }) => {
    const lengthPenalty = Math.abs(word.length - queryWord.length) / 100;
    return [word, PENALTIES.approximate + score + lengthPenalty];
  });
  const transposedWords = listTranspositions(queryWord).filter((word) => stemsByWord.has(word));
  return [...fuzzyMatches, ...transposedWords.map((word) => [word, PENALTIES.approximate])];
}

/** Maps each word that matches `queryWord` to a penalty. A known word is not taken for a typo. */
function matchWords(vocabulary, queryWord) {
  const queryStem = getStem(queryWord);
  const matches = [];
  for (const [word, stem] of vocabulary.stemsByWord) {
    if (stem === queryStem) {
      matches.push([word, PENALTIES.equal]);
    } else if (word.startsWith(queryWord)) {
      matches.push([word, PENALTIES.prefix]);
    } else if (stem.startsWith(queryStem) || stem.endsWith(queryStem)) {
      // A part of a compound, as "berries" is of "strawberry".
      matches.push([word, PENALTIES.approximate]);
    }
  }
  const isKnownWord = matches.some(([, penalty]) => penalty === PENALTIES.equal);
  return new Map(isKnownWord ? matches : [...matchMisspellings(vocabulary, queryWord), ...matches]);
}

/** Qualifiers after a comma add little to `wordCount`, so "Egg, fried" ranks next to "Egg". */
function parseName(name) {
  const words = splitWords(name);
  return { words, wordCount: splitWords(name.split(',')[0]).length + words.length / 10 };
}

/** Returns the penalty of a parsed name. Each query word without a match adds `missPenalty`. */
function scoreName({ words, wordCount }, penaltiesByQueryWord, missPenalty) {
  const positionPenalty = penaltiesByQueryWord[0].has(words[0]) ? 0 : 0.1;
  return penaltiesByQueryWord.reduce(
    (sum, penalties) => sum + Math.min(...words.map((word) => penalties.get(word) ?? missPenalty)),
    positionPenalty + wordCount / 100,
  );
}

/**
 * Returns a typo-tolerant `search(query)` over `items`, which have a `name` and optional
 * `aliases`. Query words match in any order, and the closest and shortest name comes first.
 * An empty query returns every item. With the option `isPartial`, one matching word suffices.
 */
export function createNameSearch(items) {
  const entries = items.map((item) => ({
    item,
    names: [item.name, ...(item.aliases ?? [])].map(parseName),
  }));
  const words = new Set(entries.flatMap(({ names }) => names.flatMap((name) => name.words)));
  const vocabulary = createVocabulary([...words]);

  return (query, { isPartial = false } = {}) => {
    const missPenalty = isPartial ? PENALTIES.unmatched : Infinity;
    const penaltiesByQueryWord = splitWords(query).map((word) => matchWords(vocabulary, word));
    if (penaltiesByQueryWord.length === 0) {
      return items;
    }
    return entries
      .map(({ item, names }) => ({
        item,
        penalty: Math.min(
          ...names.map((name) => scoreName(name, penaltiesByQueryWord, missPenalty)),
        ),
      }))
      .filter(({ penalty }) => penalty < missPenalty * penaltiesByQueryWord.length)
      .sort((first, second) => first.penalty - second.penalty)
      .map(({ item }) => item);
  };
}
