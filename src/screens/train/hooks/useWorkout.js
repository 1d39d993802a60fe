import { useMemo } from 'react';
import { useAppStore } from '../../../context/StoreContext';
import { findRecord } from '../../../domain/monthlyRecords';
import { useRetainedValue } from './useRetainedValue';

/** Returns the finished workout `workoutId`, or its last version once it has been deleted. */
export function useWorkout(workoutId) {
  const workouts = useAppStore((state) => state.workouts);
  return useRetainedValue(useMemo(() => findRecord(workouts, workoutId), [workouts, workoutId]));
}
