import { parseFixture } from '../../../../test/drivers/importParser';

describe('Hevy', () => {
  it('reads a workout with its sets in file order', () => {
    setTimeZone('UTC');

    expect(parseFixture('hevy-kg.csv').workouts[1]).toEqual({
      sourceKey: '2026-03-15 1420',
      name: 'Upper',
      date: '2026-03-15',
      startedAt: '2026-03-15T23:40:00.000Z',
      endedAt: '2026-03-16T00:20:00.000Z',
      note: 'Late one\nBench Press (Barbell): Paused',
      sets: [
        { exerciseName: 'Bench Press (Barbell)', reps: 10, weight: 20, unit: 'kg' },
        { exerciseName: 'Bench Press (Barbell)', reps: 6, weight: 37.5, unit: 'kg' },
        { exerciseName: 'Pull Up', reps: 4, weight: 0, unit: 'kg' },
      ],
    });
  });

  it('counts timed sets', () => {
    expect(parseFixture('hevy-kg.csv').skipped).toMatchObject([
      { kind: 'missingReps', count: 1, example: 'For example, “Plank” on line 5.' },
    ]);
  });

  it('sorts workouts with French month names, oldest first', () => {
    const { workouts } = parseFixture('hevy-lbs-french.csv');

    expect(workouts.map(({ date }) => date)).toEqual(['2024-02-12', '2024-06-03', '2024-07-03']);
  });

  it('reads weight_lbs as pounds', () => {
    const { workouts } = parseFixture('hevy-lbs-french.csv', { weightUnit: 'kg' });

    expect(workouts[0].sets).toMatchObject([{ weight: 25, unit: 'lb' }]);
  });
});
