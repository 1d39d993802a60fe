import { useState } from 'react';
import { ProScreen } from '../../components/pro/ProScreen';
import { Button, EmptyState } from '../../components/ui';
import { useAppStore } from '../../context/StoreContext';
import { countRecords } from '../../domain/monthlyRecords';
import { formatNumber } from '../../domain/numbers';
import { buildTemplate } from '../../domain/workouts/workout';
import { useIsReadOnly } from '../../hooks/useAccessLevel';
import { RoutineNameSheet } from './components/RoutineNameSheet';
import { WorkoutReport } from './components/WorkoutReport';
import { useWorkout } from './hooks/useWorkout';

export function WorkoutSummaryScreen({ navigation, route }) {
  const workout = useWorkout(route.params.workoutId);
  const workoutCount = useAppStore((state) => countRecords(state.workouts));
  const isReadOnly = useIsReadOnly();
  const [isRoutineSheetOpen, setIsRoutineSheetOpen] = useState(false);
  const countText =
    workoutCount === 1 ? 'your first workout' : `workout number ${formatNumber(workoutCount)}`;

  const footer = (
    <>
      <Button label="Done" onPress={() => navigation.popTo('Main', { screen: 'Train' })} />
      <Button
        label="Save as routine"
        variant="text"
        isCompact
        isDisabled={isReadOnly}
        onPress={() => setIsRoutineSheetOpen(true)}
      />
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
      {isRoutineSheetOpen && (
        <RoutineNameSheet
          routine={buildTemplate(workout)}
          onClose={() => setIsRoutineSheetOpen(false)}
        />
      )}
    </ProScreen>
  );
}
