import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { usePalette } from '../hooks/usePalette';
import { buildArcPath } from './ui/arcGeometry';

const RING = { center: 50, radius: 43 };
const GAP_TURNS = 1 / 30;
const QUARTERS = [
  { color: 'menstrual', opacity: 1 },
  { color: 'primary', opacity: 0.3 },
  { color: 'primary', opacity: 0.6 },
  { color: 'primary', opacity: 1 },
];
const MOON_PATH = 'M52 28A22 22 0 1 0 72 54A17.5 17.5 0 0 1 52 28Z';

export function Logo({ size }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.logo}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {QUARTERS.map(({ color, opacity }, index) => (
          <Path
            key={index}
            d={buildArcPath(RING, index / 4 + GAP_TURNS, (index + 1) / 4 - GAP_TURNS)}
            stroke={palette[color]}
            strokeWidth={11.5}
            strokeLinecap="round"
            opacity={opacity}
            fill="none"
          />
        ))}
        <Path d={MOON_PATH} fill={palette.primary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignSelf: 'center' },
});
