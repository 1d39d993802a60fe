import { useNavigation } from '@react-navigation/native';
import { useActions, useAppStore } from '../../../context/StoreContext';
import { useActionRunner } from '../../../hooks/useActionRunner';

/**
 * `finishOnboarding(answers)` takes a missing length from the profile. `hasImportedProfile` means
 * that an import has answered both length questions: only then has the profile an id already.
 */
export function useOnboardingCompletion() {
  const navigation = useNavigation();
  const { id, avgCycleLength, avgPeriodLength } = useAppStore((state) => state.profile);
  const { completeOnboarding } = useActions();
  const runAction = useActionRunner();

  function finishOnboarding(answers) {
    return runAction(() => {
      completeOnboarding({ avgCycleLength, avgPeriodLength, ...answers });
      navigation.reset({ index: 1, routes: [{ name: 'Main' }, { name: 'Paywall' }] });
    });
  }

  return { hasImportedProfile: id !== null, finishOnboarding };
}
