import { getMonth } from '../../domain/dates';
import { findRecord, mapRecords } from '../../domain/monthlyRecords';
import { RuleError } from '../../domain/RuleError';

/** The stored `backupQueue`. Uploads are not listed here: they are the `pending` photos. */
const EMPTY_BACKUP_QUEUE = {
  // Distinguishes this installation's code from one that the keychain kept after an uninstall.
  hasRecoveryCode: false,
  // The ids of deleted photos whose file, or whose copy on the server, may still exist.
  localDeletionIds: [],
  remoteDeletionIds: [],
  isRemoteClearPending: false,
};

export function selectBackupQueue(state) {
  return state.backupQueue ?? EMPTY_BACKUP_QUEUE;
}

/** Returns the `backupQueue` of `state` with `changes` applied. */
export function mergeBackupQueue(state, changes) {
  return { ...selectBackupQueue(state), ...changes };
}

export function removeQueuedId(store, listName, photoId) {
  store.setState((state) => {
    const ids = selectBackupQueue(state)[listName];
    if (!ids.includes(photoId)) {
      return state;
    }
    const remainingIds = ids.filter((id) => id !== photoId);
    return { backupQueue: mergeBackupQueue(state, { [listName]: remainingIds }) };
  });
}

export function transformPhotos(store, transform) {
  store.setState(({ photos }) => ({ photos: mapRecords(photos, transform) }));
}

/** Replaces the photo without reordering its month. Does nothing if it has been deleted. */
export function transformPhoto(store, photoId, transform) {
  const { photos } = store.getState();
  const storedPhoto = findRecord(photos, photoId);
  if (storedPhoto) {
    const month = getMonth(storedPhoto.takenAt);
    const records = photos[month].map((photo) =>
      photo === storedPhoto ? transform(photo) : photo,
    );
    store.setState({ photos: { ...photos, [month]: records } });
  }
}

export function assertBackupAvailable({ backupApi }) {
  if (!backupApi) {
    throw new RuleError('backupUnavailable', 'Photo backup isn’t available in this version.');
  }
}
