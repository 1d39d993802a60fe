import { useNavigation } from '@react-navigation/native';
import { AppText, Button, Card, EmptyState, LinearProgress } from '../../../components/ui';
import { useActions } from '../../../context/StoreContext';
import { formatCount, formatNumber } from '../../../domain/numbers';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { SourceDeletionCard } from './SourceDeletionCard';

const HEADINGS = {
  running: {
    icon: 'cloud-download',
    title: 'Restoring your photos',
    message: 'You can use the rest of Phasewell while they download.',
  },
  paused: {
    icon: 'pause',
    title: 'Restore paused',
    message: 'Check your connection and free space. It continues from where it stopped.',
  },
  finished: {
    icon: 'checkmark',
    color: 'success',
    title: 'Your photos are back',
    message: 'You’ll find them in your gallery.',
  },
};

function getHeading({ status, totalCount, restoredCount }) {
  if (status !== 'finished' || restoredCount === totalCount) {
    return HEADINGS[status];
  }
  return {
    icon: 'alert',
    color: 'danger',
    title: `${formatCount(totalCount - restoredCount, 'photo')} couldn’t be restored`,
    message: 'Part of the backup is damaged. If you still have the other phone, keep its photos.',
  };
}

/** `restore` is the store's `photoRestore`. */
export function RestoreProgress({ restore }) {
  const { status, totalCount, restoredCount, canDeleteSource } = restore;
  const navigation = useNavigation();
  const { resumePhotoRestore, closePhotoRestore } = useActions();
  const runAction = useActionRunner();

  function closeScreen() {
    navigation.goBack();
    runAction(closePhotoRestore);
  }

  return (
    <>
      <EmptyState {...getHeading(restore)} />
      {totalCount > 0 && (
        <Card>
          <AppText variant="row" isTabular>
            {`${formatNumber(restoredCount)} of ${formatCount(totalCount, 'photo')}`}
          </AppText>
          <LinearProgress fraction={restoredCount / totalCount} color="follicular" />
        </Card>
      )}
      {canDeleteSource && <SourceDeletionCard onDeleted={closeScreen} />}
      {status === 'paused' && (
        <Button label="Try again" onPress={() => runAction(resumePhotoRestore)} />
      )}
      {status === 'finished' ? (
        <Button label="Done" onPress={closeScreen} />
      ) : (
        <Button
          label="Stop restoring"
          variant="text"
          onPress={() => runAction(closePhotoRestore)}
        />
      )}
    </>
  );
}
