import { useAppStore } from '../../../context/StoreContext';
import { getExercise } from '../../../domain/workouts/exercises';

export function useExercise(exerciseId) {
  return useAppStore((state) => getExercise(state.customExercises, exerciseId));
}
