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
  const app = await createBackupStore();
  await app.addPhoto(1);
  await app.setNetworkMode('offline');
  await app.actions.wipePhotoData();
  return app;
}

describe('wipePhotoData', () => {
  it('leaves no record, file, secret or remote copy', async () => {
    const app = await createBackupStore();
    await app.addPhoto(1);
    await app.actions.wipePhotoData();

    expect(app.store.getState().isRemoteWipePending).toBe(false);
    expect(app.listPhotos()).toEqual([]);
    expect(app.services.photoFiles.listFiles()).toEqual([]);
    expect(await app.services.secureStorage.listKeys()).toEqual([]);
    expect(await app.backup.listPhotos()).toEqual([]);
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
    const app = await wipeWhileOffline();
    const { keyValueStorage, secureStorage } = app.services;
    await keyValueStorage.removeItems(await keyValueStorage.getAllKeys());
    await (await app.relaunchStore()).setNetworkMode('online');

    expect(await app.backup.listPhotos()).toEqual([]);
    expect(await secureStorage.listKeys()).toEqual([]);
  });

  it('wipes the server after the upload in flight', async () => {
    const app = await createBackupStore();
    const releaseUpload = deferNextCall(app.services.backupApi, 'uploadPhoto');
    await app.addPhoto(1);
    const wipe = app.actions.wipePhotoData();
    await jest.advanceTimersByTimeAsync(3000);
    await wipe;
    expect(app.store.getState().isRemoteWipePending).toBe(true);

    await releaseUpload();
    expect(await app.backup.listPhotos()).toEqual([]);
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
    const app = await createPhotoStore();
    await app.setNetworkMode('offline');
    await app.actions.wipePhotoData();

    expect(app.store.getState().isRemoteWipePending).toBe(false);
  });
});
