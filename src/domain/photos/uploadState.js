import { memoizeByReference } from '../memoizeByReference';
import { hasRecords, listMonths } from '../monthlyRecords';

/**
 * - `remoteId` is set before the first PUT, because a request that times out may still be stored.
 * - `uploadedMetadata` is the `serializeMetadata` of the last PUT that the server confirmed.
 * - `isUploadRejected` marks a 4xx failure, which only the user retries.
 */
export const INITIAL_UPLOAD_FIELDS = {
  uploadState: 'none',
  remoteId: null,
  uploadedMetadata: null,
  isUploadRejected: false,
};

function serializeMetadata({ takenAt, phase, album }) {
  return `${takenAt}/${phase}/${album}`;
}

/** `metadata` is what the server holds; `photo` may have been edited since. */
export function markUploaded(photo, metadata) {
  const uploadedMetadata = serializeMetadata(metadata);
  return { ...photo, uploadState: 'uploaded', remoteId: photo.id, uploadedMetadata };
}

export function markFailed(photo, isUploadRejected) {
  return { ...photo, uploadState: 'failed', isUploadRejected };
}

export function requeueFailedUpload(photo) {
  if (photo.uploadState !== 'failed') {
    return photo;
  }
  return { ...photo, uploadState: 'pending', isUploadRejected: false };
}

export function resetUploadFields(photo) {
  return photo.remoteId ? { ...photo, ...INITIAL_UPLOAD_FIELDS } : photo;
}

function deriveUploadState(photo, isBackupEnabled) {
  if (photo.uploadState === 'uploaded' && photo.uploadedMetadata === serializeMetadata(photo)) {
    return 'uploaded';
  }
  if (!isBackupEnabled || !photo.localPath) {
    return 'none';
  }
  return photo.uploadState === 'failed' ? 'failed' : 'pending';
}

function createMonthReconciler(isBackupEnabled) {
  function reconcilePhoto(photo) {
    const uploadState = deriveUploadState(photo, isBackupEnabled);
    return uploadState === photo.uploadState ? photo : { ...photo, uploadState };
  }
  return memoizeByReference((photos) =>
    photos.every((photo) => reconcilePhoto(photo) === photo) ? photos : photos.map(reconcilePhoto),
  );
}

const reconcileMonthWithBackup = createMonthReconciler(true);
const reconcileMonthWithoutBackup = createMonthReconciler(false);

/**
 * Queues each photo whose current version the server lacks, or unqueues it while backup is off.
 * Returns the same collection if nothing changes.
 */
export function reconcileUploadStates(photos, isBackupEnabled) {
  const reconcileMonth = isBackupEnabled ? reconcileMonthWithBackup : reconcileMonthWithoutBackup;
  const changedMonths = Object.fromEntries(
    listMonths(photos)
      .map((month) => [month, reconcileMonth(photos[month])])
      .filter(([month, records]) => records !== photos[month]),
  );
  return hasRecords(changedMonths) ? { ...photos, ...changedMonths } : photos;
}

const groupByUploadState = memoizeByReference((photos) => {
  const groups = { none: [], pending: [], uploaded: [], failed: [] };
  photos
    .filter((photo) => photo.localPath)
    .forEach((photo) => groups[photo.uploadState].push(photo));
  return groups;
});

/** Returns the photos in `uploadState` that have a file, from the newest month to the oldest. */
export function listByUploadState(photos, uploadState) {
  return listMonths(photos).flatMap((month) => groupByUploadState(photos[month])[uploadState]);
}

export const countUploadStates = memoizeByReference((photos) => ({
  uploadedCount: listByUploadState(photos, 'uploaded').length,
  pendingCount: listByUploadState(photos, 'pending').length,
  failedCount: listByUploadState(photos, 'failed').length,
}));
