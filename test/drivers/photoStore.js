import { encodeJpegDataUri } from '../../dev/fakes/jpegDataUri';
import { listRecords } from '../../src/domain/monthlyRecords';
import { openBackup } from '../../src/services/backup/openBackup';
import { startMonitors } from '../../src/store/monitors/startMonitors';
import { buildImageBytes, buildPhoto } from '../builders/photos';
import { buildProState } from '../builders/state';
import { createTestServices, runPendingWork } from './services';
import { launchStore } from './store';

export const OTHER_PHONE_CODE = '0123456789abcdef0123456789abcdef';

/** Stores the photos `numbers` on the server under `OTHER_PHONE_CODE`. */
export async function seedOtherBackup(services, numbers) {
  const backup = await openBackup(services, OTHER_PHONE_CODE);
  for (const number of numbers) {
    await backup.uploadPhoto(buildPhoto(number), buildImageBytes(number));
  }
  return backup;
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
  jest.useFakeTimers();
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
