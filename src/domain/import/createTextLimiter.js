import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../workouts/schemas';
import { truncateText } from './truncateText';

const REPLACEMENT_CHARACTER = '\uFFFD';

/** Truncates names and notes to their limits. A name is reported once, however often it occurs. */
export function createTextLimiter(report) {
  const limitedNames = new Map();

  function limitText(text, { line, maxLength, kind }) {
    if (text.includes(REPLACEMENT_CHARACTER)) {
      report.addItem('invalidCharacter', { line, value: text });
    }
    if (text.length > maxLength) {
      report.addItem(kind, { line, value: text });
    }
    return truncateText(text, maxLength);
  }

  return {
    limitName(name, line) {
      if (!limitedNames.has(name)) {
        const options = { line, maxLength: MAX_NAME_LENGTH, kind: 'longName' };
        limitedNames.set(name, limitText(name.replace(/\s+/g, ' '), options));
      }
      return limitedNames.get(name);
    },

    limitNote(note, line) {
      return limitText(note, { line, maxLength: MAX_NOTE_LENGTH, kind: 'longNote' });
    },
  };
}
