import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/ui';
import { useAppStore } from '../../../context/StoreContext';
import { findByName } from '../../../domain/lists';
import { buildTemplate, hasSameExercises } from '../../../domain/workouts/routines';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';

/** Saves `workout` as a routine, or updates the routine of the same name if the two differ. */
export function SaveRoutineButton({ workout }) {
  const navigation = useNavigation();
  const storedRoutine = useAppStore((state) => findByName(state.routines, workout.name));
  const isReadOnly = useIsReadOnly();
  const routine = { ...storedRoutine, ...buildTemplate(workout) };
  if (storedRoutine && hasSameExercises(storedRoutine, routine)) {
    return null;
  }

  return (
    <Button
      label={storedRoutine ? 'Update routine' : 'Save as routine'}
      variant="text"
      isCompact
      isDisabled={isReadOnly}
      onPress={() => navigation.navigate('RoutineEditor', { routine })}
    />
  );
}
