import { buildFullState } from '../../../test/builders/fullState';
import { buildMeal } from '../../../test/builders/meals';
import { PRO_ENTITLEMENT } from '../../../test/builders/state';
import { createBackupStore } from '../../../test/drivers/photoStore';
import {
  createTestServices,
  deferNextCall,
  interruptWritesAfter,
  runPendingWork,
} from '../../../test/drivers/services';
import { launchStore } from '../../../test/drivers/store';

const EXPECTED_REMAINING_DATA = {
  keys: ['phasewell:entitlement', 'phasewell:formatVersion'],
  secureKeys: [],
  photoFiles: [],
  exportFile: null,
  notifications: [],
  remotePhotos: [],
};

async function createPopulatedStore() {
  const appStore = await createBackupStore(buildFullState({ photos: {}, isAppLockEnabled: true }));
  await appStore.addPhoto(1);
  appStore.actions.startRestTimer();
  await appStore.services.exportFiles.shareJson('export.json', '{}');
  await appStore.services.keyValueStorage.setItem('corrupt:1:phasewell:cycles', '[{');
  await runPendingWork();
  return appStore;
}

async function listRemainingData({ services, backup }) {
  await runPendingWork();
  return {
    keys: (await services.keyValueStorage.getAllKeys()).sort(),
    secureKeys: await services.secureStorage.listKeys(),
    photoFiles: services.photoFiles.listFiles(),
    exportFile: services.exportFiles.getSharedFile(),
    notifications: services.notifications.listScheduled(),
    remotePhotos: await backup.listPhotos(),
  };
}

describe('deleteAllData', () => {
  it('leaves no user data on the phone or the server', async () => {
    const appStore = await createPopulatedStore();
    expect(await listRemainingData(appStore)).toMatchObject({
      notifications: { length: 3 },
      remotePhotos: { length: 1 },
    });
    await appStore.actions.deleteAllData();

    expect(await listRemainingData(appStore)).toEqual(EXPECTED_REMAINING_DATA);
  });

  it('wipes the server after an offline deletion, a restart and a reconnect', async () => {
    const appStore = await createPopulatedStore();
    await appStore.setNetworkMode('offline');
    await appStore.actions.deleteAllData();
    const relaunchedStore = await appStore.relaunchStore();
    expect(relaunchedStore.store.getState().isRemoteWipePending).toBe(true);
    await relaunchedStore.setNetworkMode('online');

    expect(await listRemainingData(appStore)).toEqual(EXPECTED_REMAINING_DATA);
  });

  it('works on a full disk, and drops the failed writes', async () => {
    const appStore = await createPopulatedStore();
    const { store, actions, services } = appStore;
    services.keyValueStorage.setMode('diskFull');
    store.setState({ entitlement: { ...PRO_ENTITLEMENT } });
    actions.saveMeal(buildMeal({ time: '09:00' }));
    await actions.deleteAllData();
    expect(await listRemainingData(appStore)).toEqual(EXPECTED_REMAINING_DATA);

    services.keyValueStorage.setMode('working');
    await actions.flushWrites();
    expect(await listRemainingData(appStore)).toEqual(EXPECTED_REMAINING_DATA);
  });

  it('waits for a write in progress', async () => {
    const appStore = await createPopulatedStore();
    const releaseWrite = deferNextCall(appStore.services.keyValueStorage, 'setItem');
    appStore.actions.saveMeal(buildMeal({ date: '2026-05-01' }));
    const deletion = appStore.actions.deleteAllData();
    await runPendingWork();
    await releaseWrite();
    await deletion;

    expect(await listRemainingData(appStore)).toEqual(EXPECTED_REMAINING_DATA);
  });

  it('stays onboarded if secure storage fails, and completes when repeated', async () => {
    const appStore = await createPopulatedStore();
    jest
      .spyOn(appStore.services.secureStorage, 'setItem')
      .mockRejectedValueOnce(new Error('Locked'));
    await expect(appStore.actions.deleteAllData()).rejects.toThrow('Locked');
    expect(appStore.store.getState().profile.onboardingDone).toBe(true);
    await appStore.actions.deleteAllData();

    expect(await listRemainingData(appStore)).toEqual(EXPECTED_REMAINING_DATA);
  });

  it.each([0, 1, 2])('stays onboarded if killed after %i writes', async (writeCount) => {
    jest.useFakeTimers();
    const services = await createTestServices({ state: buildFullState() });
    (await launchStore(interruptWritesAfter(services, writeCount))).actions.deleteAllData();
    await runPendingWork();

    expect((await launchStore(services)).store.getState().profile.onboardingDone).toBe(true);
  });
});
