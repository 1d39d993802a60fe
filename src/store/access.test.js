import { buildLapsedState, buildState } from '../../test/builders/state';
import { createProStore, createTestStore } from '../../test/drivers/store';
import { assertProAccess, selectAccessLevel } from './access';

describe('selectAccessLevel', () => {
  it('is lapsed for Pro records without an entitlement', async () => {
    const meals = { '2027-01': [{ id: 'meal', date: '2027-01-02' }] };
    const { store } = await createTestStore({ state: buildState({ meals }) });

    expect(selectAccessLevel(store.getState())).toBe('lapsed');
  });
});

describe('assertProAccess', () => {
  it('accepts a subscriber', async () => {
    const appStore = await createProStore();

    expect(() => assertProAccess(appStore)).not.toThrow();
  });

  it.each([
    ['free', buildState()],
    ['lapsed', buildLapsedState()],
  ])('rejects a %s user', async (_accessLevel, state) => {
    const appStore = await createTestStore({ state });

    expect(() => assertProAccess(appStore)).toThrow('You need Phasewell Pro');
  });
});
