import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const TYPES_PATH = path.join(ROOT_DIRECTORY, 'src/services/backup/backupApi.d.ts');

describe('backupApi.d.ts', () => {
  it('is what `npm run generate:api` generates from server/openapi.json', () => {
    const expectedTypes = execFileSync(
      'node_modules/.bin/openapi-typescript',
      ['server/openapi.json'],
      { cwd: ROOT_DIRECTORY, encoding: 'utf8' },
    );

    expect(readFileSync(TYPES_PATH, 'utf8')).toBe(expectedTypes);
  });
});
