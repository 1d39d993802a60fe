import {
  combineSubscriptions,
  subscribeToFields,
  subscribeToForeground,
  subscribeToReconnect,
} from './subscriptions';

/**
 * Runs the backup queue after each change. At launch, on reconnect, on foreground and when storage
 * recovers, it also resumes the deletions, requests and restore that were left unfinished.
 */
export function startBackupMonitor({ store, actions, services }) {
  // A step that rejects, as when secure storage is unreadable, is repeated on the next event.
  function resumeWork() {
    return Promise.allSettled([
      actions.completePhotoDeletions(),
      actions.loadRecoveryCode(),
      actions.resumeBackupQueue(),
      actions.resumePhotoRestore(),
    ]);
  }

  const stopMonitor = combineSubscriptions([
    subscribeToFields(
      store,
      ['photos', 'profile', 'backupQueue', 'isRemoteWipePending'],
      actions.runBackupQueue,
    ),
    subscribeToFields(store, ['hasWriteFailed'], ({ hasWriteFailed }) => {
      if (!hasWriteFailed) {
        resumeWork();
      }
    }),
    subscribeToReconnect(services, resumeWork),
    subscribeToForeground(services, resumeWork),
    actions.stopBackupQueue,
  ]);

  services.photoFiles.deleteTemporaryFiles();
  resumeWork();
  actions.runBackupQueue();
  if (store.getState().profile.photoBackup) {
    actions.verifyBackup();
  }
  return stopMonitor;
}
