import * as fc from 'fast-check';
import { addRecords, listRecords, removeRecord, saveRecord } from '../../domain/monthlyRecords';
import { planWrites } from './planWrites';

const decemberMeal = { id: 'a', date: '2026-12-31' };
const januaryMeal = { id: 'b', date: '2027-01-02' };
const meals = addRecords({}, [decemberMeal, januaryMeal]);

/** Returns one meal for each of `months`, with its index as its id. */
function buildMeals(months) {
  return addRecords(
    {},
    months.map((month, index) => ({ id: `${index}`, date: `${month}-01` })),
  );
}

function applyMealWrites(collection, writes) {
  const entries = writes.map(({ key, value }) => [
    key.replace('phasewell:meals:', ''),
    value ?? [],
  ]);
  return { ...collection, ...Object.fromEntries(entries) };
}

const mealsArbitrary = fc
  .array(fc.constantFrom('2026-10', '2026-11', '2026-12'), { minLength: 5, maxLength: 5 })
  .map(buildMeals);

describe('planWrites', () => {
  it('writes only the changed month', () => {
    const editedMeal = { ...januaryMeal, name: 'Soup' };

    expect(planWrites({ meals }, { meals: saveRecord(meals, editedMeal) })).toEqual([
      { key: 'phasewell:meals:2027-01', value: [editedMeal] },
    ]);
  });

  it('removes the key of an emptied month', () => {
    expect(planWrites({ meals }, { meals: removeRecord(meals, decemberMeal) })).toEqual([
      { key: 'phasewell:meals:2026-12', value: null },
    ]);
  });

  it('ignores fields that are not persisted', () => {
    expect(planWrites({ today: '2027-01-08' }, { today: '2027-01-09' })).toEqual([]);
  });

  it('stores a finished workout before it removes the active one', () => {
    const workout = { id: 'c', date: '2027-01-09' };
    const writes = planWrites(
      { activeWorkout: workout, workouts: {} },
      { activeWorkout: null, workouts: { '2027-01': [workout] } },
    );

    expect(writes.map(({ key }) => key)).toEqual([
      'phasewell:workouts:2027-01',
      'phasewell:activeWorkout',
    ]);
  });

  it('keeps every record stored after any prefix of the writes of any moves', () => {
    const property = fc.property(
      mealsArbitrary,
      mealsArbitrary,
      fc.nat(6),
      (previous, next, writeCount) => {
        const writes = planWrites({ meals: previous }, { meals: next }).slice(0, writeCount);
        const storedIds = listRecords(applyMealWrites(previous, writes)).map(({ id }) => id);
        expect(new Set(storedIds)).toEqual(new Set(['0', '1', '2', '3', '4']));
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('stores exactly the next state after all the writes of any moves', () => {
    const property = fc.property(mealsArbitrary, mealsArbitrary, (previous, next) => {
      const writes = planWrites({ meals: previous }, { meals: next });
      expect(listRecords(applyMealWrites(previous, writes))).toEqual(listRecords(next));
    });
    fc.assert(property, { seed: 2 });
  });
});
