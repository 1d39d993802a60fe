import { buildPhoto, buildPhotoId, buildPhotos } from '../../../test/builders/photos';
import { buildLapsedState } from '../../../test/builders/state';
import { createPhotoStore, launchPhotoStore } from '../../../test/drivers/photoStore';
import { interruptWritesAfter, runPendingWork } from '../../../test/drivers/services';

describe('addPhoto', () => {
  it('stores the photo with a relative path and the phase of its date', async () => {
    const photoStore = await createPhotoStore();
    await photoStore.addPhoto(1, { takenAt: '2026-12-31', note: '  ' });

    expect((await photoStore.relaunchStore()).listPhotos()).toMatchObject([
      {
        localPath: 'photos/00000000-0000-4000-8000-000000000001.jpg',
        phase: 'menstrual',
        note: null,
        uploadState: 'none',
      },
    ]);
  });

  it('adds one record for a double tap', async () => {
    const photoStore = await createPhotoStore();
    await Promise.all([photoStore.addPhoto(1), photoStore.addPhoto(1)]);

    expect(photoStore.listPhotos()).toHaveLength(1);
  });

  it('reuses an album that differs only in letter case', async () => {
    const photoStore = await createPhotoStore();
    await photoStore.addPhoto(1, { album: ' side ' });

    expect(photoStore.listPhotos()[0].album).toBe('Side');
  });

  it('rejects a future date', async () => {
    const photoStore = await createPhotoStore();

    await expect(photoStore.addPhoto(1, { takenAt: '2027-01-10' })).rejects.toMatchObject({
      kind: 'futureDate',
    });
  });

  it('adds no record if the file cannot be written', async () => {
    const photoStore = await createPhotoStore();
    photoStore.services.photoFiles.setMode('diskFull');

    await expect(photoStore.addPhoto(1)).rejects.toMatchObject({ kind: 'fileWriteFailed' });
    expect(photoStore.listPhotos()).toEqual([]);
  });
});

describe('editPhoto', () => {
  it('moves and restamps a photo whose date changes', async () => {
    const photoStore = await createPhotoStore();
    await photoStore.addPhoto(1);
    photoStore.actions.editPhoto(buildPhoto(1, { takenAt: '2026-12-31' }));

    expect(photoStore.listPhotos()).toMatchObject([{ takenAt: '2026-12-31', phase: 'menstrual' }]);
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
    const killedStore = await launchPhotoStore(interruptWritesAfter(services, 1));
    killedStore.actions.deletePhoto(buildPhotoId(1));
    await runPendingWork();

    expect((await launchPhotoStore(services)).listPhotos()).toEqual([]);
    expect(services.photoFiles.listFiles()).toEqual([]);
  });

  it('leaves a file that no record names', async () => {
    const photoStore = await createPhotoStore();
    photoStore.services.photoFiles.writeBytes('photos/quarantined.jpg', Uint8Array.of(1));
    await photoStore.addPhoto(1);
    await photoStore.actions.deletePhoto(buildPhotoId(1));
    await photoStore.relaunchStore();

    expect(photoStore.services.photoFiles.listFiles()).toEqual(['photos/quarantined.jpg']);
  });
});

describe('a lapsed subscriber', () => {
  const state = buildLapsedState({ photos: buildPhotos({}) });

  it.each([
    ['add a photo', (photoStore) => photoStore.addPhoto(2)],
    ['edit a photo', async (photoStore) => photoStore.actions.editPhoto(buildPhoto(1))],
    ['turn backup on', (photoStore) => photoStore.actions.enablePhotoBackup()],
  ])('cannot %s', async (_description, runAction) => {
    await expect(runAction(await createPhotoStore(state))).rejects.toMatchObject({
      kind: 'proRequired',
    });
  });

  it('can delete a photo', async () => {
    const photoStore = await createPhotoStore(state);
    await photoStore.actions.deletePhoto(buildPhotoId(1));

    expect(photoStore.listPhotos()).toEqual([]);
  });
});
