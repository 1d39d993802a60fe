import { useState } from 'react';
import { ProScreen } from '../../components/pro/ProScreen';
import { Button, IconButton, MenuSheet, StackHeader } from '../../components/ui';
import { useDialogs } from '../../context/DialogContext';
import { useActions } from '../../context/StoreContext';
import { formatFullDate } from '../../domain/dateFormats';
import { formatCount } from '../../domain/numbers';
import { buildTemplate } from '../../domain/workouts/routines';
import { useIsReadOnly } from '../../hooks/useAccessLevel';
import { useActionRunner } from '../../hooks/useActionRunner';
import { WorkoutReport } from './components/WorkoutReport';
import { useWorkout } from './hooks/useWorkout';
import { useWorkoutStart } from './hooks/useWorkoutStart';

export function WorkoutDetailScreen({ navigation, route }) {
  const workout = useWorkout(route.params.workoutId);
  const { deleteWorkout } = useActions();
  const { requestConfirmation } = useDialogs();
  const isReadOnly = useIsReadOnly();
  const openNewWorkout = useWorkoutStart();
  const runAction = useActionRunner();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function requestDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this workout?',
      message: `${workout.name} on ${formatFullDate(workout.date)} and its ${formatCount(workout.sets.length, 'set')} will be deleted.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteWorkout(workout);
      // A screen lower in the stack may show the same workout.
      navigation.popTo('Main');
    }
  }

  const menuItems = [
    {
      label: 'Edit workout',
      icon: 'create',
      onPress: () => navigation.navigate('WorkoutEditor', { workoutId: workout.id }),
    },
    {
      label: 'Save as routine',
      icon: 'bookmark',
      onPress: () => navigation.navigate('RoutineEditor', { routine: buildTemplate(workout) }),
    },
    {
      label: 'Delete workout',
      icon: 'trash',
      isDestructive: true,
      onPress: () => runAction(requestDeletion),
    },
  ];
  const header = (
    <StackHeader
      title={workout.name}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label="Workout options"
          isDisabled={isReadOnly}
          onPress={() => setIsMenuOpen(true)}
        />
      }
    />
  );
  const footer = (
    <Button
      label="Repeat workout"
      icon="repeat"
      isDisabled={isReadOnly}
      onPress={() => openNewWorkout(buildTemplate(workout))}
    />
  );

  return (
    <ProScreen feature="train" header={header} footer={footer}>
      <WorkoutReport workout={workout} />
      {isMenuOpen && (
        <MenuSheet title={workout.name} items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
    </ProScreen>
  );
}
