import { StyleSheet, View } from 'react-native';
import { Circle, Line, Polygon, Polyline, Svg } from 'react-native-svg';
import { spacing } from '../../constants/layout';
import { GRAPHIC_MAX_FONT_SCALE } from '../../constants/typography';
import { formatFullDate } from '../../domain/dateFormats';
import { formatNumber } from '../../domain/numbers';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { usePalette } from '../../hooks/usePalette';
import { AppText, Row, Touchable } from '../ui';

const HEIGHT = 150;
const INSET = 10;
const GRID_Y_POSITIONS = [INSET, HEIGHT / 2, HEIGHT - INSET];

// On a narrower axis, one rep more or less would look like a large swing.
const MIN_AXIS_SPAN_RATIO = 0.1;

/** Returns three evenly spaced integers that enclose `values`, highest first. */
function calculateTicks(values) {
  const maxValue = Math.max(...values);
  const minTick = Math.floor(Math.min(...values, maxValue * (1 - MIN_AXIS_SPAN_RATIO)));
  const step = Math.floor((maxValue - minTick) / 2) + 1;
  return [minTick + 2 * step, minTick + step, minTick];
}

/** Returns the position of each date from 0 to 1, in proportion to time. */
function calculateDateFractions(points) {
  const times = points.map(({ date }) => Date.parse(date));
  const span = times.at(-1) - times[0];
  return times.map((time, index) =>
    span === 0 ? (index + 0.5) / times.length : (time - times[0]) / span,
  );
}

/** Returns the share of the width that is nearer to the point at `index` than to any other. */
function calculateTargetShare(fractions, index) {
  const start = index === 0 ? 0 : (fractions[index - 1] + fractions[index]) / 2;
  const end = index === fractions.length - 1 ? 1 : (fractions[index] + fractions[index + 1]) / 2;
  return end - start;
}

function TickLabel({ children }) {
  return (
    <AppText variant="small" color="muted" maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}>
      {children}
    </AppText>
  );
}

function Plot({ markers, selectedIndex, width }) {
  const palette = usePalette();
  const selectedMarker = markers[selectedIndex];
  const linePoints = markers.map(({ x, y }) => `${x},${y}`).join(' ');
  const baselineY = HEIGHT - INSET;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={HEIGHT}>
        {GRID_Y_POSITIONS.map((y) => (
          <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={palette.border} />
        ))}
        <Polygon
          points={`${markers[0].x},${baselineY} ${linePoints} ${markers.at(-1).x},${baselineY}`}
          fill={palette.primary}
          opacity={0.08}
        />
        <Polyline
          points={linePoints}
          fill="none"
          stroke={palette.primary}
          strokeOpacity={0.5}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle
          cx={selectedMarker.x}
          cy={selectedMarker.y}
          r={INSET}
          fill={palette[selectedMarker.color]}
          opacity={0.3}
        />
        {markers.map(({ x, y, color }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={5}
            fill={palette[color]}
            stroke={palette.card}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
    </View>
  );
}

/**
 * A line through one or more `points` of `{ date, value, color, description }`, oldest first.
 * `color` is a palette key and `description` the spoken text. A tap calls `onSelect(index)`.
 */
export function TrendChart({ points, selectedIndex, onSelect }) {
  const [width, handleLayout] = useMeasuredWidth();
  const ticks = calculateTicks(points.map(({ value }) => value));
  const fractions = calculateDateFractions(points);
  const markers = points.map(({ value, color }, index) => ({
    color,
    x: INSET + fractions[index] * (width - 2 * INSET),
    y: INSET + ((ticks[0] - value) / (ticks[0] - ticks.at(-1))) * (HEIGHT - 2 * INSET),
  }));
  const axisDates = [...new Set([points[0].date, points.at(-1).date])];

  return (
    <Row style={styles.chart}>
      <View aria-hidden style={styles.ticks}>
        {ticks.map((tick) => (
          <TickLabel key={tick}>{formatNumber(tick)}</TickLabel>
        ))}
      </View>
      <View style={styles.body}>
        <View onLayout={handleLayout} style={styles.plot}>
          {width > 0 && <Plot markers={markers} selectedIndex={selectedIndex} width={width} />}
          {points.map(({ description }, index) => (
            <Touchable
              key={index}
              aria-label={description}
              onPress={() => onSelect(index)}
              style={{ flexGrow: calculateTargetShare(fractions, index) }}
            />
          ))}
        </View>
        <Row aria-hidden isSpread style={axisDates.length === 1 && styles.centered}>
          {axisDates.map((date) => (
            <TickLabel key={date}>{formatFullDate(date)}</TickLabel>
          ))}
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  ticks: {
    height: HEIGHT,
    paddingVertical: 2,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  body: { flex: 1, gap: spacing.xs },
  plot: { height: HEIGHT, flexDirection: 'row' },
  centered: { justifyContent: 'center' },
});
