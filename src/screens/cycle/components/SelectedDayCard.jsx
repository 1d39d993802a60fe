import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PhaseChip } from '../../../components/PhaseChip';
import { AppText, Banner, Button, Card, Row, Tag } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { createMarkingLookup } from '../../../domain/cycle/calendar';
import { getCycleStatus } from '../../../domain/cycle/phase';
import { formatRelativeDate } from '../../../domain/dateFormats';
import { useCycleOverview } from '../../../hooks/useCycleOverview';
import { usePeriodLogging } from '../../../hooks/usePeriodLogging';
import { MARKING_STYLES } from '../markings';

export function SelectedDayCard({ date }) {
  const navigation = useNavigation();
  const { cycles, profile, today, openPeriod } = useCycleOverview();
  const { startPeriod, endPeriod } = usePeriodLogging();
  const [errorMessage, setErrorMessage] = useState(null);
  const status = date <= today ? getCycleStatus({ cycles, profile, date }) : null;
  const marking = createMarkingLookup({ cycles, profile, today })(date);

  function submitDate(logDate) {
    setErrorMessage(null);
    logDate(date, (_field, { message }) => setErrorMessage(message));
  }

  function openEditor() {
    const cycle = cycles.findLast(({ startDate }) => startDate <= date);
    navigation.navigate('CycleEditor', { cycleId: cycle.id });
  }

  return (
    <Card>
      <Row isSpread>
        <AppText variant="row">
          {formatRelativeDate(date, today)}
          {status && `, day ${status.cycleDay}`}
        </AppText>
        {marking === 'predicted' ? (
          <Tag {...MARKING_STYLES.predicted} />
        ) : (
          <PhaseChip phase={marking} />
        )}
      </Row>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Row isWrapping>
        <Button
          label="Start period"
          icon="water"
          variant={openPeriod ? 'secondary' : 'primary'}
          onPress={() => submitDate(startPeriod)}
          style={styles.button}
        />
        <Button
          label="End period"
          variant={openPeriod ? 'primary' : 'secondary'}
          isDisabled={!openPeriod}
          onPress={() => submitDate(endPeriod)}
          style={styles.button}
        />
      </Row>
      {marking === 'menstrual' && (
        <Button
          label="Edit this period"
          variant="text"
          isCompact
          onPress={openEditor}
          style={styles.textButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  textButton: { marginVertical: -spacing.sm },
});
