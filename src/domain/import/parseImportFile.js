import { parseJson } from '../json';
import { DEFAULT_PROFILE } from '../profile';
import { createSkipReport } from './createSkipReport';
import { clueBackupFormat, clueMeasurementsFormat } from './formats/clue';
import { dripFormat } from './formats/drip';
import { floFormat } from './formats/flo';
import { hevyFormat } from './formats/hevy';
import { phasewellFormat } from './formats/phasewell';
import { phasewellRawFormat } from './formats/phasewellRaw';
import { strongFormat } from './formats/strong';
import { createImportError } from './importErrors';
import { findCsvHeader, readCsvRows } from './readCsv';

// A format has a `source` and a `parse` that returns its fields of the result. A JSON format is
// recognized by `matchesJson(json)`, and a CSV format by its `requiredColumns`.
const JSON_FORMATS = [
  phasewellFormat,
  phasewellRawFormat,
  clueBackupFormat,
  clueMeasurementsFormat,
  floFormat,
];
const CSV_FORMATS = [dripFormat, strongFormat, hevyFormat];

const ZIP_SIGNATURE = 'PK\u0003\u0004';
const XLSX_ENTRY_NAME = 'xl/workbook.xml';
const JSON_START_PATTERN = /^\s*[[{]/;

function parseJsonFile(text, context) {
  const json = parseJson(text);
  if (!json) {
    throw createImportError('truncatedJson');
  }
  const format = JSON_FORMATS.find(({ matchesJson }) => matchesJson(json));
  if (!format) {
    throw createImportError('unknownFormat');
  }
  return { source: format.source, ...format.parse(json, context) };
}

function parseCsvFile(rawText, context) {
  const text = rawText.normalize('NFC').replace(/\r\n?/g, '\n');
  const header = findCsvHeader(text, CSV_FORMATS);
  if (!header) {
    throw createImportError('unknownFormat');
  }
  const { format, columns } = header;
  const rows = readCsvRows(format.repairText?.(text) ?? text, header, context.report);
  return { source: format.source, ...format.parse({ rows, columns }, context) };
}

/**
 * Parses an export file, recognized by its content. docs/import.md describes the result.
 * Throws a RuleError if `text` as a whole cannot be read.
 *
 * @param {string} text
 * @param {object} options
 * @param {string} options.today Records after this date are skipped.
 * @param {'kg' | 'lb'} [options.weightUnit] The unit of weights for which the file states none.
 * @param {object} [options.profile] Its `avgPeriodLength` closes a past period that has no end.
 */
export function parseImportFile(text, { today, weightUnit = null, profile = DEFAULT_PROFILE }) {
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw createImportError(text.includes(XLSX_ENTRY_NAME) ? 'xlsxFile' : 'zipFile');
  }
  const content = text.replace(/^\uFEFF/, '');
  if (content.trim() === '') {
    throw createImportError('emptyFile');
  }
  const report = createSkipReport();
  const parseFile = JSON_START_PATTERN.test(content) ? parseJsonFile : parseCsvFile;
  const fields = parseFile(content, { today, weightUnit, profile, report });
  return {
    isOwnExport: false,
    cycles: [],
    workouts: [],
    needsWeightUnit: false,
    ...fields,
    skipped: report.listEntries(),
  };
}
