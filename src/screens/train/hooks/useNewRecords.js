import { useDeferredValue, useMemo } from 'react';
import { useAppStore } from '../../../context/StoreContext';
import { listNewRecords } from '../../../domain/workouts/personalRecords';

const NO_WORKOUTS = {};

/** Confirming a record reads every earlier month, so it is deferred past the first paint. */
export function useNewRecords(workout) {
  const storedWorkouts = useAppStore((state) => state.workouts);
  const customExercises = useAppStore((state) => state.customExercises);
  const workouts = useDeferredValue(storedWorkouts, NO_WORKOUTS);
  return useMemo(
    () => listNewRecords({ workout, workouts, customExercises }),
    [workout, workouts, customExercises],
  );
}
