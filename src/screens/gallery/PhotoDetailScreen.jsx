import { StyleSheet } from 'react-native';
import { PhaseChip } from '../../components/PhaseChip';
import { ProScreen } from '../../components/pro/ProScreen';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  IconButton,
  ListGroup,
  Row,
  Screen,
  StackHeader,
} from '../../components/ui';
import { spacing } from '../../constants/layout';
import { useDialogs } from '../../context/DialogContext';
import { useActions, useAppStore } from '../../context/StoreContext';
import { formatFullDate } from '../../domain/dateFormats';
import { findRecord } from '../../domain/monthlyRecords';
import { listViewablePhotos } from '../../domain/photos/photo';
import { useIsReadOnly } from '../../hooks/useAccessLevel';
import { useActionRunner } from '../../hooks/useActionRunner';
import { PhotoFrame } from './components/PhotoFrame';
import { PhotoPager } from './components/PhotoPager';
import { UploadStateRow } from './components/UploadStateRow';
import { describePhoto } from './photoText';

export function PhotoDetailScreen({ navigation, route }) {
  const { photoId, filter } = route.params;
  const photo = useAppStore((state) => findRecord(state.photos, photoId));
  const hasOtherPhotos = useAppStore((state) => listViewablePhotos(state.photos).length > 1);
  const { deletePhoto } = useActions();
  const { requestConfirmation } = useDialogs();
  const isReadOnly = useIsReadOnly();
  const runAction = useActionRunner();

  // A deleted photo's screen is still rendered while it closes.
  if (!photo) {
    return <Screen />;
  }
  const { localPath, takenAt, album, phase, note, remoteId } = photo;

  async function requestDeletion() {
    const locations = remoteId ? 'this phone and from your backup' : 'this phone';
    const isConfirmed = await requestConfirmation({
      title: 'Delete this photo?',
      message: `The photo from ${formatFullDate(takenAt)} will be deleted from ${locations}. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await runAction(() => deletePhoto(photoId));
    }
  }

  const editButton = (
    <Button
      label="Edit"
      variant="secondary"
      isCompact
      isDisabled={isReadOnly}
      onPress={() => navigation.navigate('PhotoEditor', { photoId })}
    />
  );

  return (
    <ProScreen
      feature="gallery"
      header={<StackHeader title={formatFullDate(takenAt)} action={editButton} />}
    >
      {localPath ? (
        <PhotoFrame heightFraction={0.6} localPath={localPath} label={describePhoto(photo)}>
          <PhotoPager
            photoId={photoId}
            filter={filter}
            onSelect={({ id }) => navigation.setParams({ photoId: id })}
          />
          <IconButton
            icon="expand"
            label="Enlarge photo"
            onPress={() => navigation.navigate('PhotoZoom', { photo })}
            style={styles.zoomButton}
          />
        </PhotoFrame>
      ) : (
        <EmptyState
          icon="cloud-download"
          title="Not on this phone"
          message="An export holds a photo’s details but not its image. Your recovery code brings it back."
          action={{ label: 'Restore photos', onPress: () => navigation.navigate('PhotoRestore') }}
        />
      )}
      <Card>
        <Row isSpread>
          <AppText variant="section">{album}</AppText>
          <PhaseChip phase={phase} />
        </Row>
        {note && <AppText>{note}</AppText>}
        {localPath && hasOtherPhotos && (
          <Button
            label="Compare"
            icon="copy-outline"
            variant="secondary"
            onPress={() => navigation.navigate('PhotoCompare', { photoId })}
          />
        )}
      </Card>
      {localPath && (
        <ListGroup>
          <UploadStateRow photo={photo} />
        </ListGroup>
      )}
      <Button
        label="Delete photo"
        icon="trash-outline"
        variant="dangerText"
        onPress={requestDeletion}
      />
    </ProScreen>
  );
}

const styles = StyleSheet.create({
  zoomButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
