import { StyleSheet, View } from 'react-native';
import { ChartCard } from '../../../components/charts/ChartCard';
import { PhaseChip } from '../../../components/PhaseChip';
import { AppText, LinearProgress, Row } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { PHASE_STYLES } from '../../../constants/phases';
import { formatSampleCount } from '../../../domain/patterns/patternText';

function describeEntries(entryCount, tags) {
  if (entryCount === 0) {
    return 'No entries';
  }
  const countText = formatSampleCount('mood', entryCount);
  return tags.length > 0 ? countText : `No tags in ${countText}`;
}

function PhaseTags({ phase, entryCount, tags }) {
  return (
    <View style={styles.phase}>
      <Row isSpread>
        <PhaseChip phase={phase} />
        <AppText variant="caption" color="muted">
          {describeEntries(entryCount, tags)}
        </AppText>
      </Row>
      {tags.map(({ value, count }) => (
        <Row key={value} accessible>
          <AppText style={styles.column}>{value}</AppText>
          <View style={styles.column}>
            <LinearProgress fraction={count / entryCount} color={PHASE_STYLES[phase].color} />
          </View>
          <AppText variant="caption" color="muted" align="right" isTabular style={styles.count}>
            {`${count} of ${entryCount}`}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

/** Shows `phases` of `summarizeTagsByPhase`. */
export function TagsByPhaseCard({ phases }) {
  return (
    <ChartCard label="Most frequent tags">
      {phases.map((phaseSummary) => (
        <PhaseTags key={phaseSummary.phase} {...phaseSummary} />
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  phase: { gap: spacing.sm, paddingTop: spacing.xs },
  column: { flex: 1 },
  count: { minWidth: 60 },
});
