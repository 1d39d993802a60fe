import { FIELD_NAMES, INITIAL_STORED_STATE } from '../persistence/storageFormat';

const RETAINED_FIELD_NAMES = ['formatVersion', 'entitlement'];
// Erased last: `profile` decides whether a launch shows onboarding, the lock protects whatever
// remains, and `backupQueue` belongs with the recovery code.
const FINAL_FIELD_NAMES = ['profile', 'isAppLockEnabled', 'backupQueue'];

export function createDeletionActions({ store, services, storage }, { wipePhotoData }) {
  function eraseAllExcept(retainedNames) {
    const erasedNames = FIELD_NAMES.filter((name) => !retainedNames.includes(name));
    store.setState(
      Object.fromEntries(erasedNames.map((name) => [name, INITIAL_STORED_STATE[name]])),
    );
    return storage.removeAllExcept(retainedNames);
  }

  /**
   * Works at every access level, and offline; see `wipePhotoData`. If it is killed or rejects,
   * the stored profile remains, so the next launch is not onboarding and she can repeat it.
   */
  async function deleteAllData() {
    // Files go first: on a full disk, the database and secure storage need the space that they free.
    await Promise.all([services.exportFiles.deleteFiles(), services.photoFiles.deleteAllFiles()]);
    await eraseAllExcept([...RETAINED_FIELD_NAMES, ...FINAL_FIELD_NAMES]);
    await wipePhotoData();
    await services.notifications.clearNotifications();
    await eraseAllExcept(RETAINED_FIELD_NAMES);
  }

  return { deleteAllData };
}
