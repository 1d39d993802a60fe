import { useState } from 'react';
import { CalendarCard } from '../../components/calendar/CalendarCard';
import { DateCalendar } from '../../components/calendar/DateCalendar';
import { useToday } from '../../hooks/useToday';
import { QuestionScreen } from './components/QuestionScreen';
import { useOnboardingCompletion } from './hooks/useOnboardingCompletion';

export function LastPeriodScreen({ navigation }) {
  const today = useToday();
  const { hasImportedProfile, finishOnboarding } = useOnboardingCompletion();
  const [lastStartDate, setLastStartDate] = useState(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitDate() {
    setIsSubmitted(true);
    if (lastStartDate && hasImportedProfile) {
      finishOnboarding({ lastStartDate });
    } else if (lastStartDate) {
      navigation.navigate('CycleLength', { lastStartDate });
    }
  }

  return (
    <QuestionScreen
      step={1}
      isOnlyStep={hasImportedProfile}
      question="When did your last period start?"
      hint="Tap the first day of bleeding. Your best guess is fine, and you can change it later."
      error={isSubmitted && !lastStartDate ? 'Choose a day to continue.' : null}
      onContinue={submitDate}
    >
      <CalendarCard>
        <DateCalendar value={lastStartDate} maximumDate={today} onChange={setLastStartDate} />
      </CalendarCard>
    </QuestionScreen>
  );
}
