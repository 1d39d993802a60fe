import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ProEditorHeader } from '../../components/pro/ProEditorHeader';
import { ProScreen } from '../../components/pro/ProScreen';
import { useServices } from '../../context/ServicesContext';
import { useActions, useAppStore } from '../../context/StoreContext';
import { toLocalTime } from '../../domain/dates';
import { convertWorkoutToBlocks, listLoggedSets, logTypedRows } from '../../domain/workouts/blocks';
import { workoutDetailsSchema } from '../../domain/workouts/schemas';
import { applyWorkoutDetails, getDurationMinutes } from '../../domain/workouts/workout';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { BlockList } from './components/BlockList';
import { WorkoutDetailsFields } from './components/WorkoutDetailsFields';
import { useUnloggedRowsPrompt } from './hooks/useUnloggedRowsPrompt';
import { useWorkout } from './hooks/useWorkout';

function buildDefaultValues(workout) {
  return {
    name: workout.name,
    note: workout.note ?? '',
    date: workout.date,
    startTime: toLocalTime(workout.startedAt),
    durationMinutes: String(getDurationMinutes(workout)),
  };
}

export function WorkoutEditorScreen({ route }) {
  const workout = useWorkout(route.params.workoutId);
  const workouts = useAppStore((state) => state.workouts);
  const customExercises = useAppStore((state) => state.customExercises);
  const { haptics } = useServices();
  const { saveWorkout } = useActions();
  const requestUnloggedRowChoice = useUnloggedRowsPrompt();
  const runAction = useActionRunner();

  const [initialBlocks] = useState(() => convertWorkoutToBlocks(workout, workouts));
  const [blocks, setBlocks] = useState(initialBlocks);
  const form = useForm({
    resolver: yupResolver(workoutDetailsSchema),
    defaultValues: buildDefaultValues(workout),
  });
  const leaveScreen = useLeaveGuard(form.formState.isDirty || blocks !== initialBlocks);

  async function submitWorkout(details) {
    const rowChoice = await requestUnloggedRowChoice(blocks);
    if (rowChoice) {
      const sets = listLoggedSets(
        rowChoice === 'log' ? logTypedRows(blocks, customExercises) : blocks,
      );
      saveWorkout({ ...applyWorkoutDetails(workout, details), sets });
      haptics.playSuccess();
      leaveScreen();
    }
  }

  const handleSave = form.handleSubmit((details) =>
    runAction(() => submitWorkout(details), form.setError),
  );

  return (
    <ProScreen
      feature="train"
      header={<ProEditorHeader title="Edit workout" onSave={handleSave} />}
    >
      <WorkoutDetailsFields form={form} />
      <BlockList workout={workout} blocks={blocks} updateBlocks={setBlocks} />
    </ProScreen>
  );
}
