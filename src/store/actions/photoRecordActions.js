import { findRecord, listRecordsOn, removeRecord, saveRecord } from '../../domain/monthlyRecords';
import { resolveAlbumName } from '../../domain/photos/albums';
import { buildLocalPath, createPhoto, photoDetailsSchema } from '../../domain/photos/photo';
import { RuleError } from '../../domain/RuleError';
import { validateRecordDate } from '../../domain/validateRecordDate';
import { assertProAccess } from '../access';
import { mergeBackupQueue, removeQueuedId, selectBackupQueue } from '../backup/backupState';
import { stampRecord } from '../phaseStamping';

export function createPhotoRecordActions(context) {
  const { store, services, storage } = context;

  function validateDetails(details, storedPhoto) {
    const { photos, today } = store.getState();
    const { takenAt, album, note } = photoDetailsSchema.validateSync(details);
    validateRecordDate({
      subject: 'A photo',
      date: takenAt,
      storedDate: storedPhoto?.takenAt,
      today,
      field: 'takenAt',
    });
    return { takenAt, album: resolveAlbumName(photos, album), note };
  }

  /** Saves the draft as the photo `id`. Repeating the call adds nothing. */
  async function addPhoto({ id, draftUri, ...details }) {
    assertProAccess(context);
    const photo = createPhoto(id, validateDetails(details));
    await services.photoFiles.saveDraft(draftUri, photo.localPath).catch(() => {
      const message = 'The photo couldn’t be saved. Free up some space and try again.';
      throw new RuleError('fileWriteFailed', message);
    });
    const { photos } = store.getState();
    if (!listRecordsOn(photos, photo.takenAt).some((record) => record.id === id)) {
      store.setState({ photos: saveRecord(photos, stampRecord(context, photo)) });
    }
  }

  function editPhoto({ id, ...details }) {
    assertProAccess(context);
    const { photos } = store.getState();
    const storedPhoto = findRecord(photos, id);
    if (!storedPhoto) {
      throw new RuleError('photoNotFound', 'This photo has been deleted.');
    }
    const photo = stampRecord(context, {
      ...storedPhoto,
      ...validateDetails(details, storedPhoto),
    });
    store.setState({ photos: saveRecord(photos, photo, storedPhoto) });
  }

  /** Removes the record and then the file of each photo that is queued for deletion. */
  async function completePhotoDeletions() {
    for (const photoId of selectBackupQueue(store.getState()).localDeletionIds) {
      // The record still exists if a kill interrupted the writes of `deletePhoto`.
      const photo = findRecord(store.getState().photos, photoId);
      if (photo) {
        store.setState(({ photos }) => ({ photos: removeRecord(photos, photo) }));
      }
      if (await storage.flushWrites()) {
        await services.photoFiles.deleteFile(buildLocalPath(photoId));
        removeQueuedId(store, 'localDeletionIds', photoId);
      }
    }
  }

  /** Allowed at every access level. */
  async function deletePhoto(photoId) {
    const state = store.getState();
    const photo = findRecord(state.photos, photoId);
    if (!photo) {
      return;
    }
    const { localDeletionIds, remoteDeletionIds } = selectBackupQueue(state);
    store.setState({
      backupQueue: mergeBackupQueue(state, {
        localDeletionIds: photo.localPath ? [...localDeletionIds, photoId] : localDeletionIds,
        remoteDeletionIds: photo.remoteId ? [...remoteDeletionIds, photoId] : remoteDeletionIds,
      }),
      photos: removeRecord(state.photos, photo),
    });
    await completePhotoDeletions();
  }

  return { addPhoto, editPhoto, deletePhoto, completePhotoDeletions };
}
