import { requireStoredState } from '../requireStoredState';
import { selectBackupQueue } from './backupState';
import { restorePhoto } from './restorePhoto';

/**
 * @typedef {object} RestoreSource
 * @property {string} code
 * @property {object} backup The result of `openBackup` for `code`.
 * @property {boolean} isOwnBackup
 * @property {boolean} isCancelled Once set, a restore from this source changes nothing more.
 */

/** Lists the photos of `source`, without those that this phone is about to delete from it. */
export async function listRestorablePhotos({ store }, { backup, isOwnBackup }) {
  const { isRemoteClearPending, remoteDeletionIds } = selectBackupQueue(store.getState());
  const remotePhotos = await backup.listPhotos();
  if (!isOwnBackup) {
    return remotePhotos;
  }
  return remotePhotos.filter(({ id }) => !isRemoteClearPending && !remoteDeletionIds.includes(id));
}

/**
 * Makes one pass over `source`, and reports it in the store's `photoRestore`. Its `status` ends as
 * `paused` if another pass could restore more, or else as `finished`.
 */
export async function runRestore(context, source) {
  const { store, storage, secrets } = context;
  const counts = { total: 0, restored: 0, corrupt: 0, deferred: 0 };

  function reportStatus(status) {
    if (source.isCancelled) {
      return;
    }
    const { total: totalCount, restored: restoredCount } = counts;
    const isComplete = status === 'finished' && restoredCount === totalCount;
    const canDeleteSource = isComplete && totalCount > 0 && !source.isOwnBackup;
    store.setState({ photoRestore: { status, totalCount, restoredCount, canDeleteSource } });
  }

  async function restorePhotos() {
    const remotePhotos = await listRestorablePhotos(context, source);
    counts.total = remotePhotos.length;
    for (const metadata of remotePhotos.reverse()) {
      if (source.isCancelled) {
        break;
      }
      reportStatus('running');
      const result = await restorePhoto(context, source, metadata);
      counts[result] += 1;
    }
    await requireStoredState(storage);
    if (counts.deferred > 0 || source.isCancelled) {
      return 'paused';
    }
    await secrets.updateSecrets(() => ({ restoreCode: null }));
    return 'finished';
  }

  reportStatus('running');
  reportStatus(await restorePhotos().catch(() => 'paused'));
}
