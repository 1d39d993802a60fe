import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { usePalette } from '../../hooks/usePalette';
import { buildArcPath } from './arcGeometry';
import { Icon } from './Icon';

const SIZE = 128;
const RING = { center: SIZE / 2, radius: 56 };
const ARCS = [
  { color: 'menstrual', startTurn: 0.04, endTurn: 0.16 },
  { color: 'follicular', startTurn: 0.27, endTurn: 0.42 },
  { color: 'ovulatory', startTurn: 0.53, endTurn: 0.6 },
  { color: 'luteal', startTurn: 0.7, endTurn: 0.92 },
];

/** An icon inside a ring of the four phase colors, for empty, denied and error states. */
export function Illustration({ icon, color = 'primary' }) {
  const palette = usePalette();
  const center = { cx: RING.center, cy: RING.center };

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={SIZE} height={SIZE} fill="none" strokeLinecap="round" style={styles.drawing}>
        <Circle {...center} r={42} fill={palette[color]} opacity={0.13} />
        <Circle
          {...center}
          r={RING.radius}
          stroke={palette.muted}
          strokeWidth={2}
          strokeDasharray="0.1 9"
          opacity={0.4}
        />
        {ARCS.map((arc) => (
          <Path
            key={arc.color}
            d={buildArcPath(RING, arc.startTurn, arc.endTurn)}
            stroke={palette[arc.color]}
            strokeWidth={6}
          />
        ))}
      </Svg>
      <Icon name={icon} size={38} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  drawing: { position: 'absolute' },
});
