import { buildPhoto, buildPhotoId, buildPhotos } from '../../../test/builders/photos';
import { buildProState } from '../../../test/builders/state';
import { createBackupStore, createPhotoStore } from '../../../test/drivers/photoStore';
import { deferNextCall, readStoredValues, runPendingWork } from '../../../test/drivers/services';
import { openBackup } from '../../services/backup/openBackup';
import { SECRETS_KEY } from '../backup/createBackupSecrets';

const TOTAL_BACKOFF_MS = 30_000;

/** Returns a store with backup on and one photo, whose uploads fail with `failureKind`. */
async function createStoreWithPhoto(failureKind = null) {
  const photoStore = await createBackupStore();
  const uploadSpy = jest.spyOn(photoStore.services.backupApi, 'uploadPhoto');
  photoStore.services.backupApi.setFailure(failureKind);
  await photoStore.addPhoto(1);
  return { ...photoStore, uploadSpy };
}

async function createStoreWithFailedPhoto(failureKind) {
  const photoStore = await createStoreWithPhoto(failureKind);
  await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS);
  photoStore.services.backupApi.setFailure(null);
  return photoStore;
}

async function reconnectStore(photoStore) {
  await photoStore.setNetworkMode('offline');
  await photoStore.setNetworkMode('online');
  return photoStore;
}

describe('uploads', () => {
  it('sends existing photos one at a time when backup is turned on', async () => {
    const photoStore = await createPhotoStore();
    await photoStore.addPhoto(1);
    await photoStore.addPhoto(2);
    const releaseUpload = deferNextCall(photoStore.services.backupApi, 'uploadPhoto');
    await photoStore.actions.enablePhotoBackup();
    await runPendingWork();
    expect(photoStore.listUploadStates()).toEqual(['pending', 'pending']);

    await releaseUpload();
    expect(photoStore.listUploadStates()).toEqual(['uploaded', 'uploaded']);
  });

  it.each(['serverError', 'timeout'])(
    'backs off on %s and fails after five attempts',
    async (kind) => {
      const photoStore = await createStoreWithPhoto(kind);
      const attemptCounts = [];
      for (const delayMs of [1999, 1, 4000, 8000, 16_000, 600_000]) {
        await jest.advanceTimersByTimeAsync(delayMs);
        attemptCounts.push(photoStore.uploadSpy.mock.calls.length);
      }

      expect(attemptCounts).toEqual([1, 2, 3, 4, 5, 5]);
      expect(photoStore.listUploadStates()).toEqual(['failed']);
    },
  );

  it('fails at once on a 4xx', async () => {
    expect((await createStoreWithPhoto('rejected')).listUploadStates()).toEqual(['failed']);
  });

  it('uses no attempts while offline', async () => {
    const photoStore = await createBackupStore();
    await photoStore.setNetworkMode('offline');
    await photoStore.addPhoto(1);
    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(photoStore.listUploadStates()).toEqual(['pending']);
  });

  describe.each([
    ['reconnect', reconnectStore],
    ['launch', (photoStore) => photoStore.relaunchStore()],
  ])('on %s', (_description, triggerRetry) => {
    it('retries a photo that ran out of attempts', async () => {
      const photoStore = await triggerRetry(await createStoreWithFailedPhoto('serverError'));

      expect(photoStore.listUploadStates()).toEqual(['uploaded']);
    });

    it('does not retry a 4xx failure', async () => {
      const photoStore = await triggerRetry(await createStoreWithFailedPhoto('rejected'));

      expect(photoStore.listUploadStates()).toEqual(['failed']);
    });
  });

  it.each([{ album: 'Side' }, { takenAt: '2027-01-08' }])(
    'repeats the PUT after the edit %j',
    async (edit) => {
      const photoStore = await createStoreWithPhoto();
      photoStore.actions.editPhoto(buildPhoto(1, edit));
      await runPendingWork();

      expect(await photoStore.backup.listPhotos()).toMatchObject([edit]);
    },
  );

  it('does not repeat the PUT after a note edit', async () => {
    const photoStore = await createStoreWithPhoto();
    photoStore.actions.editPhoto(buildPhoto(1, { note: 'Morning' }));
    await runPendingWork();

    expect(photoStore.uploadSpy).toHaveBeenCalledTimes(1);
  });

  it('repeats the PUT after a restamp', async () => {
    const photoStore = await createStoreWithPhoto();
    photoStore.actions.startPeriod('2027-01-09');
    await runPendingWork();

    expect(await photoStore.backup.listPhotos()).toMatchObject([{ phase: 'menstrual' }]);
  });

  it('never queues a record without a file', async () => {
    const photoStore = await createBackupStore(
      buildProState({ photos: buildPhotos({ localPath: null }) }),
    );

    expect(photoStore.listUploadStates()).toEqual(['none']);
  });
});

describe('remote deletes', () => {
  it('run after the upload in flight', async () => {
    const photoStore = await createBackupStore();
    const releaseUpload = deferNextCall(photoStore.services.backupApi, 'uploadPhoto');
    await photoStore.addPhoto(1);
    await photoStore.actions.deletePhoto(buildPhotoId(1));
    await releaseUpload();

    expect(await photoStore.backup.listPhotos()).toEqual([]);
  });

  it.each([
    ['one photo', (actions) => actions.deletePhoto(buildPhotoId(1))],
    ['every copy', (actions) => actions.disablePhotoBackup({ shouldDeleteCopies: true })],
  ])('of %s survive a restart', async (_description, requestDeletion) => {
    const photoStore = await createStoreWithPhoto();
    await photoStore.setNetworkMode('offline');
    await requestDeletion(photoStore.actions);
    await (await photoStore.relaunchStore()).setNetworkMode('online');

    expect(await photoStore.backup.listPhotos()).toEqual([]);
  });
});

describe('turning backup off', () => {
  it('keeps the copies if asked to, and sends no new photo', async () => {
    const photoStore = await createStoreWithPhoto();
    photoStore.actions.disablePhotoBackup({ shouldDeleteCopies: false });
    await photoStore.addPhoto(2);

    expect(await photoStore.backup.listPhotos()).toMatchObject([{ id: buildPhotoId(1) }]);
  });

  it('uploads again if backup is turned on before the copies are deleted', async () => {
    const photoStore = await createStoreWithPhoto();
    await photoStore.setNetworkMode('offline');
    photoStore.actions.disablePhotoBackup({ shouldDeleteCopies: true });
    await photoStore.actions.enablePhotoBackup();
    await photoStore.setNetworkMode('online');

    expect(await photoStore.backup.listPhotos()).toHaveLength(1);
  });
});

describe('verifying the backup', () => {
  it('uploads only the photo that the server has lost, at the next launch', async () => {
    const photoStore = await createStoreWithPhoto();
    await photoStore.addPhoto(2);
    await photoStore.backup.deletePhoto(buildPhotoId(1));
    photoStore.uploadSpy.mockClear();
    await photoStore.relaunchStore();

    expect(photoStore.uploadSpy.mock.calls.map(([, { id }]) => id)).toEqual([buildPhotoId(1)]);
  });

  it('waits for a connection', async () => {
    const photoStore = await createStoreWithPhoto();
    await photoStore.backup.deleteAllPhotos();
    await photoStore.setNetworkMode('offline');
    await (await photoStore.relaunchStore()).setNetworkMode('online');

    expect(await photoStore.backup.listPhotos()).toHaveLength(1);
  });

  it('changes nothing while the server fails', async () => {
    const photoStore = await createStoreWithPhoto();
    photoStore.services.backupApi.setFailure('serverError');
    await photoStore.actions.verifyBackup();
    await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS);

    expect(photoStore.listUploadStates()).toEqual(['uploaded']);
  });

  it('sends no request at launch while backup is off', async () => {
    const photoStore = await createStoreWithPhoto();
    const listSpy = jest.spyOn(photoStore.services.backupApi, 'listPhotos');
    photoStore.actions.disablePhotoBackup({ shouldDeleteCopies: false });
    await photoStore.relaunchStore();

    expect(listSpy).not.toHaveBeenCalled();
  });

  it('creates no recovery code if it runs after Delete all data', async () => {
    const photoStore = await createStoreWithPhoto();
    await photoStore.setNetworkMode('offline');
    await photoStore.actions.verifyBackup();
    await photoStore.actions.wipePhotoData();
    await photoStore.setNetworkMode('online');

    expect(await photoStore.services.secureStorage.listKeys()).toEqual([]);
  });
});

describe('the recovery code', () => {
  it('is in neither the store nor its storage', async () => {
    const { store, services, code } = await createStoreWithPhoto();

    expect(JSON.stringify([store.getState(), await readStoredValues(services)])).not.toContain(
      code,
    );
  });

  it('is replaced if secure storage loses it, and the photos are uploaded again', async () => {
    const photoStore = await createStoreWithPhoto();
    await photoStore.services.secureStorage.removeItem(SECRETS_KEY);
    const { actions, services } = await photoStore.relaunchStore();
    const newBackup = await openBackup(services, await actions.loadRecoveryCode());

    expect(await newBackup.listPhotos()).toHaveLength(1);
  });
});
