import { buildLapsedState, buildProState, buildState, PROFILE } from '../../test/builders/state';
import { exportText } from '../../test/drivers/dataTransfer';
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

describe.each([
  ['free', buildState],
  ['Pro', buildProState],
  ['lapsed', buildLapsedState],
])('a %s user', (_description, buildUserState) => {
  it('can log a period', async () => {
    const { store, actions } = await createTestStore({ state: buildUserState({ cycles: [] }) });
    actions.startPeriod('2027-01-05');
    actions.endPeriod('2027-01-08');

    expect(store.getState().cycles).toMatchObject([
      { startDate: '2027-01-05', endDate: '2027-01-08' },
    ]);
  });

  it('can export', async () => {
    const text = await exportText(await createTestStore({ state: buildUserState() }));

    expect(JSON.parse(text).cycles).toMatchObject([{ startDate: '2026-12-30' }]);
  });

  it('can turn backup off', async () => {
    const state = buildUserState({ profile: { ...PROFILE, photoBackup: true } });
    const { store, actions } = await createTestStore({ state });
    actions.disablePhotoBackup({ shouldDeleteCopies: true });

    expect(store.getState().profile.photoBackup).toBe(false);
  });

  it('can delete all data', async () => {
    const { store, actions } = await createTestStore({ state: buildUserState() });
    await actions.deleteAllData();

    expect(store.getState().cycles).toEqual([]);
  });
});
