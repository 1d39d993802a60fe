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
      // The second tap of a double tap arrives after the screen has lost focus.
      if (navigation.isFocused()) {
        startWorkout(template);
        navigation.navigate('Session');
      }
    });
}
