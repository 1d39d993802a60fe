import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { canBeOngoing, proposeEndDate } from '../../domain/cycle/period';
import { formatShortDate } from '../../domain/dateFormats';
import { useCycleOverview } from '../../hooks/useCycleOverview';
import { usePeriodLogging } from '../../hooks/usePeriodLogging';
import { AppText, Button, Card, FieldError, IconTile, Row } from '../ui';

/** Asks for the end of a period that has been open for more than ten days. */
export function OpenPeriodPrompt() {
  const { openPeriod, profile, today } = useCycleOverview();
  const { endPeriod, chooseEndDate, errorMessage } = usePeriodLogging();

  if (!openPeriod || canBeOngoing(openPeriod.startDate, today)) {
    return null;
  }
  const { startDate } = openPeriod;
  const proposedEndDate = proposeEndDate({ startDate, profile });

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="water" color="menstrual" />
        <View style={styles.text}>
          <AppText variant="row" role="heading">
            When did your period end?
          </AppText>
          <AppText variant="caption" color="muted">
            It started on {formatShortDate(startDate)} and has no end yet.
          </AppText>
        </View>
      </Row>
      <Row isWrapping>
        <Button
          label={`Ended ${formatShortDate(proposedEndDate)}`}
          onPress={() => endPeriod(proposedEndDate)}
          style={styles.button}
        />
        <Button
          label="Another day"
          variant="secondary"
          onPress={chooseEndDate}
          style={styles.button}
        />
      </Row>
      <FieldError message={errorMessage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
