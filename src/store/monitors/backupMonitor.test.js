import * as fc from 'fast-check';
import { encodeJpegDataUri } from '../../../dev/fakes/jpegDataUri';
import { buildImageBytes, buildPhoto } from '../../../test/builders/photos';
import { createBackupStore, launchPhotoStore } from '../../../test/drivers/photoStore';
import { BackupError } from '../../services/backup/BackupError';

// Storage is either faster or slower than the network.
const STORAGE_LATENCIES_MS = [10, 300];
const REQUEST_LATENCY_MS = 100;
const DRAIN_DURATION_MS = 300_000;

const waitForDelay = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** Launches on services with latency. After `killApp`, none of its calls starts or returns. */
async function launchSlowApp(simulation) {
  const { services } = simulation;
  let isKilled = false;

  async function delayUnlessKilled(durationMs) {
    await waitForDelay(durationMs);
    return isKilled && new Promise(() => {});
  }

  function addLatency(service, methodNames, latencyMs, checkResponse) {
    const entries = methodNames.map((name) => [
      name,
      async (...args) => {
        await delayUnlessKilled(latencyMs);
        await service[name](...args);
        await delayUnlessKilled(latencyMs);
        checkResponse?.();
      },
    ]);
    return { ...service, ...Object.fromEntries(entries) };
  }

  function checkResponse() {
    if (simulation.isResponseLost) {
      throw new BackupError('timeout');
    }
  }

  const photoStore = await launchPhotoStore({
    ...services,
    keyValueStorage: addLatency(
      services.keyValueStorage,
      ['setItem', 'removeItems'],
      simulation.storageLatencyMs,
    ),
    backupApi: addLatency(
      services.backupApi,
      ['uploadPhoto', 'deletePhoto', 'deleteAllPhotos'],
      REQUEST_LATENCY_MS,
      checkResponse,
    ),
  });

  function killApp() {
    isKilled = true;
    photoStore.stopMonitors();
  }
  return { ...photoStore, killApp };
}

function pickItem(items, index) {
  return items[index % items.length];
}

/** Each takes the simulation and a random integer. */
const OPERATIONS = {
  async addPhoto(simulation) {
    simulation.photoCount += 1;
    const draftUri = encodeJpegDataUri(buildImageBytes(simulation.photoCount));
    await simulation.photoStore.actions.addPhoto({
      ...buildPhoto(simulation.photoCount),
      draftUri,
    });
  },
  editPhoto({ photoStore }, index) {
    const photo = pickItem(photoStore.listPhotos(), index);
    const takenAt = pickItem(['2026-11-20', '2026-12-31', '2027-01-09'], index);
    return (
      photo &&
      photoStore.actions.editPhoto({ ...photo, takenAt, album: pickItem(['Front', 'Side'], index) })
    );
  },
  deletePhoto({ photoStore }, index) {
    photoStore.actions.deletePhoto(pickItem(photoStore.listPhotos(), index)?.id);
  },
  restampPhotos: ({ photoStore }, index) =>
    photoStore.actions.saveProfileSettings({ avgCycleLength: pickItem([21, 28], index) }),
  verifyBackup({ photoStore }) {
    photoStore.actions.verifyBackup();
  },
  setNetwork: ({ services }, index) =>
    services.network.setMode(pickItem(['online', 'online', 'offline'], index)),
  setServerFailure: ({ services }, index) =>
    services.backupApi.setFailure(pickItem([null, null, 'serverError', 'timeout'], index)),
  setResponseLoss(simulation, index) {
    simulation.isResponseLost = pickItem([false, true], index);
  },
  async clearBackup({ photoStore }) {
    photoStore.actions.disablePhotoBackup({ shouldDeleteCopies: true });
    await photoStore.actions.enablePhotoBackup();
  },
  async restartApp(simulation) {
    simulation.photoStore.killApp();
    simulation.photoStore = await launchSlowApp(simulation);
    // A kill during `clearBackup` can leave backup off.
    if (!simulation.photoStore.store.getState().profile.photoBackup) {
      await simulation.photoStore.actions.enablePhotoBackup();
    }
  },
};

const STEP_ARBITRARY = fc.record({
  operationName: fc.constantFrom('addPhoto', ...Object.keys(OPERATIONS)),
  index: fc.nat(59),
  delayMs: fc.constantFrom(0, 15, 35, 80, 170, 400, 3000, 40_000),
});

async function runSimulation(steps, storageLatencyMs) {
  const { services, backup, stopMonitors } = await createBackupStore();
  stopMonitors();
  const simulation = { services, backup, storageLatencyMs, photoCount: 0, isResponseLost: false };
  simulation.photoStore = await launchSlowApp(simulation);
  for (const { operationName, index, delayMs } of steps) {
    await OPERATIONS[operationName](simulation, index);
    await jest.advanceTimersByTimeAsync(delayMs);
  }
  simulation.isResponseLost = false;
  await simulation.photoStore.setNetworkMode('offline');
  await simulation.photoStore.setNetworkMode('online');
  await jest.advanceTimersByTimeAsync(DRAIN_DURATION_MS);
  return simulation;
}

async function readPhotosById(photos, readBytes) {
  const entries = photos.map(async (photo) => {
    const { id, takenAt, album, phase } = photo;
    return [id, { takenAt, album, phase, bytes: await readBytes(photo) }];
  });
  return Object.fromEntries(await Promise.all(entries));
}

describe('the backup queue', () => {
  it('leaves the server with exactly the phone’s photos after any interleaving', async () => {
    const property = fc.asyncProperty(
      fc.array(STEP_ARBITRARY, { maxLength: 40, size: 'max' }),
      fc.constantFrom(...STORAGE_LATENCIES_MS),
      async (steps, storageLatencyMs) => {
        const { photoStore, backup, services } = await runSimulation(steps, storageLatencyMs);

        expect(
          await readPhotosById(await backup.listPhotos(), ({ id }) => backup.downloadPhoto(id)),
        ).toEqual(
          await readPhotosById(photoStore.listPhotos(), ({ localPath }) =>
            services.photoFiles.readBytes(localPath),
          ),
        );
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 200 });
  });
});
