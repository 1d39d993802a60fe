import { useLayoutEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useAnimatedProgress } from '../../hooks/useAnimatedProgress';
import { useBackButton } from '../../hooks/useBackButton';
import { usePalette } from '../../hooks/usePalette';
import { Portal } from './Portal';

function Scrim({ onPress }) {
  const palette = usePalette();
  // The portal ends at the keyboard, but the scrim continues behind it.
  const { height } = useSafeAreaFrame();
  const opacity = useAnimatedProgress(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { height, backgroundColor: palette.scrim }, animatedStyle]}
    >
      <Pressable accessible={false} onPress={onPress} style={styles.fill} />
    </Animated.View>
  );
}

/** Covers the app while mounted. A tap outside `children`, or Android's back, calls `onClose`. */
export function Overlay({ onClose, style, children }) {
  useBackButton(onClose);

  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <Scrim onPress={onClose} />
      <View collapsable={false} onAccessibilityEscape={onClose} style={[styles.container, style]}>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, pointerEvents: 'box-none' },
});
