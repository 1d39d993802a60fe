import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState } from '../../../components/ui';
import { useAppStore } from '../../../context/StoreContext';
import { useAccessLevel } from '../../../hooks/useAccessLevel';
import { LockedGrid } from './LockedGrid';

export function GalleryEmptyState({ hasPhotos, onAddPhoto, onClearFilter }) {
  const navigation = useNavigation();
  const accessLevel = useAccessLevel();
  const hasPreviousBackup = useAppStore((state) => state.hasPreviousBackup);

  if (accessLevel === 'free') {
    return <LockedGrid />;
  }
  if (hasPhotos) {
    return (
      <EmptyState
        icon="funnel"
        title="No photos match"
        message="Try another album or phase."
        action={{ label: 'Show all photos', variant: 'secondary', onPress: onClearFilter }}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon="images"
        title="No photos yet"
        message="Follow your progress with photos that stay out of your camera roll."
        action={{
          label: 'Add your first photo',
          isDisabled: accessLevel === 'lapsed',
          onPress: onAddPhoto,
        }}
      />
      <Button
        label={hasPreviousBackup ? 'Restore your earlier backup' : 'Restore from a backup'}
        variant="text"
        onPress={() => navigation.navigate('PhotoRestore')}
      />
    </>
  );
}
