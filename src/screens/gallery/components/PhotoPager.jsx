import { StyleSheet } from 'react-native';
import { IconButton, SwipeArea } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { useAppStore } from '../../../context/StoreContext';
import { findAdjacentPhotos } from '../../../domain/photos/grid';

/** Steps from `photoId` through the photos that match `filter`, by button or by swipe. */
export function PhotoPager({ photoId, filter, onSelect }) {
  const photos = useAppStore((state) => state.photos);
  const { newerPhoto, olderPhoto } = findAdjacentPhotos(photos, photoId, filter);

  function handleSwipe(step) {
    const photo = step > 0 ? olderPhoto : newerPhoto;
    if (photo) {
      onSelect(photo);
    }
  }

  return (
    <SwipeArea onSwipe={handleSwipe} style={StyleSheet.absoluteFill}>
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
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', bottom: spacing.sm },
  left: { left: spacing.sm },
  right: { right: spacing.sm },
});
