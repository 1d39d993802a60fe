import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, OverlineHeading, Row } from '../../../components/ui';
import { radii, spacing } from '../../../constants/layout';
import { getTint } from '../../../constants/palettes';
import { PHASE_STYLES } from '../../../constants/phases';
import { MAX_CYCLE_LENGTH, MIN_CYCLE_LENGTH } from '../../../domain/cycle/cycleLength';
import { describePattern } from '../../../domain/patterns/patternText';
import { MIN_RECURRENCE_COUNT } from '../../../domain/patterns/recurringPattern';
import { usePalette } from '../../../hooks/usePalette';

/** One decorative marker per cycle, filled where `filledFlags` is true. */
function CycleMarkers({ filledFlags, icon, color }) {
  const markerColor = usePalette()[color];
  return (
    <Row gap="xs" aria-hidden>
      {filledFlags.map((isFilled, index) => (
        <View
          key={index}
          style={[
            styles.marker,
            { borderColor: markerColor },
            isFilled ? { backgroundColor: markerColor } : styles.emptyMarker,
          ]}
        >
          {isFilled && <Icon name={icon} size={14} color="card" />}
        </View>
      ))}
    </Row>
  );
}

function Finding({ summary }) {
  const { pattern, comparedStartDates } = summary;
  const { icon, color } = PHASE_STYLES[pattern.phase];
  const filledFlags = comparedStartDates.map((date) => pattern.matchingStartDates.includes(date));

  return (
    <View style={styles.finding}>
      <AppText variant="section">{describePattern(summary)}</AppText>
      <CycleMarkers filledFlags={filledFlags} icon={icon} color={color} />
    </View>
  );
}

function NoFindings({ cycleCount }) {
  if (cycleCount >= MIN_RECURRENCE_COUNT) {
    return (
      <>
        <AppText variant="section">No clear pattern so far</AppText>
        <AppText>
          In what you’ve logged, no phase stands out cycle after cycle. That’s common, and worth
          knowing too.
        </AppText>
      </>
    );
  }

  const filledFlags = Array.from(
    { length: MIN_RECURRENCE_COUNT },
    (_, index) => index < cycleCount,
  );
  return (
    <>
      <AppText variant="section">Too early to say</AppText>
      <CycleMarkers filledFlags={filledFlags} icon="checkmark" color="primary" />
      <AppText>
        {`You have ${cycleCount} of the ${MIN_RECURRENCE_COUNT} cycles needed. A cycle counts once it has ended, if it lasted ${MIN_CYCLE_LENGTH} to ${MAX_CYCLE_LENGTH} days and has records in at least three phases.`}
      </AppText>
    </>
  );
}

/** States each pattern among the metric `summaries`, or why there is none. */
export function FindingsCard({ summaries }) {
  const palette = usePalette();
  const findings = summaries.filter(({ pattern }) => pattern);
  const cycleCount = Math.max(...summaries.map((summary) => summary.comparedStartDates.length));

  return (
    <Card isHero style={[styles.card, { backgroundColor: getTint(palette.primary) }]}>
      <OverlineHeading color="primary">What repeats for you</OverlineHeading>
      {findings.map((summary) => (
        <Finding key={summary.metric} summary={summary} />
      ))}
      {findings.length === 0 && <NoFindings cycleCount={cycleCount} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl },
  finding: { gap: spacing.md, paddingBottom: spacing.xs },
  marker: {
    flex: 1,
    maxWidth: 32,
    height: 32,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyMarker: { borderStyle: 'dashed' },
});
