import { RuleError } from '../RuleError';

const EXPORT_AGAIN_HINT = 'Export it again and choose the new file.';
const ORIGINAL_FILE_HINT =
  'Choose the file just as the app exported it, not a copy from a spreadsheet.';

const MESSAGE_FORMATTERS = {
  fileTooLarge: ({ maxMegabytes }) =>
    `This file is over ${maxMegabytes} MB, which is too large to import. Check that you chose the right one.`,
  unreadableFile: () =>
    'This file can’t be read as text. If it’s a zip file, unzip it in your Files app, then choose the CSV or JSON file inside.',
  newerVersion: () =>
    'This file comes from a newer version of Phasewell. Update the app, then import it again.',
  emptyFile: () => `This file is empty. ${EXPORT_AGAIN_HINT}`,
  headerOnly: ({ source }) =>
    `This ${source} file has headings but no entries. ${EXPORT_AGAIN_HINT}`,
  unknownFormat: () =>
    'This doesn’t look like an export from Phasewell, Clue, Flo, drip, Strong or Hevy. If it is, set that app to English and export it again.',
  missingColumn: ({ source, columnName }) =>
    `This ${source} file has no “${columnName}” column. ${ORIGINAL_FILE_HINT}`,
  zipFile: () =>
    'This is a zip file. Unzip it in your Files app, then choose the CSV or JSON file inside. From Clue, that’s measurements.json.',
  xlsxFile: () => `This is an Excel workbook. ${ORIGINAL_FILE_HINT}`,
  truncatedJson: () => `This file is cut short or damaged. ${EXPORT_AGAIN_HINT}`,
  truncatedCsv: ({ line }) => `This file is cut short at line ${line}. ${EXPORT_AGAIN_HINT}`,
  unbalancedQuote: ({ line }) =>
    `A stray quotation mark on line ${line} makes the rows run together. ${EXPORT_AGAIN_HINT}`,
  ambiguousDate: ({ line, value }) =>
    `A spreadsheet seems to have rewritten the dates: “${value}” on line ${line} could mean more than one day. ${ORIGINAL_FILE_HINT}`,
};

/** Returns the RuleError that refuses a whole file. `details` fill in the message of `kind`. */
export function createImportError(kind, details) {
  return new RuleError(kind, MESSAGE_FORMATTERS[kind](details));
}
