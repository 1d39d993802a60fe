import { getClockState } from '../clockState';
import { quarantineKeys, readRawValues } from '../persistence/recovery';
import { repairStoredState } from '../persistence/repairStoredState';

export function createStorageActions({ store, services, storage }) {
  const { clock, exportFiles, keyValueStorage } = services;

  /** Loads the stored data, or sets `hydrationFailure` and leaves the stored bytes untouched. */
  async function hydrateStore() {
    await store.persist.rehydrate();
    if (!store.persist.hasHydrated()) {
      return;
    }
    storage.enableWrites();
    const state = repairStoredState(store.getState());
    store.setState({ ...state, ...getClockState(state.entitlement, clock), isHydrated: true });
  }

  async function quarantineCorruptValues() {
    const { corruptKeys } = store.getState().hydrationFailure;
    await quarantineKeys(keyValueStorage, corruptKeys, clock.getNow());
    await hydrateStore();
  }

  async function shareRawData() {
    const text = JSON.stringify(await readRawValues(keyValueStorage));
    await exportFiles.shareJson(`phasewell-raw-${store.getState().today}.json`, text);
  }

  return { hydrateStore, quarantineCorruptValues, shareRawData, flushWrites: storage.flushWrites };
}
