import { findRecord, saveRecord } from '../../domain/monthlyRecords';
import { createPhoto, photoDetailsSchema } from '../../domain/photos/photo';
import { markUploaded } from '../../domain/photos/uploadState';
import { stampRecord } from '../phaseStamping';
import { removeQueuedId } from './backupState';

export function isPhotoOnPhone({ store, services }, photoId) {
  const localPath = findRecord(store.getState().photos, photoId)?.localPath;
  return Boolean(localPath) && services.photoFiles.hasFile(localPath);
}

/** A stored record without a file, as an import adds, keeps its own date, album and note. */
function storePhoto(context, { metadata, bytes, isOwnBackup }) {
  const { store, services } = context;
  removeQueuedId(store, 'localDeletionIds', metadata.id);
  const { photos } = store.getState();
  const storedPhoto = findRecord(photos, metadata.id);
  const photo = stampRecord(context, {
    ...createPhoto(metadata.id, storedPhoto ?? metadata),
    remoteId: storedPhoto?.remoteId ?? null,
  });
  services.photoFiles.writeBytes(photo.localPath, bytes);
  const record = isOwnBackup ? markUploaded(photo, metadata) : photo;
  store.setState({ photos: saveRecord(photos, record, storedPhoto) });
}

/**
 * Downloads one photo of `source`, unless the phone has it. Rejects if the following photos would
 * fail too: when the phone is offline or the file cannot be written.
 *
 * @returns {Promise<'restored' | 'corrupt' | 'deferred'>}
 */
export async function restorePhoto(context, source, metadata) {
  if (isPhotoOnPhone(context, metadata.id)) {
    return 'restored';
  }
  let bytes;
  try {
    bytes = await source.backup.downloadPhoto(metadata.id);
  } catch (error) {
    if (error.kind === 'offline') {
      throw error;
    }
    return 'deferred';
  }
  if (source.isCancelled) {
    return 'deferred';
  }
  if (!bytes || !photoDetailsSchema.isValidSync(metadata)) {
    return 'corrupt';
  }
  storePhoto(context, { metadata, bytes, isOwnBackup: source.isOwnBackup });
  return 'restored';
}
