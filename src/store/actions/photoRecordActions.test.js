import { buildPhoto, buildPhotoId, buildPhotos } from '../../../test/builders/photos';
import { buildLapsedState } from '../../../test/builders/state';
import { createPhotoStore, launchPhotoStore } from '../../../test/drivers/photoStore';
import { interruptWritesAfter, runPendingWork } from '../../../test/drivers/services';

describe('addPhoto', () => {
  it('stores the photo with a relative path and the phase of its date', async () => {
    const app = await createPhotoStore();
    await app.addPhoto(1, { takenAt: '2026-12-31', note: '  ' });

    expect((await app.relaunchStore()).listPhotos()).toMatchObject([
      {
        localPath: 'photos/00000000-0000-4000-8000-000000000001.jpg',
        phase: 'menstrual',
        note: null,
        uploadState: 'none',
      },
    ]);
  });

  it('adds one record for a double tap', async () => {
    const app = await createPhotoStore();
    await Promise.all([app.addPhoto(1), app.addPhoto(1)]);

    expect(app.listPhotos()).toHaveLength(1);
  });

  it('reuses an album that differs only in letter case', async () => {
    const app = await createPhotoStore();
    await app.addPhoto(1, { album: ' side ' });

    expect(app.listPhotos()[0].album).toBe('Side');
  });

  it('rejects a future date', async () => {
    const app = await createPhotoStore();

    await expect(app.addPhoto(1, { takenAt: '2027-01-10' })).rejects.toMatchObject({
      kind: 'futureDate',
    });
  });

  it('adds no record if the file cannot be written', async () => {
    const app = await createPhotoStore();
    app.services.photoFiles.setMode('diskFull');

    await expect(app.addPhoto(1)).rejects.toMatchObject({ kind: 'fileWriteFailed' });
    expect(app.listPhotos()).toEqual([]);
  });
});

describe('editPhoto', () => {
  it('moves and restamps a photo whose date changes', async () => {
    const app = await createPhotoStore();
    await app.addPhoto(1);
    app.actions.editPhoto(buildPhoto(1, { takenAt: '2026-12-31' }));

    expect(app.listPhotos()).toMatchObject([{ takenAt: '2026-12-31', phase: 'menstrual' }]);
  });
});

describe('deletePhoto', () => {
  it('keeps the file until the removal of its record is stored', async () => {
    const { actions, services, addPhoto } = await createPhotoStore();
    await addPhoto(1);
    services.keyValueStorage.setMode('diskFull');
    await actions.deletePhoto(buildPhotoId(1));
    expect(services.photoFiles.listFiles()).toHaveLength(1);

    services.keyValueStorage.setMode('working');
    await jest.advanceTimersByTimeAsync(5000);
    expect(services.photoFiles.listFiles()).toEqual([]);
  });

  it('completes at the next launch after a kill', async () => {
    const { services, addPhoto, stopMonitors } = await createPhotoStore();
    await addPhoto(1);
    stopMonitors();
    // Offline, the launch itself writes no entitlement.
    services.network.setMode('offline');
    const killedApp = await launchPhotoStore(interruptWritesAfter(services, 1));
    killedApp.actions.deletePhoto(buildPhotoId(1));
    await runPendingWork();

    expect((await launchPhotoStore(services)).listPhotos()).toEqual([]);
    expect(services.photoFiles.listFiles()).toEqual([]);
  });

  it('leaves a file that no record names', async () => {
    const app = await createPhotoStore();
    app.services.photoFiles.writeBytes('photos/quarantined.jpg', Uint8Array.of(1));
    await app.addPhoto(1);
    await app.actions.deletePhoto(buildPhotoId(1));
    await app.relaunchStore();

    expect(app.services.photoFiles.listFiles()).toEqual(['photos/quarantined.jpg']);
  });
});

describe('a lapsed subscriber', () => {
  const state = buildLapsedState({ photos: buildPhotos({}) });

  it.each([
    ['add a photo', (app) => app.addPhoto(2)],
    ['edit a photo', async (app) => app.actions.editPhoto(buildPhoto(1))],
    ['turn backup on', (app) => app.actions.enablePhotoBackup()],
  ])('cannot %s', async (_description, runAction) => {
    await expect(runAction(await createPhotoStore(state))).rejects.toMatchObject({
      kind: 'proRequired',
    });
  });

  it('can delete a photo', async () => {
    const app = await createPhotoStore(state);
    await app.actions.deletePhoto(buildPhotoId(1));

    expect(app.listPhotos()).toEqual([]);
  });
});
