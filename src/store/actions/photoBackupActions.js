import {
  countUploadStates,
  reconcileUploadStates,
  requeueFailedUpload,
} from '../../domain/photos/uploadState';
import { assertProAccess } from '../access';
import {
  assertBackupAvailable,
  mergeBackupQueue,
  transformPhoto,
  transformPhotos,
} from '../backup/backupState';
import { createTaskRunner } from '../backup/createTaskRunner';
import { listBackupTasks } from '../backup/listBackupTasks';

export function createPhotoBackupActions(context) {
  const { store, services, secrets } = context;
  const runner = createTaskRunner({
    network: services.network,
    listTasks: () => listBackupTasks(context),
  });

  async function enablePhotoBackup() {
    assertBackupAvailable(services);
    assertProAccess(context);
    await secrets.ensureRecoveryCode();
    store.setState(({ profile }) => ({ profile: { ...profile, photoBackup: true } }));
    runner.retryTasks();
  }

  /** Allowed at every access level. */
  function disablePhotoBackup({ shouldDeleteCopies }) {
    store.setState((state) => ({
      profile: { ...state.profile, photoBackup: false },
      backupQueue: shouldDeleteCopies
        ? mergeBackupQueue(state, { isRemoteClearPending: true, remoteDeletionIds: [] })
        : state.backupQueue,
    }));
  }

  /** Updates each photo's `uploadState` from its record, then sends what is outstanding. */
  function runBackupQueue() {
    const { photos, profile } = store.getState();
    store.setState({ photos: reconcileUploadStates(photos, profile.photoBackup) });
    return runner.runTasks();
  }

  /** Queues a request that finds the uploaded photos that the server no longer holds. */
  function verifyBackup() {
    const { uploadedCount } = countUploadStates(store.getState().photos);
    store.setState({ isBackupVerificationPending: uploadedCount > 0 });
    return runner.runTasks();
  }

  /** Retries every request except the uploads that the server rejected. */
  function resumeBackupQueue() {
    transformPhotos(store, (photo) =>
      photo.isUploadRejected ? photo : requeueFailedUpload(photo),
    );
    return runner.retryTasks();
  }

  function retryUpload(photoId) {
    transformPhoto(store, photoId, requeueFailedUpload);
    return runner.retryTasks();
  }

  function retryAllUploads() {
    transformPhotos(store, requeueFailedUpload);
    return runner.retryTasks();
  }

  /** Resolves to this installation's code, or to null if backup has never been on. */
  async function loadRecoveryCode() {
    if (store.getState().profile.photoBackup) {
      return secrets.ensureRecoveryCode();
    }
    return (await secrets.readSecrets()).recoveryCode;
  }

  return {
    enablePhotoBackup,
    disablePhotoBackup,
    runBackupQueue,
    verifyBackup,
    resumeBackupQueue,
    stopBackupQueue: runner.stopTasks,
    retryUpload,
    retryAllUploads,
    loadRecoveryCode,
  };
}
