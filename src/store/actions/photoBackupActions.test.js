import { buildPhoto, buildPhotoId, buildPhotos } from '../../../test/builders/photos';
import { buildLapsedState, buildProState, PROFILE } from '../../../test/builders/state';
import { createBackupStore, createPhotoStore } from '../../../test/drivers/photoStore';
import { deferNextCall, readStoredValues, runPendingWork } from '../../../test/drivers/services';
import { openBackup } from '../../services/backup/openBackup';
import { SECRETS_KEY } from '../backup/createBackupSecrets';

const TOTAL_BACKOFF_MS = 30_000;

/** Returns a store with backup on and one photo, whose uploads fail with `failureKind`. */
async function createStoreWithPhoto(failureKind = null) {
  const app = await createBackupStore();
  const uploadSpy = jest.spyOn(app.services.backupApi, 'uploadPhoto');
  app.services.backupApi.setFailure(failureKind);
  await app.addPhoto(1);
  return { ...app, uploadSpy };
}

async function createStoreWithFailedPhoto(failureKind) {
  const app = await createStoreWithPhoto(failureKind);
  await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS);
  app.services.backupApi.setFailure(null);
  return app;
}

async function reconnectStore(app) {
  await app.setNetworkMode('offline');
  await app.setNetworkMode('online');
  return app;
}

describe('uploads', () => {
  it('sends existing photos one at a time when backup is turned on', async () => {
    const app = await createPhotoStore();
    await app.addPhoto(1);
    await app.addPhoto(2);
    const releaseUpload = deferNextCall(app.services.backupApi, 'uploadPhoto');
    await app.actions.enablePhotoBackup();
    await runPendingWork();
    expect(app.listUploadStates()).toEqual(['pending', 'pending']);

    await releaseUpload();
    expect(app.listUploadStates()).toEqual(['uploaded', 'uploaded']);
  });

  it.each(['serverError', 'timeout'])(
    'backs off on %s and fails after five attempts',
    async (kind) => {
      const app = await createStoreWithPhoto(kind);
      const attemptCounts = [];
      for (const delayMs of [1999, 1, 4000, 8000, 16_000, 600_000]) {
        await jest.advanceTimersByTimeAsync(delayMs);
        attemptCounts.push(app.uploadSpy.mock.calls.length);
      }

      expect(attemptCounts).toEqual([1, 2, 3, 4, 5, 5]);
      expect(app.listUploadStates()).toEqual(['failed']);
    },
  );

  it('fails at once on a 4xx', async () => {
    expect((await createStoreWithPhoto('rejected')).listUploadStates()).toEqual(['failed']);
  });

  it('uses no attempts while offline', async () => {
    const app = await createBackupStore();
    await app.setNetworkMode('offline');
    await app.addPhoto(1);
    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(app.listUploadStates()).toEqual(['pending']);
  });

  describe.each([
    ['reconnect', reconnectStore],
    ['launch', (app) => app.relaunchStore()],
  ])('on %s', (_description, triggerRetry) => {
    it('retries a photo that ran out of attempts', async () => {
      const app = await triggerRetry(await createStoreWithFailedPhoto('serverError'));

      expect(app.listUploadStates()).toEqual(['uploaded']);
    });

    it('does not retry a 4xx failure', async () => {
      const app = await triggerRetry(await createStoreWithFailedPhoto('rejected'));

      expect(app.listUploadStates()).toEqual(['failed']);
    });
  });

  it.each([{ album: 'Side' }, { takenAt: '2027-01-08' }])(
    'repeats the PUT after the edit %j',
    async (edit) => {
      const app = await createStoreWithPhoto();
      app.actions.editPhoto(buildPhoto(1, edit));
      await runPendingWork();

      expect(await app.backup.listPhotos()).toMatchObject([edit]);
    },
  );

  it('does not repeat the PUT after a note edit', async () => {
    const app = await createStoreWithPhoto();
    app.actions.editPhoto(buildPhoto(1, { note: 'Morning' }));
    await runPendingWork();

    expect(app.uploadSpy).toHaveBeenCalledTimes(1);
  });

  it('repeats the PUT after a restamp', async () => {
    const app = await createStoreWithPhoto();
    app.actions.startPeriod('2027-01-09');
    await runPendingWork();

    expect(await app.backup.listPhotos()).toMatchObject([{ phase: 'menstrual' }]);
  });

  it('never queues a record without a file', async () => {
    const app = await createBackupStore(
      buildProState({ photos: buildPhotos({ localPath: null }) }),
    );

    expect(app.listUploadStates()).toEqual(['none']);
  });
});

describe('remote deletes', () => {
  it('run after the upload in flight', async () => {
    const app = await createBackupStore();
    const releaseUpload = deferNextCall(app.services.backupApi, 'uploadPhoto');
    await app.addPhoto(1);
    await app.actions.deletePhoto(buildPhotoId(1));
    await releaseUpload();

    expect(await app.backup.listPhotos()).toEqual([]);
  });

  it.each([
    ['one photo', (actions) => actions.deletePhoto(buildPhotoId(1))],
    ['every copy', (actions) => actions.disablePhotoBackup({ shouldDeleteCopies: true })],
  ])('of %s survive a restart', async (_description, requestDeletion) => {
    const app = await createStoreWithPhoto();
    await app.setNetworkMode('offline');
    await requestDeletion(app.actions);
    await (await app.relaunchStore()).setNetworkMode('online');

    expect(await app.backup.listPhotos()).toEqual([]);
  });
});

describe('turning backup off', () => {
  it('keeps the copies if asked to, and sends no new photo', async () => {
    const app = await createStoreWithPhoto();
    app.actions.disablePhotoBackup({ shouldDeleteCopies: false });
    await app.addPhoto(2);

    expect(await app.backup.listPhotos()).toMatchObject([{ id: buildPhotoId(1) }]);
  });

  it('uploads again if backup is turned on before the copies are deleted', async () => {
    const app = await createStoreWithPhoto();
    await app.setNetworkMode('offline');
    app.actions.disablePhotoBackup({ shouldDeleteCopies: true });
    await app.actions.enablePhotoBackup();
    await app.setNetworkMode('online');

    expect(await app.backup.listPhotos()).toHaveLength(1);
  });

  it('works for a lapsed subscriber', async () => {
    const app = await createPhotoStore(
      buildLapsedState({ profile: { ...PROFILE, photoBackup: true } }),
    );
    app.actions.disablePhotoBackup({ shouldDeleteCopies: true });

    expect(app.store.getState().profile.photoBackup).toBe(false);
  });
});

describe('verifying the backup', () => {
  it('uploads only the photo that the server has lost, at the next launch', async () => {
    const app = await createStoreWithPhoto();
    await app.addPhoto(2);
    await app.backup.deletePhoto(buildPhotoId(1));
    app.uploadSpy.mockClear();
    await app.relaunchStore();

    expect(app.uploadSpy.mock.calls.map(([, { id }]) => id)).toEqual([buildPhotoId(1)]);
  });

  it('waits for a connection', async () => {
    const app = await createStoreWithPhoto();
    await app.backup.deleteAllPhotos();
    await app.setNetworkMode('offline');
    await (await app.relaunchStore()).setNetworkMode('online');

    expect(await app.backup.listPhotos()).toHaveLength(1);
  });

  it('changes nothing while the server fails', async () => {
    const app = await createStoreWithPhoto();
    app.services.backupApi.setFailure('serverError');
    await app.actions.verifyBackup();
    await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS);

    expect(app.listUploadStates()).toEqual(['uploaded']);
  });

  it('sends no request at launch while backup is off', async () => {
    const app = await createStoreWithPhoto();
    const listSpy = jest.spyOn(app.services.backupApi, 'listPhotos');
    app.actions.disablePhotoBackup({ shouldDeleteCopies: false });
    await app.relaunchStore();

    expect(listSpy).not.toHaveBeenCalled();
  });

  it('creates no recovery code if it runs after Delete all data', async () => {
    const app = await createStoreWithPhoto();
    await app.setNetworkMode('offline');
    await app.actions.verifyBackup();
    await app.actions.wipePhotoData();
    await app.setNetworkMode('online');

    expect(await app.services.secureStorage.listKeys()).toEqual([]);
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
    const app = await createStoreWithPhoto();
    await app.services.secureStorage.removeItem(SECRETS_KEY);
    const { actions, services } = await app.relaunchStore();
    const newBackup = await openBackup(services, await actions.loadRecoveryCode());

    expect(await newBackup.listPhotos()).toHaveLength(1);
  });
});
