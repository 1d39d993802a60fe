import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { GRAPHIC_MAX_FONT_SCALE } from '../../../constants/typography';
import { useAppStore } from '../../../context/StoreContext';
import { listAlbums } from '../../../domain/photos/albums';
import { describeAlbum } from '../photoText';
import { MediaChip } from './MediaChip';

export function CameraAlbumPicker({ value, onChange }) {
  const albums = useAppStore((state) => listAlbums(state.photos));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <AppText variant="overline" color="onMedia" maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}>
        Album
      </AppText>
      {albums.map((album) => (
        <MediaChip
          key={album}
          label={album}
          aria-label={describeAlbum(album)}
          isSelected={album === value}
          onPress={() => onChange(album)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    gap: spacing.sm,
  },
});
