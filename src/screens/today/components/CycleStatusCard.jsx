import { StyleSheet, View } from 'react-native';
import { CycleDial } from '../../../components/cycle/CycleDial';
import { PredictionDisclaimer } from '../../../components/cycle/PredictionDisclaimer';
import { describeLateWindow, describeLikelyWindow } from '../../../components/cycle/predictionText';
import { PhaseChip } from '../../../components/PhaseChip';
import { AppText, Card } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { getSpokenPhaseName } from '../../../constants/phases';
import { formatShortDate } from '../../../domain/dateFormats';
import { countDaysBetween } from '../../../domain/dates';
import { useCycleOverview } from '../../../hooks/useCycleOverview';
import { DuePeriodButtons } from './DuePeriodButtons';

// About three months without a period.
const CLINICIAN_NOTE_CYCLE_DAY = 90;

function describePrediction(prediction, today) {
  if (prediction.isLate) {
    return {
      headline:
        today <= prediction.latestDate ? 'Period expected any day' : 'No new period logged yet',
      detail: describeLateWindow(prediction, today),
    };
  }
  const dayCount = countDaysBetween(today, prediction.startDate);
  return {
    headline: dayCount === 1 ? 'Next period tomorrow' : `Next period in ${dayCount} days`,
    detail: `Around ${formatShortDate(prediction.startDate)}, ${describeLikelyWindow(prediction)}`,
  };
}

export function CycleStatusCard() {
  const { status, prediction, today } = useCycleOverview();
  const { cycleDay, phase, phaseRanges } = status;
  const { headline, detail } = describePrediction(prediction, today);

  return (
    <Card isHero>
      <CycleDial phaseRanges={phaseRanges} cycleDay={cycleDay}>
        <View
          accessible
          role="summary"
          aria-label={`Day ${cycleDay}, ${getSpokenPhaseName(phase)}`}
          style={styles.centered}
        >
          <AppText variant="display" allowFontScaling={false}>
            Day {cycleDay}
          </AppText>
          <PhaseChip phase={phase} isLarge />
        </View>
      </CycleDial>
      <View style={styles.centered}>
        <AppText variant="section" align="center">
          {headline}
        </AppText>
        <AppText color="muted" align="center">
          {detail}
        </AppText>
        <PredictionDisclaimer align="center" />
      </View>
      <DuePeriodButtons />
      {cycleDay > CLINICIAN_NOTE_CYCLE_DAY && (
        <AppText variant="caption" color="muted" align="center">
          Been away? Log your latest period to catch up. Three months without one is worth talking
          over with a clinician.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', gap: spacing.xs },
});
