import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SWIPE_DISTANCE = 24;

/** A view that calls `onSwipe(1)` after a swipe to the left, and `onSwipe(-1)` to the right. */
export function SwipeArea({ onSwipe, ...props }) {
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }, isSuccess) => isSuccess && onSwipe(translationX < 0 ? 1 : -1));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}
