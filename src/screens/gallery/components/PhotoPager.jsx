import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { useAppStore } from '../../../context/StoreContext';
import { findAdjacentPhotos } from '../../../domain/photos/grid';

/** Overlays buttons that step from the photo `photoId` through the photos that match `filter`. */
export function PhotoPager({ photoId, filter, onSelect }) {
  const photos = useAppStore((state) => state.photos);
  const { newerPhoto, olderPhoto } = findAdjacentPhotos(photos, photoId, filter);
  return (
    <>
      {newerPhoto && (
        <IconButton
          icon="arrow-back"
          label="Newer photo"
          onPress={() => onSelect(newerPhoto)}
          style={[styles.button, styles.left]}
        />
      )}
      {olderPhoto && (
        <IconButton
          icon="arrow-forward"
          label="Older photo"
          onPress={() => onSelect(olderPhoto)}
          style={[styles.button, styles.right]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', bottom: spacing.sm },
  left: { left: spacing.sm },
  right: { right: spacing.sm },
});
