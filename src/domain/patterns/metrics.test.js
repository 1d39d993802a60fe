import { buildCollection } from '../../../test/builders/collections';
import { buildCycle } from '../../../test/builders/cycles';
import { buildEntry, buildMoodHistory } from '../../../test/builders/journal';
import { summarizeMood, summarizeNutrient, summarizeVolume } from './metrics';

const CYCLES = [buildCycle('2027-01-01')];

describe('summarizeMood', () => {
  it('returns a null mean for each phase without entries', () => {
    const journalEntries = buildCollection(
      buildEntry('2027-01-07', { mood: 4 }),
      buildEntry('2027-01-08', { mood: 5 }),
    );

    expect(summarizeMood(journalEntries, CYCLES).phases).toEqual([
      { phase: 'menstrual', mean: null, count: 0 },
      { phase: 'follicular', mean: 4.5, count: 2 },
      { phase: 'ovulatory', mean: null, count: 0 },
      { phase: 'luteal', mean: null, count: 0 },
    ]);
  });

  it('adds Late when it has entries', () => {
    const journalEntries = buildCollection(buildEntry('2027-01-30', { phase: 'late' }));

    expect(summarizeMood(journalEntries, CYCLES).phases[4]).toEqual({
      phase: 'late',
      mean: 3,
      count: 1,
    });
  });

  it('excludes entries before the first period', () => {
    const journalEntries = buildCollection(buildEntry('2026-12-31', { phase: null }));

    expect(summarizeMood(journalEntries, CYCLES).count).toBe(0);
  });

  it('excludes entries before the last 12 cycles', () => {
    const { journalEntries, cycles } = buildMoodHistory([{ luteal: 1 }, ...Array(11).fill({})]);

    expect(summarizeMood(journalEntries, cycles)).toMatchObject({ mean: 3, count: 308 });
  });
});

describe('summarizeVolume', () => {
  it('averages workouts in the given unit', () => {
    const workouts = buildCollection(
      { date: '2027-01-02', phase: 'menstrual', sets: [{ reps: 10, weight: 100, unit: 'kg' }] },
      { date: '2027-01-04', phase: 'menstrual', sets: [{ reps: 10, weight: 100, unit: 'lb' }] },
    );

    expect(summarizeVolume(workouts, CYCLES, 'lb').phases[0].mean).toBeCloseTo(1602.31);
  });
});

describe('summarizeNutrient', () => {
  it.each([
    ['calories', 1000],
    ['proteinG', 45],
  ])('averages %s over the days that have meals', (nutrient, expectedMean) => {
    const meals = buildCollection(
      { date: '2027-01-01', phase: 'menstrual', calories: 500, proteinG: 20 },
      { date: '2027-01-01', phase: 'menstrual', calories: 700, proteinG: 30 },
      { date: '2027-01-04', phase: 'menstrual', calories: 800, proteinG: 40 },
    );

    expect(
      summarizeNutrient({ meals, cycles: CYCLES, today: '2027-01-05' }, nutrient).phases[0],
    ).toEqual({
      phase: 'menstrual',
      mean: expectedMean,
      count: 2,
    });
  });

  it('excludes the meals of today', () => {
    const meals = buildCollection(
      { date: '2027-01-03', phase: 'menstrual', calories: 2000 },
      { date: '2027-01-04', phase: 'menstrual', calories: 300 },
    );

    expect(summarizeNutrient({ meals, cycles: CYCLES, today: '2027-01-04' }, 'calories').mean).toBe(
      2000,
    );
  });
});
