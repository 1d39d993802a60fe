import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { canBeOngoing, isPastTypicalEnd, proposeEndDate } from '../../domain/cycle/period';
import { formatShortDate } from '../../domain/dateFormats';
import { useCycleOverview } from '../../hooks/useCycleOverview';
import { usePeriodLogging } from '../../hooks/usePeriodLogging';
import { Button, CaptionedHeading, Card, IconTile, Row } from '../ui';

function describePrompt({ startDate, profile, today }) {
  if (canBeOngoing(startDate, today)) {
    return {
      title: 'Has your period ended?',
      message: `Until you log its end, your phases assume the usual ${profile.avgPeriodLength} days.`,
      endDate: today,
    };
  }
  return {
    title: 'When did your period end?',
    message: `It started on ${formatShortDate(startDate)}.`,
    endDate: proposeEndDate({ startDate, profile }),
  };
}

/** Asks for the end of a period that is open past its typical length. */
export function OpenPeriodPrompt() {
  const { openPeriod, profile, today } = useCycleOverview();
  const { endPeriod, chooseEndDate } = usePeriodLogging();
  const startDate = openPeriod?.startDate;

  if (!startDate || !isPastTypicalEnd({ startDate, profile, today })) {
    return null;
  }
  const { title, message, endDate } = describePrompt({ startDate, profile, today });

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="water" color="menstrual" />
        <CaptionedHeading title={title} caption={message} style={styles.text} />
      </Row>
      <Row isWrapping>
        <Button
          label={`Ended ${endDate === today ? 'today' : formatShortDate(endDate)}`}
          onPress={() => endPeriod(endDate)}
          style={styles.button}
        />
        <Button
          label="Another day"
          variant="secondary"
          onPress={chooseEndDate}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
