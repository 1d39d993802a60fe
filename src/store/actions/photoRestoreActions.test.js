import { buildImageBytes, buildPhotoId, buildPhotos } from '../../../test/builders/photos';
import { buildProState, buildState } from '../../../test/builders/state';
import {
  createBackupStore,
  createPhotoStore,
  OTHER_PHONE_CODE,
  seedOtherBackup,
} from '../../../test/drivers/photoStore';
import { deferNextCall, readStoredValues, runPendingWork } from '../../../test/drivers/services';
import { BackupError } from '../../services/backup/BackupError';
import { SECRETS_KEY } from '../backup/createBackupSecrets';

async function addSource(app) {
  return { ...app, source: await seedOtherBackup(app.services, [1, 2]) };
}

async function restorePhotos({ actions, store }, code = OTHER_PHONE_CODE) {
  await actions.restoreFromCode(code);
  await runPendingWork();
  return store.getState().photoRestore;
}

describe('restoring', () => {
  it('returns the bytes of each photo to a free user', async () => {
    const app = await addSource(await createPhotoStore(buildState()));
    await restorePhotos(app);
    const files = app
      .listPhotos()
      .map(({ localPath }) => app.services.photoFiles.readBytes(localPath));

    expect(await Promise.all(files)).toEqual([buildImageBytes(1), buildImageBytes(2)]);
  });

  it('adds no duplicates when repeated', async () => {
    const app = await addSource(await createPhotoStore());
    await restorePhotos(app);
    await restorePhotos(app);

    expect(app.listPhotos()).toHaveLength(2);
  });

  it('fills in an imported record and keeps its details', async () => {
    const photos = buildPhotos({ localPath: null, note: 'Imported', album: 'Side' });
    const app = await createPhotoStore(buildProState({ photos }));
    await seedOtherBackup(app.services, [1]);
    await restorePhotos(app);

    expect(app.listPhotos()).toMatchObject([
      { note: 'Imported', album: 'Side', localPath: `photos/${buildPhotoId(1)}.jpg` },
    ]);
  });

  it.each([
    ['invalidCode', '0123'],
    ['unknownCode', 'f'.repeat(32)],
  ])('reports %s and changes nothing', async (kind, code) => {
    const app = await addSource(await createPhotoStore());
    const storedValues = await readStoredValues(app.services);

    await expect(restorePhotos(app, code)).rejects.toMatchObject({ kind, field: 'code' });
    expect(await readStoredValues(app.services)).toEqual(storedValues);
    expect(await app.services.secureStorage.listKeys()).toEqual([]);
  });

  it('resumes after going offline and a restart', async () => {
    const app = await addSource(await createPhotoStore());
    const releaseDownload = deferNextCall(app.services.backupApi, 'downloadPhoto');
    await restorePhotos(app);
    await app.setNetworkMode('offline');
    await releaseDownload();
    const relaunchedApp = await app.relaunchStore();
    await relaunchedApp.setNetworkMode('online');

    expect(relaunchedApp.listPhotos()).toHaveLength(2);
  });

  it('does not bring back a photo whose remote delete is queued', async () => {
    const app = await createBackupStore();
    await app.addPhoto(1);
    await app.addPhoto(2);
    deferNextCall(app.services.backupApi, 'deletePhoto');
    await app.actions.deletePhoto(buildPhotoId(1));
    await restorePhotos(app, app.code);

    expect(app.listPhotos()).toMatchObject([{ id: buildPhotoId(2) }]);
  });
});

describe('deleting the source', () => {
  it('leaves the copies under this phone’s own code', async () => {
    const app = await addSource(await createBackupStore());
    await restorePhotos(app);
    await app.actions.deleteRestoreSource();

    expect(await app.source.listPhotos()).toEqual([]);
    expect(await app.backup.listPhotos()).toHaveLength(2);
  });

  it('is refused for this phone’s own code', async () => {
    const app = await createBackupStore();
    await app.addPhoto(1);

    expect(await restorePhotos(app, app.code)).toMatchObject({
      status: 'finished',
      canDeleteSource: false,
    });
    await expect(app.actions.deleteRestoreSource()).rejects.toMatchObject({ kind: 'sourceInUse' });
  });

  it.each([
    ['is corrupt', 'finished', async () => new Uint8Array(40)],
    ['times out', 'paused', () => Promise.reject(new BackupError('timeout'))],
  ])('is not offered if one download %s', async (_description, status, downloadPhoto) => {
    const app = await addSource(await createPhotoStore());
    jest.spyOn(app.services.backupApi, 'downloadPhoto').mockImplementationOnce(downloadPhoto);

    expect(await restorePhotos(app)).toEqual({
      status,
      totalCount: 2,
      restoredCount: 1,
      canDeleteSource: false,
    });
  });

  it.each(['photoFiles', 'keyValueStorage'])(
    'is not offered while %s is full',
    async (serviceName) => {
      const app = await addSource(await createPhotoStore());
      app.services[serviceName].setMode('diskFull');

      expect(await restorePhotos(app)).toMatchObject({ status: 'paused', canDeleteSource: false });
    },
  );

  it('is refused if the source has gained a photo', async () => {
    const app = await addSource(await createPhotoStore());
    await restorePhotos(app);
    await seedOtherBackup(app.services, [3]);

    await expect(app.actions.deleteRestoreSource()).rejects.toMatchObject({
      kind: 'sourceChanged',
    });
    expect(await app.source.listPhotos()).toHaveLength(3);
  });
});

describe('after a reinstall that keeps the keychain', () => {
  async function reinstallApp() {
    const oldApp = await createBackupStore();
    await oldApp.addPhoto(1);
    const app = await createPhotoStore();
    app.services.backupApi = oldApp.services.backupApi;
    await app.services.secureStorage.setItem(
      SECRETS_KEY,
      await oldApp.services.secureStorage.getItem(SECRETS_KEY),
    );
    return { ...(await app.relaunchStore()), oldBackup: oldApp.backup };
  }

  it('restores the earlier backup without its code being entered', async () => {
    const app = await reinstallApp();
    await app.actions.restorePreviousBackup();
    await runPendingWork();

    expect(app.listPhotos()).toHaveLength(1);
  });

  it('keeps the earlier backup when the new one is deleted', async () => {
    const app = await reinstallApp();
    await app.actions.enablePhotoBackup();
    app.actions.disablePhotoBackup({ shouldDeleteCopies: true });
    await runPendingWork();

    expect(await app.oldBackup.listPhotos()).toHaveLength(1);
  });

  it('includes the earlier backup in Delete all data', async () => {
    const app = await reinstallApp();
    await app.actions.wipePhotoData();

    expect(await app.oldBackup.listPhotos()).toEqual([]);
  });
});
