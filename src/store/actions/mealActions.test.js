import { buildMeal, buildMeals } from '../../../test/builders/meals';
import { buildLapsedState, buildProState } from '../../../test/builders/state';
import { createProStore, createTestStore, relaunchStore } from '../../../test/drivers/store';

describe('saveMeal', () => {
  it('moves and restamps a meal whose date changes', async () => {
    const appStore = await createProStore({ meals: buildMeals(buildMeal()) });
    appStore.actions.saveMeal({ ...buildMeal(), date: '2026-12-31' }, buildMeal());

    const { store } = await relaunchStore(appStore);
    expect(store.getState().meals).toEqual({
      '2026-12': [expect.objectContaining({ date: '2026-12-31', phase: 'menstrual' })],
    });
  });

  it('writes only the meal’s month', async () => {
    const { actions, services } = await createProStore({
      meals: buildMeals({ date: '2026-12-31' }),
    });
    await actions.flushWrites();
    const setItem = jest.spyOn(services.keyValueStorage, 'setItem');
    actions.saveMeal(buildMeal());
    await actions.flushWrites();

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['phasewell:meals:2027-01']);
  });

  it('rejects grams above 500', async () => {
    const { actions } = await createProStore();

    expect(() => actions.saveMeal(buildMeal({ fatG: 501 }))).toThrow('from 0 to 500');
  });

  it('rejects a future date', async () => {
    const { actions } = await createProStore();

    expect(() => actions.saveMeal(buildMeal({ date: '2027-01-10' }))).toThrow('in the future');
  });

  it('accepts an edit of a meal whose stored date is after today', async () => {
    const meal = buildMeal({ date: '2027-01-10' });
    const { actions, store } = await createProStore({ meals: buildMeals(meal) });
    actions.saveMeal({ ...meal, name: 'Airport lunch' }, meal);

    expect(store.getState().meals['2027-01']).toMatchObject([{ name: 'Airport lunch' }]);
  });

  it('keeps the date and time when the time zone changes', async () => {
    setTimeZone('Pacific/Auckland');
    const appStore = await createTestStore({ state: buildProState(), now: '2026-05-02T08:00' });
    appStore.actions.saveMeal(buildMeal({ date: '2026-05-02', time: '08:00' }));
    setTimeZone('America/Los_Angeles');

    const { store } = await relaunchStore(appStore);
    expect(store.getState()).toMatchObject({
      today: '2026-05-01',
      meals: { '2026-05': [{ date: '2026-05-02', time: '08:00' }] },
    });
  });
});

describe('the write guard of meals', () => {
  it.each(['saveMeal', 'deleteMeal', 'restoreMeal'])('refuses %s while lapsed', async (name) => {
    const { actions } = await createTestStore({ state: buildLapsedState() });

    expect(() => actions[name](buildMeal())).toThrow('You need Phasewell Pro');
  });
});
