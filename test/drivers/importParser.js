import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseImportFile } from '../../src/domain/import/parseImportFile';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../src/domain/import/fixtures');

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
