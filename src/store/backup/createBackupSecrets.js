import { listRecords } from '../../domain/monthlyRecords';
import { encodeHex, RECOVERY_CODE_BYTE_COUNT } from '../../domain/photos/recoveryCode';
import { resetUploadFields } from '../../domain/photos/uploadState';
import { deriveToken } from '../../services/backup/openBackup';
import { requireStoredState } from '../requireStoredState';
import { mergeBackupQueue, selectBackupQueue, transformPhotos } from './backupState';

export const SECRETS_KEY = 'phasewell.backupSecrets';

const EMPTY_SECRETS = {
  recoveryCode: null,
  // The codes of earlier installations on this phone, newest first.
  previousCodes: [],
  // The source of an unfinished restore.
  restoreCode: null,
  // The tokens of the backups that Delete all data has yet to remove from the server.
  wipeTokens: [],
};

function hasUsedBackup(state) {
  return (
    selectBackupQueue(state).hasRecoveryCode ||
    state.profile.photoBackup ||
    listRecords(state.photos).some((photo) => photo.remoteId)
  );
}

/**
 * The backup's secrets. They share one value in secure storage, so each change is atomic. The
 * store receives only the flags `hasPreviousBackup` and `isRemoteWipePending`.
 */
export function createBackupSecrets({ store, services, storage }) {
  const { crypto, secureStorage } = services;
  let lastUpdate = Promise.resolve();

  /** iOS keeps the keychain after an uninstall. Such a code is kept for Restore, and not reused. */
  function archiveInheritedCode(secrets) {
    const { recoveryCode, previousCodes } = secrets;
    if (!recoveryCode || hasUsedBackup(store.getState())) {
      return secrets;
    }
    return { ...secrets, recoveryCode: null, previousCodes: [recoveryCode, ...previousCodes] };
  }

  async function applyUpdate(getChanges) {
    const emptyText = JSON.stringify(EMPTY_SECRETS);
    const storedText = (await secureStorage.getItem(SECRETS_KEY)) ?? emptyText;
    const storedSecrets = archiveInheritedCode(JSON.parse(storedText));
    const secrets = { ...storedSecrets, ...(await getChanges(storedSecrets)) };
    const text = JSON.stringify(secrets);
    if (text !== storedText) {
      await (text === emptyText
        ? secureStorage.removeItem(SECRETS_KEY)
        : secureStorage.setItem(SECRETS_KEY, text));
    }
    store.setState({
      hasPreviousBackup: secrets.previousCodes.length > 0,
      isRemoteWipePending: secrets.wipeTokens.length > 0,
    });
    return secrets;
  }

  /** Stores `getChanges(secrets)` after every earlier update, and resolves to the new secrets. */
  function updateSecrets(getChanges) {
    const runUpdate = () => applyUpdate(getChanges);
    lastUpdate = lastUpdate.then(runUpdate, runUpdate);
    return lastUpdate;
  }

  async function createRecoveryCode() {
    // If secure storage has lost a code, the photos uploaded under it must be uploaded again.
    transformPhotos(store, resetUploadFields);
    store.setState((state) => ({
      backupQueue: mergeBackupQueue(state, { hasRecoveryCode: true }),
    }));
    await requireStoredState(storage);
    return encodeHex(crypto.createRandomBytes(RECOVERY_CODE_BYTE_COUNT));
  }

  /** Resolves to this installation's code, which is created on first use. */
  async function ensureRecoveryCode() {
    const secrets = await updateSecrets(async ({ recoveryCode }) => ({
      recoveryCode: recoveryCode ?? (await createRecoveryCode()),
    }));
    return secrets.recoveryCode;
  }

  /** Replaces every code made on this phone with its token, which cannot decrypt a photo. */
  function replaceCodesWithWipeTokens() {
    return updateSecrets(async ({ recoveryCode, previousCodes, wipeTokens }) => {
      const codes = [recoveryCode, ...previousCodes].filter(Boolean);
      const tokens = await Promise.all(codes.map((code) => deriveToken(crypto, code)));
      return { ...EMPTY_SECRETS, wipeTokens: [...wipeTokens, ...tokens] };
    });
  }

  return {
    readSecrets: () => updateSecrets(() => ({})),
    updateSecrets,
    ensureRecoveryCode,
    replaceCodesWithWipeTokens,
  };
}
