import { buildLapsedState, buildProState, buildState } from '../../test/builders';
import { createTestStore } from '../../test/testStore';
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
    const appStore = await createTestStore({ state: buildProState() });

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
