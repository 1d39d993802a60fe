import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecordCountList } from '../../../components/recordCounts/RecordCountList';
import { Card, EmptyState, ListRow, Overlay } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { useDialogs } from '../../../context/DialogContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useActions } from '../../../context/StoreContext';
import { useRecordCounts } from '../hooks/useRecordCounts';

const EXTRA_ITEMS = [
  { icon: 'cloud', label: 'Any photo backup and its code' },
  { icon: 'person', label: 'Your profile, settings and drafts' },
];

/** Cannot be closed, so that nothing is saved during the deletion. */
function DeletionOverlay() {
  return (
    <Overlay onClose={() => {}} style={styles.overlay}>
      <Card isHero role="alert" aria-busy>
        <EmptyState
          icon="trash"
          color="danger"
          title="Deleting your data"
          message="This takes a few seconds."
        />
      </Card>
    </Overlay>
  );
}

export function DeleteAllDataRow() {
  const navigation = useNavigation();
  const counts = useRecordCounts();
  const { deleteAllData } = useActions();
  const { requestChoice, requestConfirmation } = useDialogs();
  const showSnackbar = useSnackbar();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteData() {
    // A remaining Undo would bring a record back.
    showSnackbar(null);
    setIsDeleting(true);
    try {
      await deleteAllData();
      navigation.reset({
        index: 0,
        routes: [{ name: 'Welcome', params: { completedAction: 'deletion' } }],
      });
    } catch {
      showSnackbar({ message: 'Some of your data couldn’t be deleted. Please try again.' });
    }
    setIsDeleting(false);
  }

  // As a second step, this also stops a double tap on the row from deleting everything.
  async function offerExport() {
    const choice = await requestChoice({
      icon: 'share',
      title: 'Keep a copy first?',
      message: 'Without an export, no one can bring your records back.',
      choices: [
        { label: 'Export first', value: 'export', variant: 'secondary' },
        { label: 'Delete now', value: 'delete', variant: 'danger' },
      ],
    });
    if (choice === 'export') {
      navigation.navigate('Export');
    } else if (choice === 'delete') {
      await deleteData();
    }
  }

  async function requestDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete all your data?',
      message:
        'This can’t be undone. A Pro subscription continues until you cancel it in the store.',
      details: (
        <View style={styles.details}>
          <RecordCountList counts={counts} extraItems={EXTRA_ITEMS} />
        </View>
      ),
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (isConfirmed) {
      await offerExport();
    }
  }

  return (
    <>
      <ListRow
        icon="trash"
        iconColor="danger"
        title="Delete all data"
        titleColor="danger"
        onPress={requestDeletion}
      />
      {isDeleting && <DeletionOverlay />}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', padding: spacing.xl },
  details: { paddingTop: spacing.sm },
});
