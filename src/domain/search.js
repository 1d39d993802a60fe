import Fuse from 'fuse.js';

const FUZZY_OPTIONS = { threshold: 0.3, ignoreLocation: true };

/** Returns the words of `text` in lower case, without accents or punctuation. */
function splitWords(text) {
  const unaccentedText = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return unaccentedText
    .toLowerCase()
    .split(/[\s,.()/&+-]+/)
    .filter(Boolean);
}

/** Maps each word that matches `queryWord` to a penalty: equal, then prefix, then misspelt. */
function matchWords(vocabulary, queryWord) {
  const penalties = new Map();
  for (const { item: word, score } of vocabulary.search(queryWord)) {
    const lengthPenalty = Math.abs(word.length - queryWord.length) / 100;
    if (word === queryWord) {
      penalties.set(word, 0);
    } else {
      penalties.set(word, word.startsWith(queryWord) ? 1 : 2 + score + lengthPenalty);
    }
  }
  return penalties;
}

/** Returns the penalty of a name, given as `words`; Infinity if a query word has no match in it. */
function scoreName(words, penaltiesByQueryWord) {
  const positionPenalty = penaltiesByQueryWord[0].has(words[0]) ? 0 : 0.1;
  return penaltiesByQueryWord.reduce(
    (sum, penalties) => sum + Math.min(...words.map((word) => penalties.get(word) ?? Infinity)),
    positionPenalty + words.length / 100,
  );
}

/**
 * Returns a typo-tolerant `search(query)` over `items`, which have a `name` and optional
 * `aliases`. Query words match in any order, and the closest and shortest name comes first.
 * An empty query returns every item.
 */
export function createNameSearch(items) {
  const entries = items.map((item) => ({
    item,
    names: [item.name, ...(item.aliases ?? [])].map(splitWords),
  }));
  const words = new Set(entries.flatMap(({ names }) => names.flat()));
  const vocabulary = new Fuse([...words], { ...FUZZY_OPTIONS, includeScore: true });

  return (query) => {
    const penaltiesByQueryWord = splitWords(query).map((word) => matchWords(vocabulary, word));
    if (penaltiesByQueryWord.length === 0) {
      return items;
    }
    return entries
      .map(({ item, names }) => ({
        item,
        penalty: Math.min(...names.map((name) => scoreName(name, penaltiesByQueryWord))),
      }))
      .filter(({ penalty }) => penalty < Infinity)
      .sort((first, second) => first.penalty - second.penalty)
      .map(({ item }) => item);
  };
}
