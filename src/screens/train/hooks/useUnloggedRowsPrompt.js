import { useDialogs } from '../../../context/DialogContext';
import { useAppStore } from '../../../context/StoreContext';
import { listUnloggedExerciseIds, logTypedRows } from '../../../domain/workouts/blocks';
import { getExercise } from '../../../domain/workouts/exercises';

/**
 * Returns `requestUnloggedRowChoice(blocks)`, which resolves to `log`, `omit`, or null if the user
 * cancels. It opens a dialog only if some row has input that would not be saved.
 */
export function useUnloggedRowsPrompt() {
  const { requestChoice } = useDialogs();
  const customExercises = useAppStore((state) => state.customExercises);

  function joinNames(exerciseIds) {
    return [...new Set(exerciseIds)].map((id) => getExercise(customExercises, id).name).join(', ');
  }

  return async (blocks) => {
    const unloggedIds = listUnloggedExerciseIds(blocks);
    if (unloggedIds.length === 0) {
      return 'omit';
    }
    const invalidIds = listUnloggedExerciseIds(logTypedRows(blocks, customExercises));
    const canLog = invalidIds.length < unloggedIds.length;
    const pronoun = unloggedIds.length === 1 ? 'it' : 'them';
    const logChoice = {
      label: invalidIds.length > 0 ? 'Log the others' : `Log ${pronoun}`,
      value: 'log',
    };
    const omitChoice = { label: `Leave ${pronoun} out`, value: 'omit', variant: 'secondary' };
    return requestChoice({
      icon: 'checkmark-done',
      title:
        unloggedIds.length === 1
          ? '1 set isn’t logged'
          : `${unloggedIds.length} sets aren’t logged`,
      message:
        invalidIds.length > 0
          ? `A number is missing or out of range for ${joinNames(invalidIds)}. Go back to correct it.`
          : `You typed numbers for ${joinNames(unloggedIds)} but didn’t tick them off.`,
      choices: canLog ? [logChoice, omitChoice] : [omitChoice],
      cancelLabel: 'Go back',
    });
  };
}
