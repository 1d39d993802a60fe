import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../context/ServicesContext';

export const PHOTO_ASPECT_RATIO = 3 / 4;

/** Fills its parent with the stored file `localPath`, or with `draftUri`. */
export function PhotoImage({
  localPath,
  draftUri,
  label,
  isCropped = false,
  isZoomable = false,
  style,
}) {
  const { photoFiles } = useServices();
  return (
    <Image
      source={{ uri: draftUri ?? photoFiles.getUri(localPath) }}
      recyclingKey={localPath}
      contentFit={isCropped ? 'cover' : 'contain'}
      // The disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      // Otherwise iOS decodes and caches all 2,048 px, about 12 MB, for each thumbnail.
      enforceEarlyResizing={isCropped}
      allowDownscaling={!isZoomable}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}
