import { Card, EmptyState, FieldError } from '../../../components/ui';
import { useDialogs } from '../../../context/DialogContext';
import { usePeriodLogging } from '../../../hooks/usePeriodLogging';
import { useToday } from '../../../hooks/useToday';

export function NoCycleCard() {
  const today = useToday();
  const { pickDate } = useDialogs();
  const { startPeriod, errorMessage } = usePeriodLogging();

  async function chooseStartDate() {
    const startDate = await pickDate({
      title: 'First day of your period',
      value: today,
      maximumDate: today,
    });
    if (startDate) {
      await startPeriod(startDate);
    }
  }

  return (
    <Card isHero>
      <EmptyState
        icon="water"
        color="menstrual"
        title="When did your last period start?"
        message="Log its first day to see your phase and when the next one is likely."
        action={{ label: 'Log period start', onPress: chooseStartDate }}
      />
      <FieldError message={errorMessage} />
    </Card>
  );
}
