import { findRecord } from '../../domain/monthlyRecords';
import {
  listByUploadState,
  markFailed,
  markUploaded,
  resetUploadFields,
} from '../../domain/photos/uploadState';
import { openBackup } from '../../services/backup/openBackup';
import { requireStoredState } from '../requireStoredState';
import { removeQueuedId, selectBackupQueue, transformPhoto, transformPhotos } from './backupState';

async function openOwnBackup({ services, secrets }) {
  return openBackup(services, await secrets.ensureRecoveryCode());
}

function createWipeTask({ services, secrets }) {
  async function wipeBackup() {
    const [token] = (await secrets.readSecrets()).wipeTokens;
    await services.backupApi.deleteAllPhotos(token);
    await secrets.updateSecrets(({ wipeTokens }) => ({
      wipeTokens: wipeTokens.filter((wipeToken) => wipeToken !== token),
    }));
  }
  return { key: 'wipe', run: wipeBackup };
}

function createClearTask(context) {
  const { store, storage } = context;
  async function clearBackup() {
    const backup = await openOwnBackup(context);
    await requireStoredState(storage);
    await backup.deleteAllPhotos();
    transformPhotos(store, resetUploadFields);
    store.setState(({ backupQueue }) => ({
      backupQueue: backupQueue && { ...backupQueue, isRemoteClearPending: false },
    }));
  }
  return { key: 'clear', run: clearBackup };
}

function createDeleteTask(context, photoId) {
  async function deleteRemoteCopy() {
    const backup = await openOwnBackup(context);
    await requireStoredState(context.storage);
    await backup.deletePhoto(photoId);
    removeQueuedId(context.store, 'remoteDeletionIds', photoId);
  }
  return { key: `delete:${photoId}`, run: deleteRemoteCopy };
}

function createUploadTask(context, { id, localPath }) {
  const { store, services, storage } = context;
  const getPhoto = () => findRecord(store.getState().photos, id);

  async function uploadPhoto() {
    const backup = await openOwnBackup(context);
    const bytes = await services.photoFiles.readBytes(localPath);
    transformPhoto(store, id, (photo) => ({ ...photo, remoteId: id }));
    const sentPhoto = getPhoto();
    // The server must not hold a version that a kill could remove from the phone.
    await requireStoredState(storage);
    if (getPhoto()?.uploadState === 'pending') {
      await backup.uploadPhoto(sentPhoto, bytes);
      transformPhoto(store, id, (photo) => markUploaded(photo, sentPhoto));
    }
  }

  return {
    key: `upload:${id}`,
    run: uploadPhoto,
    onFailure: (isRejected) => transformPhoto(store, id, (photo) => markFailed(photo, isRejected)),
  };
}

function createVerifyTask({ store, services, secrets }) {
  async function resetMissingUploads() {
    // `openOwnBackup` would create a new code if this ran after Delete all data.
    const { recoveryCode } = await secrets.readSecrets();
    const backup = recoveryCode && (await openBackup(services, recoveryCode));
    const remotePhotos = backup ? await backup.listPhotos() : [];
    const remoteIds = new Set(remotePhotos.map(({ id }) => id));
    const isMissing = ({ id, uploadState }) => uploadState === 'uploaded' && !remoteIds.has(id);
    transformPhotos(store, (photo) => (isMissing(photo) ? resetUploadFields(photo) : photo));
    store.setState({ isBackupVerificationPending: false });
  }
  return { key: 'verify', run: resetMissingUploads };
}

/** Returns the outstanding requests as `Task`s. An upload waits for any delete that covers it. */
export function listBackupTasks(context) {
  if (!context.services.backupApi) {
    return [];
  }
  const state = context.store.getState();
  const { isRemoteClearPending, remoteDeletionIds } = selectBackupQueue(state);
  const wipeTasks = state.isRemoteWipePending ? [createWipeTask(context)] : [];
  if (isRemoteClearPending) {
    return [...wipeTasks, createClearTask(context)];
  }
  return [
    ...wipeTasks,
    ...remoteDeletionIds.map((photoId) => createDeleteTask(context, photoId)),
    ...listByUploadState(state.photos, 'pending')
      .filter(({ id }) => !remoteDeletionIds.includes(id))
      .map((photo) => createUploadTask(context, photo)),
    ...(state.isBackupVerificationPending ? [createVerifyTask(context)] : []),
  ];
}
