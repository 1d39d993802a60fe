import { buildCycle } from '../../../test/builders/cycles';
import { createTestStore } from '../../../test/drivers/store';

const ANSWERS = { avgCycleLength: 30, avgPeriodLength: 4 };

describe('completeOnboarding', () => {
  it.each([
    ['leaves a period on day 10 open', '2026-12-31', null],
    ['closes an older period at her typical length', '2026-12-30', '2027-01-02'],
  ])('%s', async (_description, lastStartDate, endDate) => {
    const { store, actions } = await createTestStore({ state: {} });
    actions.completeOnboarding({ ...ANSWERS, lastStartDate });

    expect(store.getState().cycles).toMatchObject([{ startDate: lastStartDate, endDate }]);
  });

  it('starts with the initial targets', async () => {
    const { store, actions } = await createTestStore({ state: {} });
    actions.completeOnboarding({ ...ANSWERS, lastStartDate: '2027-01-01' });

    expect(store.getState().profile).toMatchObject({
      calorieTarget: 2000,
      proteinTarget: 110,
      carbsTarget: 255,
      fatTarget: 60,
    });
  });

  it('keeps periods that are stored already', async () => {
    const cycles = [buildCycle('2026-12-01')];
    const { store, actions } = await createTestStore({ state: { cycles } });
    actions.completeOnboarding(ANSWERS);

    expect(store.getState().cycles).toEqual(cycles);
  });
});

describe('saveProfileSettings', () => {
  it.each([
    ['lb', expect.stringMatching(/^2027-01-09T12:00:/)],
    ['kg', null],
  ])('from kg to %s sets weightUnitChangedAt to %s', async (weightUnit, expectedTimestamp) => {
    setTimeZone('UTC');
    const { store, actions } = await createTestStore();
    actions.saveProfileSettings({ weightUnit });

    expect(store.getState().profile.weightUnitChangedAt).toEqual(expectedTimestamp);
  });

  it('rejects a cycle length greater than 45', async () => {
    const { actions } = await createTestStore();

    expect(() => actions.saveProfileSettings({ avgCycleLength: 46 })).toThrow('from 21 to 45');
  });
});
