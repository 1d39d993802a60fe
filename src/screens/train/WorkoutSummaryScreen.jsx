import { ProScreen } from '../../components/pro/ProScreen';
import { Button, EmptyState } from '../../components/ui';
import { useAppStore } from '../../context/StoreContext';
import { countRecords } from '../../domain/monthlyRecords';
import { formatNumber } from '../../domain/numbers';
import { SaveRoutineButton } from './components/SaveRoutineButton';
import { WorkoutReport } from './components/WorkoutReport';
import { useWorkout } from './hooks/useWorkout';

export function WorkoutSummaryScreen({ navigation, route }) {
  const workout = useWorkout(route.params.workoutId);
  const workoutCount = useAppStore((state) => countRecords(state.workouts));
  const countText =
    workoutCount === 1 ? 'your first workout' : `workout number ${formatNumber(workoutCount)}`;

  const footer = (
    <>
      <Button label="Done" onPress={() => navigation.popTo('Main', { screen: 'Train' })} />
      <SaveRoutineButton workout={workout} />
    </>
  );

  return (
    <ProScreen feature="train" footer={footer}>
      <EmptyState
        icon="checkmark"
        color="success"
        title={`${workout.name} saved`}
        message={`That was ${countText}.`}
      />
      <WorkoutReport workout={workout} />
    </ProScreen>
  );
}
