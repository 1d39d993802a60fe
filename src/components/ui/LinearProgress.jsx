import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { radii } from '../../constants/layout';
import { useAnimatedProgress } from '../../hooks/useAnimatedProgress';
import { usePalette } from '../../hooks/usePalette';

/** A decorative bar filled to `fraction`; the text beside it states the value. */
export function LinearProgress({ fraction, color = 'primary', trackColor = 'inset' }) {
  const palette = usePalette();
  const progress = useAnimatedProgress(fraction);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: palette[trackColor] }]}>
      <Animated.View style={[styles.bar, { backgroundColor: palette[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill },
});
