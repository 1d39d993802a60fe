import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Icon } from '../../../components/ui';
import { radii, spacing } from '../../../constants/layout';
import { usePalette } from '../../../hooks/usePalette';

const DELETE_DISTANCE = 96;

/** Calls `onDelete` after a swipe to the left. Offer a button too, for screen readers. */
export function SwipeToDelete({ isDisabled, onDelete, children }) {
  const palette = usePalette();
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!isDisabled)
    .activeOffsetX(-spacing.lg)
    .failOffsetY([-spacing.md, spacing.md])
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isSuccess) =>
      isSuccess && translationX < -DELETE_DISTANCE ? onDelete() : offset.set(withTiming(0)),
    );

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.container}>
        <Animated.View style={animatedStyle}>
          {children}
          <View aria-hidden style={[styles.action, { backgroundColor: palette.danger }]}>
            <Icon name="trash" color="onPrimary" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  action: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    marginLeft: spacing.sm,
    paddingLeft: spacing.xl,
    borderRadius: radii.field,
    justifyContent: 'center',
  },
});
