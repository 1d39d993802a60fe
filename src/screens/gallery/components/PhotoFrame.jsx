import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii } from '../../../constants/layout';
import { usePalette } from '../../../hooks/usePalette';
import { PHOTO_ASPECT_RATIO, PhotoImage } from './PhotoImage';

/** An uncropped `PhotoImage` that takes `heightFraction` of the window, under `children`. */
export function PhotoFrame({ heightFraction, children, ...imageProps }) {
  const palette = usePalette();
  const width = useWindowDimensions().height * heightFraction * PHOTO_ASPECT_RATIO;
  return (
    <View style={[styles.frame, { width, backgroundColor: palette.inset }]}>
      <PhotoImage {...imageProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    maxWidth: '100%',
    aspectRatio: PHOTO_ASPECT_RATIO,
    alignSelf: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
