import { StyleSheet, View } from 'react-native';
import { ChartCard } from '../../../components/charts/ChartCard';
import { AppText, Icon, Row } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { applyOpacity } from '../../../constants/palettes';
import { getSpokenPhaseName, PHASE_STYLES } from '../../../constants/phases';
import { GRAPHIC_MAX_FONT_SCALE } from '../../../constants/typography';
import { PHASES } from '../../../domain/cycle/phase';
import { formatShortDate } from '../../../domain/dateFormats';
import { MAX_MOOD } from '../../../domain/journal/entry';
import { describeMean, formatMean } from '../../../domain/patterns/patternText';
import { useGraphicFontScale } from '../../../hooks/useGraphicFontScale';
import { usePalette } from '../../../hooks/usePalette';
import { SHORT_PHASE_LABELS } from '../phaseLabels';
import { EstimateFootnote } from './EstimateFootnote';

// Above this opacity, the text of a cell loses contrast in the dark scheme.
const MAX_CELL_OPACITY = 0.45;
const ROW_LABEL_WIDTH = 40;

function GridText(props) {
  return (
    <AppText
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={GRAPHIC_MAX_FONT_SCALE}
      {...props}
    />
  );
}

function RowLabel(props) {
  const width = ROW_LABEL_WIDTH * useGraphicFontScale();
  return <GridText variant="small" color="muted" style={{ width }} {...props} />;
}

function MoodCell({ phase, mean, count, isOutlined }) {
  const palette = usePalette();
  const phaseColor = palette[PHASE_STYLES[phase].color];
  const backgroundColor =
    count > 0 ? applyOpacity(phaseColor, MAX_CELL_OPACITY * (mean / MAX_MOOD) ** 2) : palette.inset;

  return (
    <View
      accessible
      aria-label={`${getSpokenPhaseName(phase)}, ${describeMean('mood', { mean, count })}`}
      style={[
        styles.column,
        styles.cell,
        { backgroundColor },
        isOutlined && { borderColor: phaseColor },
      ]}
    >
      <GridText variant="label">{formatMean('mood', mean)}</GridText>
      {count > 0 && <GridText variant="small">{`(${count})`}</GridText>}
    </View>
  );
}

function CycleGridRow({ cycle, pattern }) {
  const isMatch = pattern?.matchingStartDates.includes(cycle.startDate);
  return (
    <Row gap="xs">
      <RowLabel>{formatShortDate(cycle.startDate)}</RowLabel>
      {cycle.phases
        .filter(({ phase }) => PHASES.includes(phase))
        .map((cell) => (
          <MoodCell
            key={cell.phase}
            {...cell}
            isOutlined={isMatch && cell.phase === pattern.phase}
          />
        ))}
    </Row>
  );
}

/** The mean mood of each phase in each cycle with entries: the evidence for a pattern or none. */
export function MoodGridCard({ summary }) {
  const { pattern } = summary;
  const cycles = summary.cycles.filter(({ samples }) => samples.length > 0).reverse();
  const outlineNote = pattern ? ' An outline marks each cycle that fits your pattern.' : '';

  return (
    <ChartCard
      label="Mood, cycle by cycle"
      caption={`Averages, with the number of entries in brackets.${outlineNote}`}
    >
      <View style={styles.grid}>
        <Row gap="xs" aria-hidden>
          <RowLabel>From</RowLabel>
          {PHASES.map((phase) => (
            <View key={phase} style={styles.column}>
              <Icon name={PHASE_STYLES[phase].icon} size={18} color={PHASE_STYLES[phase].color} />
              <GridText variant="small" color="muted">
                {SHORT_PHASE_LABELS[phase]}
              </GridText>
            </View>
          ))}
        </Row>
        {cycles.map((cycle) => (
          <CycleGridRow key={cycle.startDate} cycle={cycle} pattern={pattern} />
        ))}
        <EstimateFootnote />
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  column: { flex: 1, alignItems: 'center' },
  cell: {
    minHeight: 38,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 2,
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
