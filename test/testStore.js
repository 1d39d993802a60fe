import { createFakeServices } from '../dev/fakes/createFakeServices';
import { seedServices } from '../dev/scenarios/seedServices';
import { createAppStore } from '../src/store/createAppStore';
import { buildState, DEFAULT_NOW } from './builders';
import { createNodeCrypto } from './createNodeCrypto';

/** Returns fake services that store `state`, with the clock at the local time `now`. */
export async function createTestServices({
  state = buildState(),
  now = DEFAULT_NOW,
  rawValues,
} = {}) {
  const services = { ...createFakeServices(), crypto: createNodeCrypto() };
  services.clock.setNow(new Date(now));
  await seedServices(services, { buildState: () => state, rawValues });
  return services;
}

/** Returns a hydrated `{ store, actions, services }`. No monitor is running. */
export async function launchStore(services) {
  const appStore = createAppStore(services);
  await appStore.actions.hydrateStore();
  return appStore;
}

/** Takes the options of `createTestServices`. */
export async function createTestStore(options) {
  return launchStore(await createTestServices(options));
}

/** Returns a new store on the same services, once the pending writes of `appStore` are stored. */
export async function relaunchStore(appStore) {
  await appStore.actions.flushWrites();
  return launchStore(appStore.services);
}

/**
 * Returns `services` whose storage accepts `writeCount` writes and never answers another, as when
 * the app is killed. Relaunch on the original `services`.
 */
export function interruptWritesAfter(services, writeCount) {
  const { keyValueStorage } = services;
  let remainingCount = writeCount;

  function limitWrite(write) {
    return (...args) => {
      remainingCount -= 1;
      return remainingCount < 0 ? new Promise(() => {}) : write(...args);
    };
  }

  return {
    ...services,
    keyValueStorage: {
      ...keyValueStorage,
      setItem: limitWrite(keyValueStorage.setItem),
      removeItems: limitWrite(keyValueStorage.removeItems),
    },
  };
}

/** Returns the stored text by key. */
export async function readStoredValues({ keyValueStorage }) {
  return Object.fromEntries(await keyValueStorage.getItems(await keyValueStorage.getAllKeys()));
}
