import { createBackupSecrets } from '../backup/createBackupSecrets';
import { createPhotoBackupActions } from './photoBackupActions';
import { createPhotoRecordActions } from './photoRecordActions';
import { createPhotoRestoreActions } from './photoRestoreActions';

const REMOTE_WIPE_TIMEOUT_MS = 3000;

async function waitWithTimeout(promise, timeoutMs) {
  let timeoutId;
  const timeout = new Promise((resolve) => {
    timeoutId = setTimeout(resolve, timeoutMs);
  });
  await Promise.race([promise, timeout]);
  clearTimeout(timeoutId);
}

export function createPhotoActions(context) {
  const { store, services, storage } = context;
  const secrets = createBackupSecrets(context);
  const backupActions = createPhotoBackupActions({ ...context, secrets });
  const restoreActions = createPhotoRestoreActions({ ...context, secrets });

  /**
   * The photo side of Delete all data: removes the records, the files and the recovery codes, and
   * queues the remote wipe. Waits for the server for at most `REMOTE_WIPE_TIMEOUT_MS`. The
   * store's `isRemoteWipePending` stays true, across launches, until the server confirms.
   */
  async function wipePhotoData() {
    // The queue is emptied first, because a task that started later would create a new code.
    backupActions.disablePhotoBackup({ shouldDeleteCopies: false });
    store.setState({ backupQueue: null });
    await Promise.all([restoreActions.closePhotoRestore(), secrets.replaceCodesWithWipeTokens()]);
    store.setState({ photos: {}, backupQueue: null });
    // The files are deleted even if this write fails: a full disk must not prevent the wipe.
    await storage.flushWrites();
    await services.photoFiles.deleteAllFiles();
    await waitWithTimeout(backupActions.resumeBackupQueue(), REMOTE_WIPE_TIMEOUT_MS);
  }

  return {
    ...createPhotoRecordActions(context),
    ...backupActions,
    ...restoreActions,
    wipePhotoData,
  };
}
