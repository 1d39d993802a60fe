import { useNavigation } from '@react-navigation/native';
import { useActions } from '../../../context/StoreContext';
import { useActionRunner } from '../../../hooks/useActionRunner';

/** Returns `openNewWorkout(template)`, which starts a workout and opens the Session screen. */
export function useWorkoutStart() {
  const navigation = useNavigation();
  const { startWorkout } = useActions();
  const runAction = useActionRunner();

  return (template) =>
    runAction(() => {
      startWorkout(template);
      navigation.navigate('Session');
    });
}
