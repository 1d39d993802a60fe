import { encodeJpegDataUri } from '../dev/fakes/jpegDataUri';
import { addRecords, listRecords } from '../src/domain/monthlyRecords';
import { createPhoto } from '../src/domain/photos/photo';
import { openBackup } from '../src/services/backup/openBackup';
import { startMonitors } from '../src/store/monitors/startMonitors';
import { buildProState } from './builders';
import { createTestServices, launchStore } from './testStore';

export const OTHER_PHONE_CODE = '0123456789abcdef0123456789abcdef';

export function buildPhotoId(number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

export function buildImageBytes(number) {
  return Uint8Array.of(0xff, 0xd8, 0xff, number, 0xff, 0xd9);
}

export function buildPhoto(number, overrides) {
  const photo = createPhoto(buildPhotoId(number), { takenAt: '2027-01-09', album: 'Front' });
  return { ...photo, phase: 'follicular', updatedAt: '2027-01-09T08:00:00.000Z', ...overrides };
}

/** Returns a collection of the photos numbered from 1, one for each of `overridesList`. */
export function buildPhotos(...overridesList) {
  const photos = overridesList.map((overrides, index) => buildPhoto(index + 1, overrides));
  return addRecords({}, photos);
}

/** Stores the photos `numbers` on the server under `OTHER_PHONE_CODE`. */
export async function seedOtherBackup(services, numbers) {
  const backup = await openBackup(services, OTHER_PHONE_CODE);
  for (const number of numbers) {
    await backup.uploadPhoto(buildPhoto(number), buildImageBytes(number));
  }
  return backup;
}

export function runPendingWork() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Launches a store with its monitors on `services`, and adds shortcuts for photos. */
export async function launchPhotoStore(services) {
  const appStore = await launchStore(services);
  const { store, actions } = appStore;
  const stopMonitors = startMonitors(appStore);
  await runPendingWork();

  async function addPhoto(number, overrides) {
    const draftUri = encodeJpegDataUri(buildImageBytes(number));
    await actions.addPhoto({ ...buildPhoto(number, overrides), draftUri });
    await runPendingWork();
  }

  async function relaunchStore() {
    await runPendingWork();
    stopMonitors();
    return launchPhotoStore(services);
  }

  async function setNetworkMode(mode) {
    services.network.setMode(mode);
    await runPendingWork();
  }

  const listPhotos = () => listRecords(store.getState().photos);
  return {
    ...appStore,
    stopMonitors,
    addPhoto,
    relaunchStore,
    setNetworkMode,
    listPhotos,
    listUploadStates: () => listPhotos().map(({ uploadState }) => uploadState),
  };
}

export async function createPhotoStore(state = buildProState()) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  return launchPhotoStore(await createTestServices({ state }));
}

/** Like `createPhotoStore`, with backup on. `backup` is the server side of `code`. */
export async function createBackupStore(state) {
  const photoStore = await createPhotoStore(state);
  await photoStore.actions.enablePhotoBackup();
  const code = await photoStore.actions.loadRecoveryCode();
  await runPendingWork();
  return { ...photoStore, code, backup: await openBackup(photoStore.services, code) };
}

/** Defers the next call of `service[methodName]` until the returned function is called. */
export function deferNextCall(service, methodName) {
  const callMethod = service[methodName];
  let resolveDelay;
  const delay = new Promise((resolve) => {
    resolveDelay = resolve;
  });
  jest
    .spyOn(service, methodName)
    .mockImplementationOnce((...args) => delay.then(() => callMethod(...args)));
  return async function releaseCall() {
    resolveDelay();
    await runPendingWork();
  };
}
