import { Button } from '../../../components/ui';
import { useDialogs } from '../../../context/DialogContext';
import { useActions, useAppStore } from '../../../context/StoreContext';
import { listRecords } from '../../../domain/monthlyRecords';
import { selectBackupQueue } from '../../../store/backup/backupState';

function selectHasKeptCopies(state) {
  return (
    !selectBackupQueue(state).isRemoteClearPending &&
    listRecords(state.photos).some(({ remoteId }) => remoteId)
  );
}

/** Deletes the copies that the user kept when she turned backup off. */
export function DeleteCopiesButton() {
  const hasKeptCopies = useAppStore(selectHasKeptCopies);
  const { disablePhotoBackup } = useActions();
  const { requestConfirmation } = useDialogs();

  async function requestDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your backup?',
      message: 'Every copy on our server will be deleted. Your photos stay on this phone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      disablePhotoBackup({ shouldDeleteCopies: true });
    }
  }

  if (!hasKeptCopies) {
    return null;
  }
  return (
    <Button
      label="Delete the copies"
      icon="trash-outline"
      variant="dangerText"
      onPress={requestDeletion}
    />
  );
}
