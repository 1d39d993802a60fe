import * as fc from 'fast-check';
import { parseFixture, parseText, readFixture } from '../../../test/drivers/importParser';
import { validatePeriod } from '../cycle/periodValidation';
import { workoutSchema } from '../workouts/schemas';

const SOURCES_BY_FIXTURE = {
  'clue.cluedata': 'Clue',
  'clue-measurements.json': 'Clue',
  'flo.json': 'Flo',
  'drip.csv': 'drip',
  'strong-header-unit.csv': 'Strong',
  'hevy-kg.csv': 'Hevy',
};

function isValidWorkout(workout) {
  const sets = workout.sets.map((set, order) => ({ ...set, id: 'id', exerciseId: 'id', order }));
  return workoutSchema.isValidSync({ ...workout, id: 'id', status: 'finished', sets });
}

/** Returns `valid`, `invalid` or the name of the parser's error. Throws for an invalid period. */
function getOutcome(text) {
  let result;
  try {
    result = parseText(text, { weightUnit: 'kg' });
  } catch (error) {
    return error.name;
  }
  for (const [index, cycle] of result.cycles.entries()) {
    const cycles = result.cycles.slice(0, index);
    validatePeriod({ cycle: { ...cycle, id: 'id' }, cycles, today: '2027-01-09' });
  }
  return result.workouts.every(isValidWorkout) ? 'valid' : 'invalid';
}

describe('parseImportFile', () => {
  it.each(Object.entries(SOURCES_BY_FIXTURE))('recognizes %s as %s', (fileName, source) => {
    expect(parseFixture(fileName).source).toBe(source);
  });

  it('returns every field for a file without records', () => {
    expect(parseText('{"operationalData":{"cycles":[]}}')).toEqual({
      source: 'Flo',
      isOwnExport: false,
      cycles: [],
      workouts: [],
      needsWeightUnit: false,
      skipped: [],
    });
  });

  it('ignores a byte-order mark before JSON', () => {
    expect(parseText(`\uFEFF${readFixture('flo.json')}`).cycles).toHaveLength(3);
  });

  it.each([
    ['an empty file', '', 'emptyFile', 'is empty'],
    ['whitespace', '\uFEFF \r\n', 'emptyFile', 'is empty'],
    ['prose', 'Dear diary', 'unknownFormat', 'Clue, Flo, drip, Strong or Hevy'],
    ['an unknown CSV', 'date,steps\n2026-01-01,9000', 'unknownFormat', 'doesn’t look like'],
    ['an unknown JSON object', '{"data":[null,1]}', 'unknownFormat', 'doesn’t look like'],
    ['an unknown JSON array', '[null,"a"]', 'unknownFormat', 'doesn’t look like'],
    ['a zip file', 'PK\u0003\u0004 measurements.json', 'zipFile', 'Unzip it'],
    ['an xlsx file', 'PK\u0003\u0004 xl/workbook.xml', 'xlsxFile', 'Excel workbook'],
    ['truncated JSON', '{"data":[{"day":"2026', 'truncatedJson', 'cut short'],
  ])('refuses %s', (_description, text, kind, message) => {
    expect(() => parseText(text)).toThrow(
      expect.objectContaining({ kind, message: expect.stringContaining(message) }),
    );
  });

  it('returns valid records or throws a RuleError for a file with a spliced range', () => {
    const texts = fc.constantFrom(...Object.keys(SOURCES_BY_FIXTURE).map(readFixture));
    const insertions = fc.constantFrom('', '"', ',', ';', '\n', 'null', '-', '9999999999999');
    const property = fc.property(texts, fc.nat(), fc.nat(30), insertions, (...values) => {
      const [text, offset, deleteCount, insertion] = values;
      const index = offset % text.length;
      const splicedText = text.slice(0, index) + insertion + text.slice(index + deleteCount);
      expect(['valid', 'RuleError']).toContain(getOutcome(splicedText));
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
