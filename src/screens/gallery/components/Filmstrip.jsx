import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../../components/ui';
import { radii, spacing } from '../../../constants/layout';
import { GRAPHIC_MAX_FONT_SCALE } from '../../../constants/typography';
import { formatFullDate } from '../../../domain/dateFormats';
import { usePalette } from '../../../hooks/usePalette';
import { describePhoto } from '../photoText';
import { PHOTO_ASPECT_RATIO, PhotoImage } from './PhotoImage';

export function Filmstrip({ photos, selectedId, onSelect }) {
  const palette = usePalette();
  const [initialIndex] = useState(() => photos.findIndex(({ id }) => id === selectedId));

  function renderThumbnail({ item: photo }) {
    const isSelected = photo.id === selectedId;
    return (
      <Touchable
        aria-label={describePhoto(photo)}
        aria-selected={isSelected}
        onPress={() => onSelect(photo)}
        style={styles.thumbnail}
      >
        <View style={[styles.image, { borderColor: isSelected ? palette.onMedia : palette.media }]}>
          <PhotoImage localPath={photo.localPath} isCropped style={!isSelected && styles.dimmed} />
        </View>
        <AppText
          variant="small"
          color="onMedia"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
        >
          {formatFullDate(photo.takenAt)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.strip}>
      <FlashList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialScrollIndex={Math.max(0, initialIndex - 1)}
        keyExtractor={({ id }) => id}
        renderItem={renderThumbnail}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: 126 },
  content: { paddingHorizontal: spacing.md },
  thumbnail: { width: 88, gap: spacing.xs },
  image: {
    width: 76,
    alignSelf: 'center',
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderRadius: radii.field,
    borderWidth: 2,
    overflow: 'hidden',
  },
  dimmed: { opacity: 0.7 },
});
