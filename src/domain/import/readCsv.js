import Papa from 'papaparse';
import { createImportError } from './importErrors';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 10_000;
const IDENTIFYING_COLUMN_COUNT = 4;

/** Removes case, accents, spacing and punctuation. */
function normalizeColumnName(name) {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Maps each column key of `format` to `{ name, index }`; `index` is -1 for an absent column. */
function locateColumns(format, headerNames) {
  const namesByKey = { ...format.requiredColumns, ...format.optionalColumns };
  const columns = {};
  for (const [key, names] of Object.entries(namesByKey)) {
    const name = names.find((candidate) => headerNames.includes(normalizeColumnName(candidate)));
    columns[key] = { name, index: name ? headerNames.indexOf(normalizeColumnName(name)) : -1 };
  }
  return columns;
}

function matchHeader(cells, formats) {
  const headerNames = cells.map(normalizeColumnName);
  for (const format of formats) {
    const columns = locateColumns(format, headerNames);
    const requiredKeys = Object.keys(format.requiredColumns);
    const missingKeys = requiredKeys.filter((key) => columns[key].index === -1);
    if (missingKeys.length === 0) {
      const minCellCount = Math.max(...requiredKeys.map((key) => columns[key].index)) + 1;
      return { format, columns, minCellCount, cellCount: cells.length };
    }
    if (requiredKeys.length - missingKeys.length >= IDENTIFYING_COLUMN_COUNT) {
      const [columnName] = format.requiredColumns[missingKeys[0]];
      throw createImportError('missingColumn', { source: format.source, columnName });
    }
  }
  return null;
}

/**
 * Returns the first line of `text` that has the required columns of one of `formats`, or null.
 * Throws a RuleError for a line that identifies a format but lacks a required column.
 * The header determines the delimiter, because title rows mislead papaparse's detection.
 */
export function findCsvHeader(text, formats) {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split('\n');
  for (const [index, lineText] of lines.entries()) {
    for (const delimiter of DELIMITERS.filter((candidate) => lineText.includes(candidate))) {
      const header = matchHeader(Papa.parse(lineText, { delimiter }).data[0], formats);
      if (header) {
        return { ...header, delimiter, line: index + 1 };
      }
    }
  }
  return null;
}

/** Calls `visitRecord` for each non-blank record after the header. A record may span lines. */
function forEachRecord(text, header, visitRecord) {
  const lines = text.split('\n', header.line);
  const body = text.slice(lines.join('\n').length + 1);
  if (body.trim() === '') {
    throw createImportError('headerOnly', { source: header.format.source });
  }
  let line = header.line + 1;
  let offset = 0;
  Papa.parse(body, {
    delimiter: header.delimiter,
    newline: '\n',
    step: ({ data: cells, errors, meta }) => {
      const recordText = body.slice(offset, meta.cursor);
      if (cells.some((cell) => cell.trim() !== '')) {
        visitRecord({ cells, errors, line, recordText });
      }
      line += recordText.split('\n').length - 1;
      offset = meta.cursor;
    },
  });
}

function validateRecordBoundary({ cells, errors, line, recordText }, shortestCellCount) {
  if (errors.length > 0 && errors[0].code === 'MissingQuotes') {
    throw createImportError('truncatedCsv', { line });
  }
  if (errors.length > 0 && recordText.trimEnd().includes('\n')) {
    throw createImportError('unbalancedQuote', { line });
  }
  if (cells.length < shortestCellCount && !recordText.endsWith('\n')) {
    throw createImportError('truncatedCsv', { line });
  }
}

/**
 * Returns an object for each row: its `line`, and the trimmed cell of each column key ('' for an
 * absent column). Throws a RuleError if `text` is truncated or its rows cannot be told apart.
 */
export function readCsvRows(text, header, report) {
  const columns = Object.entries(header.columns).map(([key, { index }]) => ({ key, index }));
  const rows = [];
  let shortestCellCount = header.cellCount;
  forEachRecord(text, header, (record) => {
    const { cells, errors, line, recordText } = record;
    validateRecordBoundary(record, shortestCellCount);
    shortestCellCount = Math.min(shortestCellCount, cells.length);
    // Spreadsheets may omit trailing empty cells, but after a quote error a short row is shifted.
    const minCellCount = errors.length > 0 ? header.cellCount : header.minCellCount;
    if (cells.length < minCellCount || cells.length > header.cellCount) {
      report.addItem('malformedRow', { line, value: recordText.trim() });
      return;
    }
    const row = { line };
    for (const { key, index } of columns) {
      row[key] = index === -1 ? '' : (cells[index] ?? '').trim();
    }
    rows.push(row);
  });
  return rows;
}
