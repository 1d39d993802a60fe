import { buildStrongCsv } from '../../../test/builders/importFiles';
import {
  getSkipCounts,
  parseFixture,
  parseText,
  readFixture,
} from '../../../test/drivers/importParser';

describe('reading CSV', () => {
  it.each([
    ['a byte-order mark', (text) => `\uFEFF${text}`],
    ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
    ['CR line endings', (text) => text.replaceAll('\n', '\r')],
    ['comma delimiters', (text) => text.replaceAll(';', ',')],
    ['tab delimiters', (text) => text.replaceAll(';', '\t')],
    ['pipe delimiters', (text) => text.replaceAll(';', '|')],
    ['decimal commas', (text) => text.replace(/(\d)\.(\d)/g, '$1,$2')],
    ['empty rows', (text) => text.replaceAll('"\n', '"\n\n;;;\n')],
    ['an upper-case header', (text) => text.replace(/.*/, (header) => header.toUpperCase())],
    ['title rows', (text) => `sep=;\nMy workouts, 2026\n\n${text}`],
    ['omitted trailing cells', (text) => text.replace(/(;"")+$/gm, '')],
    ['no final newline', (text) => text.trimEnd()],
  ])('gives the same result with %s', (_description, transformText) => {
    const result = parseText(transformText(readFixture('strong-header-unit.csv')));

    expect(result.workouts).toEqual(parseFixture('strong-header-unit.csv').workouts);
    expect(getSkipCounts(result)).toEqual({ missingReps: 1, emptyWorkout: 1, restTimer: 1 });
  });

  it('counts title rows and multi-line cells in line numbers', () => {
    const text = `Title\n${buildStrongCsv({ Notes: '"One\nTwo"' }, { Reps: 'ten' })}`;

    expect(parseText(text).skipped[0].example).toBe('For example, “ten” on line 5.');
  });

  it('skips a row that an unquoted delimiter shifted', () => {
    const result = parseText(buildStrongCsv({ Weight: '12;5' }));

    expect(getSkipCounts(result)).toEqual({ malformedRow: 1 });
  });

  it('skips a row that lacks required cells', () => {
    const result = parseText(`${buildStrongCsv({})}Total;1\n`);

    expect(getSkipCounts(result)).toEqual({ malformedRow: 1 });
  });

  it('reads unescaped quotes inside a single-line cell', () => {
    const result = parseText(buildStrongCsv({ 'Workout Notes': '"A "light" day"' }));

    expect(result.workouts[0].note).toBe('A "light" day');
  });

  it.each([
    ['inside a quoted cell', '2026-03-02 18:00:00;Legs;45m;Squat;2;50;kg;8;;"Slept'],
    ['before the last column', '2026-03-02 18:00:00;Legs;45m;Squat;2;50;kg;1'],
  ])('refuses a file that ends %s', (_description, lastRow) => {
    expect(() => parseText(buildStrongCsv({}) + lastRow)).toThrow(
      'This file is cut short at line 3. Export it again and choose the new file.',
    );
  });

  it('refuses a header without rows', () => {
    expect(() => parseText(buildStrongCsv())).toThrow(
      'This Strong file has headings but no entries.',
    );
  });

  it('names a missing required column', () => {
    const text = buildStrongCsv({}).replace('Reps', 'Count');

    expect(() => parseText(text)).toThrow('This Strong file has no “Reps” column.');
  });

  it('treats composed and decomposed accents as equal', () => {
    const text = buildStrongCsv(
      { 'Workout Name': 'R\u00FCcken' },
      { 'Workout Name': 'Ru\u0308cken' },
    );

    expect(parseText(text).workouts).toHaveLength(1);
  });

  it('refuses a file in which a quote joins two rows', () => {
    const text = buildStrongCsv({ Notes: '"Deep' }, { Notes: '"Slow"' });

    expect(() => parseText(text)).toThrow('A stray quotation mark on line 2');
  });
});
