import { buildStrongCsv } from '../../../../test/builders/importFiles';
import {
  getSkipCounts,
  parseFixture,
  parseText,
  readFixture,
} from '../../../../test/drivers/importParser';

function formatSets({ workouts }) {
  return workouts[0].sets.map(({ reps, weight, unit }) => `${reps} × ${weight} ${unit}`);
}

describe('Strong', () => {
  it.each([
    [
      'strong-header-unit.csv',
      'Legs',
      '18:50',
      'Slept well\nBusy gym\nSquat (Barbell): Heels raised',
    ],
    ['strong-unstated-unit.csv', 'Legs', '18:50', 'Slept well\nSquat (Barbell): Heels raised'],
    ['strong-unit-column.csv', 'Legs', '19:10', null],
    ['strong-no-duration.csv', 'Legs', '18:05', null],
    ['strong-german.csv', 'Rücken', '20:23', 'Müde\nÜberzüge: Langsam'],
    ['strong-french.csv', 'Épaules', '18:40', 'En forme\nÉlévation latérale: Assise'],
    ['strong-portuguese.csv', 'Pernas', '18:45', 'Com sono\nAgachamento: Devagar'],
  ])('reads the workout of %s', (fileName, name, endTime, note) => {
    setTimeZone('UTC');

    expect(parseFixture(fileName).workouts).toMatchObject([
      {
        name,
        note,
        startedAt: '2026-03-02T18:05:10.000Z',
        endedAt: `2026-03-02T${endTime}:10.000Z`,
      },
    ]);
  });

  it.each([
    [
      'strong-header-unit.csv',
      'lb',
      ['10 × 20 kg', '8 × 52.5 kg', '6 × 52.5 kg', '12 × 6.80388555 kg'],
    ],
    ['strong-unstated-unit.csv', 'lb', ['8 × 52.5 lb', '13 × 0 lb']],
    ['strong-unit-column.csv', 'kg', ['13 × 0 lb', '10 × 135 lb', '8 × 52.5 kg']],
    ['strong-no-duration.csv', 'kg', ['8 × 115 lb']],
    ['strong-german.csv', 'kg', ['8 × 12.5 kg']],
    ['strong-french.csv', 'kg', ['12 × 4.5 kg']],
    ['strong-portuguese.csv', 'kg', ['10 × 30 kg']],
  ])('reads the sets of %s with weightUnit %s', (fileName, weightUnit, expected) => {
    expect(formatSets(parseFixture(fileName, { weightUnit }))).toEqual(expected);
  });

  it.each([
    ['Weight (lbs)', 'lb'],
    ['kg', 'kg'],
  ])('takes the unit from the column %s', (columnName, unit) => {
    const text = readFixture('strong-no-duration.csv').replace('lbs', columnName);

    expect(parseText(text).workouts[0].sets[0].unit).toBe(unit);
  });

  it.each(['2700', '2700.0', '2.700', '2,700', '2 700', '44m 60s'])(
    'reads the duration %s',
    (duration) => {
      setTimeZone('UTC');
      const { workouts } = parseText(buildStrongCsv({ Duration: duration }));

      expect(workouts[0].endedAt).toBe('2026-03-02T18:45:00.000Z');
    },
  );

  it('returns every set while the unit is unknown', () => {
    expect(parseFixture('strong-unstated-unit.csv')).toMatchObject({
      needsWeightUnit: true,
      workouts: [{ sets: [{ unit: null }, { unit: null }] }],
    });
  });

  it.each([
    ['strong-unstated-unit.csv', 'kg'],
    ['strong-header-unit.csv', undefined],
    ['strong-unit-column.csv', undefined],
  ])('needs no unit for %s with weightUnit %s', (fileName, weightUnit) => {
    expect(parseFixture(fileName, { weightUnit }).needsWeightUnit).toBe(false);
  });

  it('counts rest timers, cardio sets and workouts without sets', () => {
    expect(getSkipCounts(parseFixture('strong-header-unit.csv'))).toEqual({
      restTimer: 1,
      missingReps: 1,
      emptyWorkout: 1,
    });
  });
});
