import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { usePalette } from '../../hooks/usePalette';

// A phone draws an Svg into a bitmap on the main thread, about 10 MB at the size of the screen.
// The gradients are therefore drawn at a tenth of each dimension and scaled up.
const DRAWING_SCALE = 10;
// Slightly more than a tenth, so that rounding to pixels leaves no gap.
const DRAWING_SIZE = '10.2%';

function Glow({ corner, color }) {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id} cx={corner} cy={corner} fx={corner} fy={corner} r="65%">
          <Stop offset="0" stopColor={color} stopOpacity={0.14} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </>
  );
}

export function ScreenBackground() {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.background, { backgroundColor: palette.page }]}
    >
      <View style={styles.drawing}>
        <Svg width="100%" height="100%">
          <Glow corner="0%" color={palette.primary} />
          <Glow corner="100%" color={palette.menstrual} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { overflow: 'hidden' },
  drawing: {
    width: DRAWING_SIZE,
    height: DRAWING_SIZE,
    transformOrigin: 'left top',
    transform: [{ scale: DRAWING_SCALE }],
  },
});
