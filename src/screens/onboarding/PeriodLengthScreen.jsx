import { useState } from 'react';
import { Banner } from '../../components/ui';
import { useAppStore } from '../../context/StoreContext';
import { getInitialEndDate } from '../../domain/cycle/period';
import { formatDateRange, formatShortDate } from '../../domain/dateFormats';
import { PERIOD_LENGTH_RANGE } from '../../domain/profile';
import { useToday } from '../../hooks/useToday';
import { LengthCard } from './components/LengthCard';
import { QuestionScreen } from './components/QuestionScreen';
import { useOnboardingCompletion } from './hooks/useOnboardingCompletion';

function describeFirstPeriod({ startDate, avgPeriodLength, today }) {
  const endDate = getInitialEndDate({ cycles: [], profile: { avgPeriodLength }, startDate, today });
  return endDate
    ? `We’ll log your last period as ${formatDateRange(startDate, endDate).replace(/(\d) /g, '$1\u00a0')}. You can change that on the Cycle tab.`
    : `We’ll log your period from ${formatShortDate(startDate)} as ongoing until you end it.`;
}

export function PeriodLengthScreen({ navigation, route }) {
  const { lastStartDate, avgCycleLength } = route.params;
  const profile = useAppStore((state) => state.profile);
  const today = useToday();
  const { finishOnboarding } = useOnboardingCompletion();
  const [avgPeriodLength, setAvgPeriodLength] = useState(profile.avgPeriodLength);

  return (
    <QuestionScreen
      step={3}
      question="How long does your period last?"
      hint="Count the days you usually bleed. Not sure? Keep 5."
      onContinue={() => finishOnboarding({ lastStartDate, avgCycleLength, avgPeriodLength })}
    >
      <LengthCard
        label="period length"
        {...PERIOD_LENGTH_RANGE}
        value={avgPeriodLength}
        cycleLength={avgCycleLength}
        periodLength={avgPeriodLength}
        onChange={setAvgPeriodLength}
      />
      {lastStartDate && (
        <Banner
          message={describeFirstPeriod({ startDate: lastStartDate, avgPeriodLength, today })}
        />
      )}
    </QuestionScreen>
  );
}
