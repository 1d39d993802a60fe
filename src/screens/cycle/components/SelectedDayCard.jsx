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
  const { cycles, profile, today, openPeriod } = useCycleOverview();
  const { startPeriod, endPeriod, errorMessage } = usePeriodLogging();
  const status = date <= today ? getCycleStatus({ cycles, profile, date }) : null;
  const marking = createMarkingLookup({ cycles, profile, today })(date);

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
          onPress={() => startPeriod(date)}
          style={styles.button}
        />
        <Button
          label="End period"
          variant={openPeriod ? 'primary' : 'secondary'}
          isDisabled={!openPeriod}
          onPress={() => endPeriod(date)}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
