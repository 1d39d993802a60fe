import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { spacing } from '../../constants/layout';
import { applyOpacity } from '../../constants/palettes';
import { GRAPHIC_MAX_FONT_SCALE } from '../../constants/typography';
import { useAnimatedProgress } from '../../hooks/useAnimatedProgress';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { usePalette } from '../../hooks/usePalette';
import { AppText, Touchable } from '../ui';
import { AxisLabels } from './AxisLabels';

const MAX_BAR_WIDTH = 44;
const BAR_WIDTH_RATIO = 0.76;
const FADED_OPACITY = 0.5;
const MIN_BAR_HEIGHT = 4;
const VALUE_LABEL_HEIGHT = 24;

function Bars({ bars, barHeights, width, height }) {
  const palette = usePalette();
  const growth = useAnimatedProgress(1);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: growth.get() }] }));
  const columnWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  // BarChart applies `initialSpacing` to two nested views, so the offset is set outside it.
  const paddingLeft = (columnWidth - barWidth) / 2;

  const data = bars.map(({ value, color = 'primary', isFaded }, index) => ({
    value: barHeights[index],
    frontColor: value ? applyOpacity(palette[color], isFaded ? FADED_OPACITY : 1) : palette.border,
  }));

  return (
    <Animated.View aria-hidden style={[styles.bars, { height, paddingLeft }, growthStyle]}>
      <BarChart
        data={data}
        width={width}
        height={height}
        maxValue={height}
        barWidth={barWidth}
        spacing={columnWidth - barWidth}
        initialSpacing={0}
        endSpacing={0}
        barBorderRadius={Math.min(spacing.sm, barWidth / 3)}
        yAxisLabelWidth={0}
        yAxisExtraHeight={0}
        xAxisThickness={0}
        yAxisThickness={0}
        hideAxesAndRules
        disableScroll
        disablePress
      />
    </Animated.View>
  );
}

/**
 * A bar chart whose columns a screen reader can read. A bar is `{ value, color, isFaded,
 * valueLabel, label, sublabel, description }`; a `value` of null or 0 draws an empty stub, and
 * `description` is the spoken text. With `onSelect(index)`, each column is a button.
 */
export function ColumnChart({ bars, height = 96, maxValue, onSelect }) {
  const [width, handleLayout] = useMeasuredWidth();
  const scaleMax = maxValue ?? Math.max(...bars.map(({ value }) => value ?? 0));
  const barHeights = bars.map(({ value }) =>
    Math.max(MIN_BAR_HEIGHT, value ? (value / scaleMax) * height : 0),
  );
  const labelHeight = bars.some(({ valueLabel }) => valueLabel) ? VALUE_LABEL_HEIGHT : 0;
  const Column = onSelect ? Touchable : View;

  return (
    <View onLayout={handleLayout} style={styles.chart}>
      <View style={[styles.plot, { height: height + labelHeight }]}>
        {width > 0 && <Bars bars={bars} barHeights={barHeights} width={width} height={height} />}
        {bars.map(({ description, valueLabel }, index) => (
          <Column
            key={index}
            accessible
            role={onSelect ? 'button' : 'img'}
            aria-label={description}
            onPress={onSelect && (() => onSelect(index))}
            style={[styles.column, { paddingBottom: barHeights[index] + spacing.xs }]}
          >
            {valueLabel && (
              <AppText
                variant="label"
                numberOfLines={1}
                maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
              >
                {valueLabel}
              </AppText>
            )}
          </Column>
        ))}
      </View>
      <AxisLabels columns={bars} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  plot: { flexDirection: 'row', overflow: 'hidden' },
  bars: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    transformOrigin: 'bottom',
    pointerEvents: 'none',
  },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
