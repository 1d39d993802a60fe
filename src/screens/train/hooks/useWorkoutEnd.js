import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../../context/DialogContext';
import { useServices } from '../../../context/ServicesContext';
import { useActions } from '../../../context/StoreContext';
import { formatShortDate } from '../../../domain/dateFormats';
import { toLocalDate, toLocalTime } from '../../../domain/dates';
import { proposeEndTimestamp } from '../../../domain/workouts/activeWorkout';
import { listLoggedSets } from '../../../domain/workouts/blocks';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useUnloggedRowsPrompt } from './useUnloggedRowsPrompt';

/** Returns `requestFinish()` and `requestDiscard()`, which ask what they must and leave the screen. */
export function useWorkoutEnd(activeWorkout) {
  const navigation = useNavigation();
  const { clock, haptics } = useServices();
  const { finishWorkout, discardWorkout } = useActions();
  const { requestChoice, requestConfirmation } = useDialogs();
  const requestUnloggedRowChoice = useUnloggedRowsPrompt();
  const runAction = useActionRunner();

  async function confirmDiscard(title, message) {
    const isConfirmed = await requestConfirmation({
      title,
      message,
      confirmLabel: 'Discard workout',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    if (isConfirmed) {
      discardWorkout();
      navigation.goBack();
    }
  }

  async function chooseEndTimestamp() {
    const now = clock.getNow();
    const proposedTimestamp = proposeEndTimestamp(activeWorkout, now);
    if (!proposedTimestamp) {
      return now.toISOString();
    }
    const time = toLocalTime(proposedTimestamp);
    return requestChoice({
      icon: 'time',
      title: 'When did you finish?',
      message: `Nothing has been logged since ${time} on ${formatShortDate(toLocalDate(proposedTimestamp))}.`,
      choices: [
        { label: `At ${time}`, value: proposedTimestamp },
        { label: 'Just now', value: now.toISOString(), variant: 'secondary' },
      ],
    });
  }

  async function confirmFinish() {
    const rowChoice = await requestUnloggedRowChoice(activeWorkout.blocks);
    if (rowChoice === 'omit' && listLoggedSets(activeWorkout.blocks).length === 0) {
      await confirmDiscard(
        'Nothing to save yet',
        'Tick off at least one set to save this workout.',
      );
      return;
    }
    const endedAt = rowChoice && (await chooseEndTimestamp());
    const workout = endedAt && finishWorkout({ endedAt, includesTypedRows: rowChoice === 'log' });
    if (workout) {
      haptics.playSuccess();
      navigation.replace('WorkoutSummary', { workoutId: workout.id });
    }
  }

  return {
    requestFinish: () => runAction(confirmFinish),
    requestDiscard: () =>
      confirmDiscard('Discard this workout?', 'Its sets and its note won’t be saved.'),
  };
}
