import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/ui';
import { formatFullDate } from '../../domain/dateFormats';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { MediaScreen } from './components/MediaScreen';
import { PHOTO_ASPECT_RATIO, PhotoImage } from './components/PhotoImage';
import { describePhoto } from './photoText';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Returns the pinch, drag and double-tap gesture for a photo of `width`, and the style it drives. */
function useZoomGesture(width) {
  const scale = useSharedValue(1);
  // In unscaled points, so that the point at the center of the screen stays there while zooming.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function movePhoto(changeX, changeY) {
    'worklet';
    const maxX = (width / 2) * (1 - 1 / scale.get());
    const maxY = maxX / PHOTO_ASPECT_RATIO;
    offsetX.set(clamp(offsetX.get() + changeX / scale.get(), -maxX, maxX));
    offsetY.set(clamp(offsetY.get() + changeY / scale.get(), -maxY, maxY));
  }

  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    movePhoto(0, 0);
  });
  const dragGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => movePhoto(changeX, changeY));
  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
    ],
  }));

  return { gesture: Gesture.Simultaneous(pinchGesture, dragGesture, doubleTapGesture), zoomStyle };
}

export function PhotoZoomScreen({ route }) {
  const { photo } = route.params;
  const [width, handleLayout] = useMeasuredWidth();
  const { gesture, zoomStyle } = useZoomGesture(width);

  return (
    <MediaScreen title={formatFullDate(photo.takenAt)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <PhotoImage
              localPath={photo.localPath}
              label={describePhoto(photo)}
              isZoomable
              style={styles.image}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <AppText variant="caption" color="onMedia" align="center">
        Pinch or double-tap to zoom.
      </AppText>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  image: { pointerEvents: 'none' },
});
