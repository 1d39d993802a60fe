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

async function addSource(photoStore) {
  return { ...photoStore, source: await seedOtherBackup(photoStore.services, [1, 2]) };
}

async function restorePhotos({ actions, store }, code = OTHER_PHONE_CODE) {
  await actions.restoreFromCode(code);
  await runPendingWork();
  return store.getState().photoRestore;
}

describe('restoring', () => {
  it('returns the bytes of each photo to a free user', async () => {
    const photoStore = await addSource(await createPhotoStore(buildState()));
    await restorePhotos(photoStore);
    const files = photoStore
      .listPhotos()
      .map(({ localPath }) => photoStore.services.photoFiles.readBytes(localPath));

    expect(await Promise.all(files)).toEqual([buildImageBytes(1), buildImageBytes(2)]);
  });

  it('adds no duplicates when repeated', async () => {
    const photoStore = await addSource(await createPhotoStore());
    await restorePhotos(photoStore);
    await restorePhotos(photoStore);

    expect(photoStore.listPhotos()).toHaveLength(2);
  });

  it('fills in an imported record and keeps its details', async () => {
    const photos = buildPhotos({ localPath: null, note: 'Imported', album: 'Side' });
    const photoStore = await createPhotoStore(buildProState({ photos }));
    await seedOtherBackup(photoStore.services, [1]);
    await restorePhotos(photoStore);

    expect(photoStore.listPhotos()).toMatchObject([
      { note: 'Imported', album: 'Side', localPath: `photos/${buildPhotoId(1)}.jpg` },
    ]);
  });

  it.each([
    ['invalidCode', '0123'],
    ['unknownCode', 'f'.repeat(32)],
  ])('reports %s and changes nothing', async (kind, code) => {
    const photoStore = await addSource(await createPhotoStore());
    const expectedValues = await readStoredValues(photoStore.services);

    await expect(restorePhotos(photoStore, code)).rejects.toMatchObject({ kind, field: 'code' });
    await photoStore.actions.flushWrites();
    expect(await readStoredValues(photoStore.services)).toEqual(expectedValues);
    expect(await photoStore.services.secureStorage.listKeys()).toEqual([]);
  });

  it('resumes after going offline and a restart', async () => {
    const photoStore = await addSource(await createPhotoStore());
    const releaseDownload = deferNextCall(photoStore.services.backupApi, 'downloadPhoto');
    await restorePhotos(photoStore);
    await photoStore.setNetworkMode('offline');
    await releaseDownload();
    const relaunchedStore = await photoStore.relaunchStore();
    await relaunchedStore.setNetworkMode('online');

    expect(relaunchedStore.listPhotos()).toHaveLength(2);
  });

  it('does not restore a photo whose remote delete is queued', async () => {
    const photoStore = await createBackupStore();
    await photoStore.addPhoto(1);
    await photoStore.addPhoto(2);
    deferNextCall(photoStore.services.backupApi, 'deletePhoto');
    await photoStore.actions.deletePhoto(buildPhotoId(1));
    await restorePhotos(photoStore, photoStore.code);

    expect(photoStore.listPhotos()).toMatchObject([{ id: buildPhotoId(2) }]);
  });
});

describe('deleting the source', () => {
  it('leaves the copies under this phone’s own code', async () => {
    const photoStore = await addSource(await createBackupStore());
    await restorePhotos(photoStore);
    await photoStore.actions.deleteRestoreSource();

    expect(await photoStore.source.listPhotos()).toEqual([]);
    expect(await photoStore.backup.listPhotos()).toHaveLength(2);
  });

  it('is refused for this phone’s own code', async () => {
    const photoStore = await createBackupStore();
    await photoStore.addPhoto(1);

    expect(await restorePhotos(photoStore, photoStore.code)).toMatchObject({
      status: 'finished',
      canDeleteSource: false,
    });
    await expect(photoStore.actions.deleteRestoreSource()).rejects.toMatchObject({
      kind: 'sourceInUse',
    });
  });

  it.each([
    ['is corrupt', 'finished', async () => new Uint8Array(40)],
    ['times out', 'paused', () => Promise.reject(new BackupError('timeout'))],
  ])('is not offered if one download %s', async (_description, status, downloadPhoto) => {
    const photoStore = await addSource(await createPhotoStore());
    jest
      .spyOn(photoStore.services.backupApi, 'downloadPhoto')
      .mockImplementationOnce(downloadPhoto);

    expect(await restorePhotos(photoStore)).toEqual({
      status,
      totalCount: 2,
      restoredCount: 1,
      canDeleteSource: false,
    });
  });

  it.each(['photoFiles', 'keyValueStorage'])(
    'is not offered while %s is full',
    async (serviceName) => {
      const photoStore = await addSource(await createPhotoStore());
      photoStore.services[serviceName].setMode('diskFull');

      expect(await restorePhotos(photoStore)).toMatchObject({
        status: 'paused',
        canDeleteSource: false,
      });
    },
  );

  it('is refused if the source has gained a photo', async () => {
    const photoStore = await addSource(await createPhotoStore());
    await restorePhotos(photoStore);
    await seedOtherBackup(photoStore.services, [3]);

    await expect(photoStore.actions.deleteRestoreSource()).rejects.toMatchObject({
      kind: 'sourceChanged',
    });
    expect(await photoStore.source.listPhotos()).toHaveLength(3);
  });
});

describe('after a reinstall that keeps the keychain', () => {
  async function reinstallApp() {
    const oldStore = await createBackupStore();
    await oldStore.addPhoto(1);
    const photoStore = await createPhotoStore();
    photoStore.services.backupApi = oldStore.services.backupApi;
    await photoStore.services.secureStorage.setItem(
      SECRETS_KEY,
      await oldStore.services.secureStorage.getItem(SECRETS_KEY),
    );
    return { ...(await photoStore.relaunchStore()), oldBackup: oldStore.backup };
  }

  it('restores the earlier backup without its code being entered', async () => {
    const photoStore = await reinstallApp();
    await photoStore.actions.restorePreviousBackup();
    await runPendingWork();

    expect(photoStore.listPhotos()).toHaveLength(1);
  });

  it('keeps the earlier backup when the new one is deleted', async () => {
    const photoStore = await reinstallApp();
    await photoStore.actions.enablePhotoBackup();
    photoStore.actions.disablePhotoBackup({ shouldDeleteCopies: true });
    await runPendingWork();

    expect(await photoStore.oldBackup.listPhotos()).toHaveLength(1);
  });

  it('includes the earlier backup in Delete all data', async () => {
    const photoStore = await reinstallApp();
    await photoStore.actions.wipePhotoData();

    expect(await photoStore.oldBackup.listPhotos()).toEqual([]);
  });
});
