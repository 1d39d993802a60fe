import {
  createBackupStore,
  createPhotoStore,
  OTHER_PHONE_CODE,
  seedOtherBackup,
} from '../../../test/drivers/photoStore';
import { deferNextCall, runPendingWork } from '../../../test/drivers/services';
import { deriveToken } from '../../services/backup/openBackup';
import { SECRETS_KEY } from '../backup/createBackupSecrets';

async function wipeWhileOffline() {
  const photoStore = await createBackupStore();
  await photoStore.addPhoto(1);
  await photoStore.setNetworkMode('offline');
  await photoStore.actions.wipePhotoData();
  return photoStore;
}

describe('wipePhotoData', () => {
  it('leaves no record, file, secret or remote copy', async () => {
    const photoStore = await createBackupStore();
    await photoStore.addPhoto(1);
    await photoStore.actions.wipePhotoData();

    expect(photoStore.store.getState().isRemoteWipePending).toBe(false);
    expect(photoStore.listPhotos()).toEqual([]);
    expect(photoStore.services.photoFiles.listFiles()).toEqual([]);
    expect(await photoStore.services.secureStorage.listKeys()).toEqual([]);
    expect(await photoStore.backup.listPhotos()).toEqual([]);
  });

  it('keeps only the token while offline', async () => {
    const { services, code, store } = await wipeWhileOffline();

    expect(store.getState().isRemoteWipePending).toBe(true);
    expect(JSON.parse(await services.secureStorage.getItem(SECRETS_KEY))).toEqual({
      recoveryCode: null,
      previousCodes: [],
      restoreCode: null,
      wipeTokens: [await deriveToken(services.crypto, code)],
    });
  });

  it('wipes the server after storage is cleared and the app restarts', async () => {
    const photoStore = await wipeWhileOffline();
    const { keyValueStorage, secureStorage } = photoStore.services;
    await keyValueStorage.removeItems(await keyValueStorage.getAllKeys());
    await (await photoStore.relaunchStore()).setNetworkMode('online');

    expect(await photoStore.backup.listPhotos()).toEqual([]);
    expect(await secureStorage.listKeys()).toEqual([]);
  });

  it('wipes the server after the upload in flight', async () => {
    const photoStore = await createBackupStore();
    const releaseUpload = deferNextCall(photoStore.services.backupApi, 'uploadPhoto');
    await photoStore.addPhoto(1);
    const wipe = photoStore.actions.wipePhotoData();
    await jest.advanceTimersByTimeAsync(3000);
    await wipe;
    expect(photoStore.store.getState().isRemoteWipePending).toBe(true);

    await releaseUpload();
    expect(await photoStore.backup.listPhotos()).toEqual([]);
  });

  it('stops a restore and leaves its source', async () => {
    const { actions, services } = await createPhotoStore();
    const source = await seedOtherBackup(services, [1]);
    const releaseDownload = deferNextCall(services.backupApi, 'downloadPhoto');
    await actions.restoreFromCode(OTHER_PHONE_CODE);
    await runPendingWork();
    await actions.wipePhotoData();
    await releaseDownload();

    expect(services.photoFiles.listFiles()).toEqual([]);
    expect(await source.listPhotos()).toHaveLength(1);
  });

  it('does not resume a paused restore when it coincides with a foreground', async () => {
    const { actions, services } = await createPhotoStore();
    await seedOtherBackup(services, [1]);
    services.photoFiles.setMode('diskFull');
    await actions.restoreFromCode(OTHER_PHONE_CODE);
    await runPendingWork();
    services.photoFiles.setMode('working');
    const releaseDownload = deferNextCall(services.backupApi, 'downloadPhoto');
    await Promise.all([actions.resumePhotoRestore(), actions.wipePhotoData()]);
    await releaseDownload();

    expect(services.photoFiles.listFiles()).toEqual([]);
  });

  it('has nothing pending if backup was never on', async () => {
    const photoStore = await createPhotoStore();
    await photoStore.setNetworkMode('offline');
    await photoStore.actions.wipePhotoData();

    expect(photoStore.store.getState().isRemoteWipePending).toBe(false);
  });
});
