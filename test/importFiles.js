import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseImportFile } from '../src/domain/import/parseImportFile';

const FIXTURE_DIRECTORY = path.join(__dirname, '../src/domain/import/fixtures');

export function readFixture(fileName) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
}

/** Parses `text` on 2027-01-09, unless `options` has another `today`. */
export function parseText(text, options) {
  return parseImportFile(text, { today: '2027-01-09', ...options });
}

export function parseFixture(fileName, options) {
  return parseText(readFixture(fileName), options);
}

export function getSkipCounts({ skipped }) {
  return Object.fromEntries(skipped.map(({ kind, count }) => [kind, count]));
}

function buildCsv(defaultRow, rows) {
  const records = rows.map((row) => Object.values({ ...defaultRow, ...row }));
  return [Object.keys(defaultRow), ...records].map((cells) => `${cells.join(';')}\n`).join('');
}

/** Each of `rows` overrides cells of a valid set, by column name. */
export function buildStrongCsv(...rows) {
  const defaultRow = {
    Date: '2026-03-02 18:00:00',
    'Workout Name': 'Legs',
    Duration: '45m',
    'Exercise Name': 'Squat',
    'Set Order': '1',
    Weight: '50',
    'Weight Unit': 'kg',
    Reps: '8',
    Notes: '',
    'Workout Notes': '',
  };
  return buildCsv(defaultRow, rows);
}

/** Each of `rows` overrides cells of a bleeding day, by column name. */
export function buildDripCsv(...rows) {
  return buildCsv({ date: '2026-10-13', 'bleeding.value': '2', 'bleeding.exclude': 'false' }, rows);
}
