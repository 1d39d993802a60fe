import { useState } from 'react';
import { AppText, Button, Card } from '../../../components/ui';
import { useDialogs } from '../../../context/DialogContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useActions, useAppStore } from '../../../context/StoreContext';
import { countUploadStates } from '../../../domain/photos/uploadState';
import { useActionRunner } from '../../../hooks/useActionRunner';

function describeOwnBackup({ photos, profile }) {
  const { pendingCount, failedCount } = countUploadStates(photos);
  if (!profile.photoBackup) {
    return 'Backup is off on this phone, so these photos would have no backup.';
  }
  return pendingCount + failedCount > 0
    ? 'This phone hasn’t finished its own backup yet.'
    : 'This phone has backed them up under its own code.';
}

export function SourceDeletionCard({ onDeleted }) {
  const { deleteRestoreSource } = useActions();
  const ownBackupText = useAppStore(describeOwnBackup);
  const { requestConfirmation } = useDialogs();
  const showSnackbar = useSnackbar();
  const runAction = useActionRunner();
  const [isDeleting, setIsDeleting] = useState(false);

  async function requestDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete the old backup?',
      message: `${ownBackupText} If you still use the old phone, turn its backup off, or it will upload them again.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    setIsDeleting(isConfirmed);
    if (isConfirmed && (await runAction(deleteRestoreSource))) {
      showSnackbar({ message: 'The old backup was deleted.' });
      onDeleted();
    }
    setIsDeleting(false);
  }

  return (
    <Card>
      <AppText variant="row" role="heading">
        Finished with the old backup?
      </AppText>
      <AppText color="muted">{`You can delete it from our server. ${ownBackupText}`}</AppText>
      <Button
        label="Delete old backup"
        icon="trash-outline"
        variant="dangerText"
        isCompact
        isBusy={isDeleting}
        onPress={requestDeletion}
      />
    </Card>
  );
}
