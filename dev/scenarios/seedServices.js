import { SECRETS_KEY } from '../../src/store/backup/createBackupSecrets';
import { applyWrite } from '../../src/store/persistence/createWriteQueue';
import { planWrites } from '../../src/store/persistence/planWrites';
import {
  INITIAL_STORED_STATE,
  listAppKeys,
  STORAGE_VERSION,
} from '../../src/store/persistence/storageFormat';
import { restampCollections } from '../../src/store/phaseStamping';

/**
 * Replaces what `services` hold with a scenario: the stored fields that `buildState(services)`
 * returns, stamped with their phases, and then the unparsed `rawValues` by key.
 */
export async function seedServices(services, { buildState, rawValues = {} }) {
  const { billing, keyValueStorage, photoFiles, secureStorage } = services;
  await keyValueStorage.removeItems(await listAppKeys(keyValueStorage));
  await photoFiles.deleteAllFiles();
  await secureStorage.removeItem(SECRETS_KEY);

  const state = {
    ...INITIAL_STORED_STATE,
    formatVersion: STORAGE_VERSION,
    ...(await buildState(services)),
  };
  for (const write of planWrites(INITIAL_STORED_STATE, {
    ...state,
    ...restampCollections(state),
  })) {
    await applyWrite(keyValueStorage, write);
  }
  for (const [key, text] of Object.entries(rawValues)) {
    await keyValueStorage.setItem(key, text);
  }
  billing.setSubscription(state.entitlement?.productId ? state.entitlement : null);
}
