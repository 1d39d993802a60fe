import { PUSH_UP, SQUAT } from '../../../test/builders/workouts';
import { createRow, fillRows, isRowComplete, parseRow } from './rows';
import { calculateVolume } from './volume';

const PREVIOUS_SET = { weight: 50, reps: 10, unit: 'kg' };

function buildRow(overrides) {
  return { ...createRow('row-1', 'kg'), ...overrides };
}

describe('parseRow', () => {
  it('gives 10 reps at "65,5" a volume of 655', () => {
    const { values } = parseRow(buildRow({ weight: '65,5', reps: '10' }));

    expect(calculateVolume([values], 'kg')).toBe(655);
  });

  it.each([
    ['0', '1', { weight: 0, reps: 1 }],
    ['1000', '200', { weight: 1000, reps: 200 }],
  ])('accepts weight %s with %s reps', (weight, reps, expected) => {
    expect(parseRow(buildRow({ weight, reps })).values).toMatchObject(expected);
  });

  it.each(['1,2.5', '1e3', '-5', '1000.5', ''])('rejects weight "%s"', (weight) => {
    expect(parseRow(buildRow({ weight, reps: '10' }))).toEqual({
      values: null,
      errors: { weight: 'Enter a number from 0 to 1000.' },
    });
  });

  it.each(['0', '201', '8.5', ''])('rejects reps "%s"', (reps) => {
    expect(parseRow(buildRow({ weight: '50', reps }))).toEqual({
      values: null,
      errors: { reps: 'Enter a whole number from 1 to 200.' },
    });
  });
});

describe('isRowComplete', () => {
  it('is false for a logged row that an edit made invalid', () => {
    expect(isRowComplete(buildRow({ weight: '5000', reps: 10, isLogged: true }))).toBe(false);
  });
});

describe('fillRows', () => {
  it('fills only the empty fields from the previous set', () => {
    expect(fillRows([buildRow({ weight: '55' })], [PREVIOUS_SET], SQUAT)).toMatchObject([
      { weight: '55', reps: 10 },
    ]);
  });

  it('fills a row without a previous set from the row above', () => {
    const rows = [buildRow({ weight: '55' }), buildRow()];

    expect(fillRows(rows, [PREVIOUS_SET], SQUAT)[1]).toMatchObject({ weight: 55, reps: 10 });
  });

  it('converts the previous weight to the unit of the row', () => {
    expect(fillRows([buildRow({ unit: 'lb' })], [PREVIOUS_SET], SQUAT)[0].weight).toBe(110);
  });

  it('defaults a body-weight exercise to weight 0', () => {
    expect(fillRows([buildRow()], [], PUSH_UP)[0].weight).toBe(0);
  });

  it('has no default weight for a barbell exercise', () => {
    expect(fillRows([buildRow()], [], SQUAT)[0].weight).toBe('');
  });
});
