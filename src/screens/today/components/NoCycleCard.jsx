import { Card, EmptyState } from '../../../components/ui';
import { usePeriodLogging } from '../../../hooks/usePeriodLogging';
import { useToday } from '../../../hooks/useToday';

export function NoCycleCard() {
  const today = useToday();
  const { chooseStartDate } = usePeriodLogging();

  return (
    <Card isHero>
      <EmptyState
        icon="water"
        color="menstrual"
        title="When did your last period start?"
        message="Log its first day to see your phase and when the next one is likely."
        action={{ label: 'Log period start', onPress: () => chooseStartDate(today) }}
      />
    </Card>
  );
}
