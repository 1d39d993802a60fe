import { createAppStore } from '../../src/store/createAppStore';
import { startMonitors } from '../../src/store/monitors/startMonitors';
import { buildProState } from '../builders/state';
import { createTestServices, runPendingWork } from './services';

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

/** `overrides` are those of `buildProState`. */
export function createProStore(overrides) {
  return createTestStore({ state: buildProState(overrides) });
}

/** Returns `createTestStore(options)` with its monitors running on new fake timers. */
export async function createMonitoredStore(options) {
  jest.useFakeTimers();
  const appStore = await createTestStore(options);
  const stopMonitors = startMonitors(appStore);
  await runPendingWork();
  return { ...appStore, stopMonitors };
}
