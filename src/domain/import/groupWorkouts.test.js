import { buildStrongCsv } from '../../../test/builders/importFiles';
import { getSkipCounts, parseText } from '../../../test/drivers/importParser';

function parseRows(...rows) {
  return parseText(buildStrongCsv(...rows));
}

describe('grouping rows into workouts', () => {
  it('identifies a workout by its start and title', () => {
    const { workouts } = parseRows(
      {},
      { 'Workout Name': 'Arms' },
      { Date: '2026-03-02 19:00:00' },
      {},
    );

    expect(workouts.map(({ name, sets }) => [name, sets.length])).toEqual([
      ['Legs', 2],
      ['Arms', 1],
      ['Legs', 1],
    ]);
  });

  it('dates a workout by its local start', () => {
    setTimeZone('America/Los_Angeles');

    expect(parseRows({ Date: '2026-03-01 23:40:00' }).workouts).toMatchObject([
      { date: '2026-03-01', startedAt: '2026-03-02T07:40:00.000Z' },
    ]);
  });

  it('skips rows dated after today', () => {
    const result = parseRows({ Date: '2027-01-09 08:00:00' }, { Date: '2027-01-10 08:00:00' });

    expect(result.workouts).toMatchObject([{ date: '2027-01-09' }]);
    expect(getSkipCounts(result)).toEqual({ futureDate: 1 });
  });

  it('reports a start without a time', () => {
    expect(getSkipCounts(parseRows({ Date: '2026-03-02' }))).toEqual({ missingTime: 1 });
  });

  it.each(['long', '-60', '99999h'])('reports and ignores the duration %s', (duration) => {
    const result = parseRows({ Duration: duration });

    expect(result.workouts[0].endedAt).toBe(result.workouts[0].startedAt);
    expect(getSkipCounts(result)).toEqual({ invalidDuration: 1 });
  });

  it('names an untitled workout by its start time', () => {
    expect(parseRows({ 'Workout Name': '' }).workouts[0].name).toBe('Evening workout');
  });
});

describe('set validation', () => {
  it.each([
    [{ Reps: '1' }, { reps: 1 }],
    [{ Reps: '200' }, { reps: 200 }],
    [{ Weight: '' }, { weight: 0 }],
    [{ Weight: '1000' }, { weight: 1000 }],
    [{ Weight: '20,412' }, { weight: 20.412 }],
    [{ 'Weight Unit': 'LBS' }, { unit: 'lb' }],
  ])('accepts %j', (row, set) => {
    expect(parseRows(row).workouts[0].sets).toMatchObject([set]);
  });

  it.each([
    [{ Date: 'Monday' }, 'invalidDate'],
    [{ Reps: '' }, 'missingReps'],
    [{ Reps: '0' }, 'missingReps'],
    [{ Reps: '201' }, 'invalidReps'],
    [{ Reps: '7.5' }, 'invalidReps'],
    [{ Weight: '1000.5' }, 'invalidWeight'],
    [{ Weight: '-5' }, 'invalidWeight'],
    [{ Weight: '1e3' }, 'invalidWeight'],
    [{ Weight: '1,000' }, 'invalidWeight'],
    [{ 'Weight Unit': 'stone' }, 'invalidUnit'],
    [{ 'Exercise Name': ' ' }, 'missingExercise'],
  ])('skips %j as %s', (row, kind) => {
    const result = parseRows({}, row);

    expect(result.workouts[0].sets).toHaveLength(1);
    expect(getSkipCounts(result)).toEqual({ [kind]: 1 });
  });

  it('needs a unit for a weight with an empty unit cell', () => {
    expect(parseRows({}, { 'Weight Unit': '' }).needsWeightUnit).toBe(true);
  });
});

describe('text limits', () => {
  it('truncates a title to 80 characters', () => {
    expect(parseRows({ 'Workout Name': 'a'.repeat(81) }).workouts[0].name).toHaveLength(80);
  });

  it('reports a truncated exercise name once', () => {
    const row = { 'Exercise Name': 'a'.repeat(81) };

    expect(getSkipCounts(parseRows(row, row))).toEqual({ longName: 1 });
  });

  it('does not split a surrogate pair', () => {
    const { workouts } = parseRows({ 'Exercise Name': `${'a'.repeat(79)}💪` });

    expect(workouts[0].sets[0].exerciseName).toBe('a'.repeat(79));
  });

  it('truncates and reports a note over 2,000 characters', () => {
    const result = parseRows({ 'Workout Notes': 'a'.repeat(2001) });

    expect(result.workouts[0].note).toHaveLength(2000);
    expect(getSkipCounts(result)).toEqual({ longNote: 1 });
  });

  it('reports text that was decoded with replacement characters', () => {
    const result = parseRows({ 'Workout Name': 'R\uFFFDcken' });

    expect(getSkipCounts(result)).toEqual({ invalidCharacter: 1 });
  });
});
