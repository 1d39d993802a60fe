import { StyleSheet, View } from 'react-native';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { spacing } from '../../../constants/layout';
import { getSpokenPhaseName, PHASE_STYLES } from '../../../constants/phases';
import { MAX_MOOD } from '../../../domain/journal/entry';
import { describeMean, formatMean, formatSampleCount } from '../../../domain/patterns/patternText';
import { useGraphicFontScale } from '../../../hooks/useGraphicFontScale';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import { FULL_PHASE_LABELS, SHORT_PHASE_LABELS } from '../phaseLabels';
import { EstimateFootnote } from './EstimateFootnote';

const CHART_HEIGHT = 88;
const EMPTY_CHART_HEIGHT = 8;
const LABEL_CHARACTER_WIDTH = 6.2;

/** Returns the approximate chart width at which no unabbreviated labels overlap. */
function estimateFullWidth({ metric, phases }) {
  const labelLengths = phases.map(({ count }) => formatSampleCount(metric, count).length);
  const maxLength = Math.max(FULL_PHASE_LABELS.ovulatory.length, ...labelLengths);
  return phases.length * maxLength * LABEL_CHARACTER_WIDTH;
}

function getAxisLabels(metric, { phase, count }, isNarrow) {
  const countLabel = isNarrow ? `(${count})` : formatSampleCount(metric, count);
  return {
    label: (isNarrow ? SHORT_PHASE_LABELS : FULL_PHASE_LABELS)[phase],
    sublabel: count > 0 ? countLabel : 'No data',
  };
}

/** One column per phase for the `summary` of a metric. */
export function PhaseChart({ summary }) {
  const { metric, phases, count } = summary;
  const [width, handleLayout] = useMeasuredWidth();
  const fontScale = useGraphicFontScale();
  const isNarrow = width > 0 && width < estimateFullWidth(summary) * fontScale;
  const bars = phases.map((phaseSummary) => ({
    value: phaseSummary.mean,
    color: PHASE_STYLES[phaseSummary.phase].color,
    valueLabel: formatMean(metric, phaseSummary.mean),
    description: `${getSpokenPhaseName(phaseSummary.phase)}: ${describeMean(metric, phaseSummary)}`,
    ...getAxisLabels(metric, phaseSummary, isNarrow),
  }));

  return (
    <View onLayout={handleLayout} style={styles.chart}>
      <ColumnChart
        bars={bars}
        height={count > 0 ? CHART_HEIGHT : EMPTY_CHART_HEIGHT}
        maxValue={metric === 'mood' ? MAX_MOOD : undefined}
      />
      <EstimateFootnote prefix={isNarrow && 'Counts in brackets · '} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs, marginBottom: -spacing.sm },
});
