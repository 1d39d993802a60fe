import { parseRecoveryCode } from '../../domain/photos/recoveryCode';
import { RuleError } from '../../domain/RuleError';
import { openBackup } from '../../services/backup/openBackup';
import { assertBackupAvailable } from '../backup/backupState';
import { isPhotoOnPhone } from '../backup/restorePhoto';
import { listRestorablePhotos, runRestore } from '../backup/runRestore';
import { requireStoredState } from '../requireStoredState';

function throwUnreachableError() {
  const message = 'We couldn’t reach your backup. Check your connection and try again.';
  throw new RuleError('backupUnreachable', message);
}

export function createPhotoRestoreActions(context) {
  const { store, services, storage, secrets } = context;
  /** @type {import('../backup/runRestore').RestoreSource | null} */
  let source = null;
  // A stored code that was read just before a restore was closed must not reopen it.
  let canResumeStoredCode = true;

  function replaceSource(nextSource) {
    if (source) {
      source.isCancelled = true;
    }
    source = nextSource;
    canResumeStoredCode = false;
    store.setState({ photoRestore: null });
  }

  /** The source is registered before the first `await`, so that it can be cancelled at any time. */
  async function openSource(code) {
    const newSource = { code, isCancelled: false };
    replaceSource(newSource);
    newSource.isOwnBackup = code === (await secrets.readSecrets()).recoveryCode;
    newSource.backup = await openBackup(services, code);
    return newSource;
  }

  function removePreviousCode(code) {
    return secrets.updateSecrets(({ previousCodes }) => ({
      previousCodes: previousCodes.filter((previousCode) => previousCode !== code),
    }));
  }

  /** Resolves to whether the backup has photos. They download in the background. */
  async function startRestore(code) {
    assertBackupAvailable(services);
    const newSource = await openSource(code);
    const remotePhotos = await listRestorablePhotos(context, newSource).catch(
      throwUnreachableError,
    );
    if (remotePhotos.length > 0 && !newSource.isCancelled) {
      await secrets.updateSecrets(() => ({ restoreCode: code }));
      runRestore(context, newSource);
    }
    return remotePhotos.length > 0;
  }

  async function restoreFromCode(text) {
    const code = parseRecoveryCode(text);
    if (!code) {
      const message = 'A code has 32 characters: the digits 0–9 and the letters A–F.';
      throw new RuleError('invalidCode', message, 'code');
    }
    if (!(await startRestore(code))) {
      const message = 'No backup matches this code. Check each character and try again.';
      throw new RuleError('unknownCode', message, 'code');
    }
  }

  /** Restores the backup that this phone made before the app was reinstalled. */
  async function restorePreviousBackup() {
    const [code] = (await secrets.readSecrets()).previousCodes;
    if (!(await startRestore(code))) {
      await removePreviousCode(code);
      throw new RuleError('emptyBackup', 'That backup has no photos in it.');
    }
  }

  /** Continues a restore that is paused, or that the last launch left unfinished. */
  async function resumePhotoRestore() {
    const { restoreCode } = await secrets.readSecrets();
    if (store.getState().photoRestore?.status === 'paused') {
      await runRestore(context, source);
    } else if (restoreCode && canResumeStoredCode && services.backupApi) {
      await runRestore(context, await openSource(restoreCode));
    }
  }

  /** Stops a restore, or dismisses its result. The restored photos stay. */
  async function closePhotoRestore() {
    replaceSource(null);
    await secrets.updateSecrets(() => ({ restoreCode: null }));
  }

  async function deleteRestoreSource() {
    if (!store.getState().photoRestore?.canDeleteSource) {
      throw new RuleError('sourceInUse', 'This backup is still needed, so it wasn’t deleted.');
    }
    const { backup, code } = source;
    // The other phone may have uploaded more since the restore.
    const remotePhotos = await backup.listPhotos().catch(throwUnreachableError);
    if (!remotePhotos.every(({ id }) => isPhotoOnPhone(context, id))) {
      await closePhotoRestore();
      const message = 'That backup has photos that aren’t on this phone. Restore it again first.';
      throw new RuleError('sourceChanged', message);
    }
    await requireStoredState(storage);
    await backup.deleteAllPhotos().catch(throwUnreachableError);
    await removePreviousCode(code);
    await closePhotoRestore();
  }

  return {
    restoreFromCode,
    restorePreviousBackup,
    resumePhotoRestore,
    closePhotoRestore,
    deleteRestoreSource,
  };
}
