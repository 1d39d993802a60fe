import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { addDays } from '../../../domain/dates';
import { useCycleOverview } from '../../../hooks/useCycleOverview';
import { usePeriodLogging } from '../../../hooks/usePeriodLogging';

/**
 * End period until its typical end, after which `OpenPeriodPrompt` asks, or Start period from the
 * first day of the likely window.
 */
export function DuePeriodButtons() {
  const { status, prediction, openPeriod, today } = useCycleOverview();
  const { startPeriod, endPeriod, chooseStartDate } = usePeriodLogging();

  // On day 1, End would appear under the second tap of a double tap on Start.
  if (openPeriod && status.phase === 'menstrual' && status.cycleDay > 1) {
    return <Button label="End period today" variant="secondary" onPress={() => endPeriod(today)} />;
  }
  if (today < prediction.earliestDate) {
    return null;
  }
  return (
    <>
      <Button label="Start period today" icon="water" onPress={() => startPeriod(today)} />
      <Button
        label="It started earlier"
        variant="text"
        isCompact
        onPress={() => chooseStartDate(addDays(today, -1))}
        style={styles.textButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  textButton: { marginVertical: -spacing.sm },
});
