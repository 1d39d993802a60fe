import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { usePalette } from '../../hooks/usePalette';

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
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: palette.page }]}>
      <Svg width="100%" height="100%">
        <Glow corner="0%" color={palette.primary} />
        <Glow corner="100%" color={palette.menstrual} />
      </Svg>
    </View>
  );
}
