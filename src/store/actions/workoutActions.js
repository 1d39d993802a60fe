import { createActiveWorkoutActions } from './activeWorkoutActions';
import { createCustomExerciseActions } from './customExerciseActions';
import { createFinishedWorkoutActions } from './finishedWorkoutActions';
import { createRestTimerActions } from './restTimerActions';
import { createRoutineActions } from './routineActions';

export function createWorkoutActions(context) {
  return {
    ...createActiveWorkoutActions(context),
    ...createRestTimerActions(context),
    ...createFinishedWorkoutActions(context),
    ...createRoutineActions(context),
    ...createCustomExerciseActions(context),
  };
}
