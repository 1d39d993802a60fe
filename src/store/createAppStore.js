import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { toLocalDate } from '../domain/dates';
import { createActions } from './actions/createActions';
import { createPartitionedStorage } from './persistence/createPartitionedStorage';
import { INITIAL_STORED_STATE, STORAGE_VERSION } from './persistence/storageFormat';

/**
 * Returns `{ store, actions, services }` for one launch of the app. The zustand `store` holds data
 * only and is changed only by `actions`. It is empty until `actions.hydrateStore()` resolves.
 */
export function createAppStore(services) {
  const storage = createPartitionedStorage({
    keyValueStorage: services.keyValueStorage,
    onFailureChange: (hasWriteFailed) => store.setState({ hasWriteFailed }),
  });

  const initialState = {
    ...INITIAL_STORED_STATE,
    // The fields below are not persisted.
    isHydrated: false,
    // The `{ kind, corruptKeys }` that the recovery screen explains.
    appFailure: null,
    hasWriteFailed: false,
    today: toLocalDate(services.clock.getNow()),
    entitlementStatus: 'none',
    isUnlocked: false,
    isAuthenticating: false,
    isPasscodeMissing: false,
    photoRestore: null,
    hasPreviousBackup: false,
    isRemoteWipePending: false,
    isBackupVerificationPending: false,
  };

  const store = createStore(
    persist(() => initialState, {
      name: 'phasewell',
      version: STORAGE_VERSION,
      storage,
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => {
        const appFailure = error
          ? { kind: error.kind ?? 'unreadable', corruptKeys: error.corruptKeys ?? [] }
          : null;
        store.setState({ appFailure });
      },
    }),
  );

  return { store, services, actions: createActions({ store, services, storage }) };
}
