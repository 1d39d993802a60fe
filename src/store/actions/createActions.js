import { createActiveWorkoutActions } from './activeWorkoutActions';
import { createAppLockActions } from './appLockActions';
import { createCustomExerciseActions } from './customExerciseActions';
import { createCycleActions } from './cycleActions';
import { createDeletionActions } from './deletionActions';
import { createExportActions } from './exportActions';
import { createImportActions } from './importActions';
import { createJournalActions } from './journalActions';
import { createMealActions } from './mealActions';
import { createPhotoActions } from './photoActions';
import { createProfileActions } from './profileActions';
import { createReminderActions } from './reminderActions';
import { createRestTimerActions } from './restTimerActions';
import { createRoutineActions } from './routineActions';
import { createStorageActions } from './storageActions';
import { createSubscriptionActions } from './subscriptionActions';
import { createWorkoutActions } from './workoutActions';

/** `context` is `{ store, services, storage }`. An action throws a RuleError to refuse a change. */
export function createActions(context) {
  const storageActions = createStorageActions(context);
  const photoActions = createPhotoActions(context);
  return {
    ...storageActions,
    ...createProfileActions(context),
    ...createReminderActions(context),
    ...createAppLockActions(context),
    ...createSubscriptionActions(context),
    ...createCycleActions(context),
    ...createActiveWorkoutActions(context),
    ...createRestTimerActions(context),
    ...createWorkoutActions(context),
    ...createRoutineActions(context),
    ...createCustomExerciseActions(context),
    ...createMealActions(context),
    ...createJournalActions(context),
    ...photoActions,
    ...createExportActions(context, storageActions),
    ...createImportActions(context),
    ...createDeletionActions(context, photoActions),
  };
}
