import { getClockState } from '../clockState';
import { buildRawExport, listMalformedKeys, quarantineKeys } from '../persistence/recovery';
import { repairStoredState } from '../persistence/repairStoredState';
import { requireStoredState } from '../requireStoredState';

export function createStorageActions({ store, services, storage }) {
  const { clock, exportFiles, keyValueStorage } = services;

  /** Opens the recovery screen after an unexpected error, which a malformed value may explain. */
  function reportCrash() {
    const corruptKeys = listMalformedKeys(store.getState());
    const kind = corruptKeys.length > 0 ? 'corrupt' : 'crash';
    store.setState({ appFailure: { kind, corruptKeys } });
  }

  /** Loads the stored data, or sets `appFailure` and leaves the stored bytes untouched. */
  async function hydrateStore() {
    storage.disableWrites();
    store.setState({ isHydrated: false });
    await store.persist.rehydrate();
    if (!store.persist.hasHydrated()) {
      return;
    }
    try {
      const storedState = store.getState();
      const state = {
        ...repairStoredState(storedState),
        ...getClockState(storedState.entitlement, clock),
      };
      storage.enableWrites(storedState);
      store.setState({ ...state, isHydrated: true });
    } catch {
      reportCrash();
    }
  }

  /** A hydrated store is not read again, because it may hold changes that are not stored yet. */
  async function reopenApp() {
    if (store.getState().isHydrated) {
      store.setState({ appFailure: null });
    } else {
      await hydrateStore();
    }
  }

  async function quarantineCorruptValues() {
    const { corruptKeys } = store.getState().appFailure;
    await requireStoredState(storage);
    await quarantineKeys(keyValueStorage, corruptKeys, clock.getNow());
    await hydrateStore();
  }

  async function shareRawData() {
    const text = JSON.stringify(await buildRawExport(keyValueStorage));
    await exportFiles.shareJson(`phasewell-raw-${store.getState().today}.json`, text);
  }

  return {
    hydrateStore,
    reportCrash,
    reopenApp,
    quarantineCorruptValues,
    shareRawData,
    flushWrites: storage.flushWrites,
  };
}
