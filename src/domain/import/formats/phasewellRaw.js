import { RAW_EXPORT_FORMAT } from '../../export/exportFormat';
import { extractJsonObjects, parseJson } from '../../json';
import { createImportError } from '../importErrors';

const MAX_STORAGE_VERSION = 1;
const RECORD_FIELD_NAMES = [
  'cycles',
  'customExercises',
  'routines',
  'workouts',
  'meals',
  'journalEntries',
  'photos',
];

/** Returns the current values before the `corrupt:` ones, so that their copy of a record wins. */
function listStoredTexts(values, fieldName) {
  const keys = Object.keys(values).filter((key) => key.split(':').includes(fieldName));
  return keys
    .sort()
    .reverse()
    .map((key) => String(values[key]));
}

function readRecords(text, report) {
  if (!Array.isArray(parseJson(text))) {
    report.addItem('corruptValue');
  }
  return extractJsonObjects(text);
}

/** The raw export of the recovery screen. Its records are returned unvalidated. */
export const phasewellRawFormat = {
  source: 'Phasewell',
  matchesJson: (json) =>
    json.format === RAW_EXPORT_FORMAT && json.values && Array.isArray(json.unreadableKeys),
  parse({ values, unreadableKeys }, { report }) {
    if (Number(listStoredTexts(values, 'formatVersion')[0]) > MAX_STORAGE_VERSION) {
      throw createImportError('newerVersion');
    }
    unreadableKeys.forEach(() => report.addItem('corruptValue'));
    const [profile] = listStoredTexts(values, 'profile').map(parseJson);
    const recordLists = RECORD_FIELD_NAMES.map((fieldName) => [
      fieldName,
      listStoredTexts(values, fieldName).flatMap((text) => readRecords(text, report)),
    ]);
    return { isOwnExport: true, profile, ...Object.fromEntries(recordLists) };
  },
};
