import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path, Svg } from 'react-native-svg';
import { radii, spacing } from '../../constants/layout';
import { PHASE_STYLES } from '../../constants/phases';
import { getPhaseOfDay } from '../../domain/cycle/phase';
import { useAnimatedProgress } from '../../hooks/useAnimatedProgress';
import { usePalette } from '../../hooks/usePalette';
import { buildArcPath, getCirclePoint } from '../ui/arcGeometry';

const SIZE = 240;
const MARKER_SIZE = 30;
const ARC_RING = { center: SIZE / 2, radius: (SIZE - MARKER_SIZE) / 2 };
const DOT_RING = { center: SIZE / 2, radius: 87 };
// Leaves room for the round caps and a gap between two phases.
const ARC_INSET_TURNS = 0.016;
const MIN_ARC_TURNS = 0.001;

function buildPhaseArc({ firstDay, lastDay }, cycleLength) {
  const middleTurn = (firstDay - 1 + lastDay) / 2 / cycleLength;
  const spanTurns = (lastDay - firstDay + 1) / cycleLength;
  const halfSpan = Math.max(MIN_ARC_TURNS, spanTurns / 2 - ARC_INSET_TURNS);
  return buildArcPath(ARC_RING, middleTurn - halfSpan, middleTurn + halfSpan);
}

function DayMarker({ turn, phase }) {
  const palette = usePalette();
  const progress = useAnimatedProgress(turn);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * 360}deg` }],
  }));
  const colors = { backgroundColor: palette.card, borderColor: palette[PHASE_STYLES[phase].color] };

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <View style={[styles.marker, colors]} />
    </Animated.View>
  );
}

/**
 * One cycle as a ring of its `phaseRanges`, with `children` at the center. With `cycleDay`, a
 * marker shows that day, at the top once late, and the phases still to come are faded.
 */
export function CycleDial({ phaseRanges, cycleDay, children }) {
  const palette = usePalette();
  const cycleLength = phaseRanges.at(-1).lastDay;
  const elapsedDayCount = cycleDay ?? cycleLength;

  return (
    <View style={styles.dial}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          {phaseRanges.map((range) => (
            <Path
              key={range.phase}
              d={buildPhaseArc(range, cycleLength)}
              stroke={palette[PHASE_STYLES[range.phase].color]}
              strokeWidth={15}
              strokeLinecap="round"
              opacity={range.firstDay <= elapsedDayCount ? 1 : 0.38}
              fill="none"
            />
          ))}
          {Array.from({ length: cycleLength }, (_, index) => {
            const { x, y } = getCirclePoint(DOT_RING, (index + 0.5) / cycleLength);
            const opacity = index < elapsedDayCount ? 0.8 : 0.25;
            return (
              <Circle key={index} cx={x} cy={y} r={1.5} fill={palette.muted} opacity={opacity} />
            );
          })}
        </Svg>
        {cycleDay !== undefined && (
          <DayMarker
            turn={(cycleDay - 0.5) / cycleLength}
            phase={getPhaseOfDay(phaseRanges, cycleDay)}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    borderWidth: 6,
    alignSelf: 'center',
  },
});
