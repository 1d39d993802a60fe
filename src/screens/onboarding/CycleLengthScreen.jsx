import { useState } from 'react';
import { Banner } from '../../components/ui';
import { useAppStore } from '../../context/StoreContext';
import { CYCLE_LENGTH_RANGE } from '../../domain/profile';
import { LengthCard } from './components/LengthCard';
import { QuestionScreen } from './components/QuestionScreen';

export function CycleLengthScreen({ navigation, route }) {
  const profile = useAppStore((state) => state.profile);
  const [avgCycleLength, setAvgCycleLength] = useState(profile.avgCycleLength);

  return (
    <QuestionScreen
      step={2}
      question="How long is your cycle, usually?"
      hint="Count from the first day of one period to the first day of the next. Not sure? Keep 28."
      onContinue={() => navigation.navigate('PeriodLength', { ...route.params, avgCycleLength })}
    >
      <LengthCard
        label="cycle length"
        {...CYCLE_LENGTH_RANGE}
        value={avgCycleLength}
        cycleLength={avgCycleLength}
        periodLength={profile.avgPeriodLength}
        onChange={setAvgCycleLength}
      />
      <Banner message="Phases don’t apply in pregnancy, or on contraception that stops ovulation." />
    </QuestionScreen>
  );
}
