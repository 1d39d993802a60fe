import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProScreen } from '../../components/pro/ProScreen';
import { Button, IconButton, ListRow, Row, SelectionIcon, StackHeader } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useAppStore } from '../../context/StoreContext';
import { formatCount } from '../../domain/numbers';
import { describeExercise, listExercises } from '../../domain/workouts/exercises';
import { listLoggedExerciseIds } from '../../domain/workouts/history';
import { ExerciseSearchList } from './components/ExerciseSearchList';
import { HowToSheet } from './components/HowToSheet';

const RECENT_MONTH_COUNT = 2;

function PickerRow({ exercise, isSelected, onToggle, onShowHowTo }) {
  return (
    <Row gap="xs">
      <View style={styles.option}>
        <ListRow
          role="checkbox"
          aria-label={exercise.name}
          aria-checked={isSelected}
          title={exercise.name}
          subtitle={describeExercise(exercise)}
          leading={<SelectionIcon isSelected={isSelected} />}
          onPress={onToggle}
        />
      </View>
      <IconButton
        icon="information-circle-outline"
        label={`How to do ${exercise.name}`}
        variant="plain"
        onPress={onShowHowTo}
      />
    </Row>
  );
}

/** Opened through `useExercisePicker`. */
export function ExercisePickerScreen({ navigation, route }) {
  const { crypto } = useServices();
  const customExercises = useAppStore((state) => state.customExercises);
  const workouts = useAppStore((state) => state.workouts);
  const [selectedIds, setSelectedIds] = useState([]);
  const [howToExercise, setHowToExercise] = useState(null);
  const exercises = useMemo(
    () => listExercises(customExercises).filter(({ isArchived }) => !isArchived),
    [customExercises],
  );
  const recentIds = useMemo(() => listLoggedExerciseIds(workouts, RECENT_MONTH_COUNT), [workouts]);
  const pickedExerciseIds = selectedIds.filter((id) =>
    exercises.some((exercise) => exercise.id === id),
  );

  function toggleSelection(exerciseId) {
    setSelectedIds((ids) =>
      ids.includes(exerciseId) ? ids.filter((id) => id !== exerciseId) : [...ids, exerciseId],
    );
  }

  /** The id is selected in advance, and counts once the exercise has been saved. */
  function openExerciseEditor(initialValues) {
    const exerciseId = crypto.createUuid();
    toggleSelection(exerciseId);
    navigation.navigate('ExerciseEditor', { exerciseId, ...initialValues });
  }

  function renderExercise(exercise) {
    return (
      <PickerRow
        exercise={exercise}
        isSelected={selectedIds.includes(exercise.id)}
        onToggle={() => toggleSelection(exercise.id)}
        onShowHowTo={() => setHowToExercise(exercise)}
      />
    );
  }

  const header = (
    <StackHeader
      title="Add exercises"
      backButton="close"
      action={
        <Button label="Create" variant="text" isCompact onPress={() => openExerciseEditor()} />
      }
    />
  );
  const footer = pickedExerciseIds.length > 0 && (
    <Button
      label={`Add ${formatCount(pickedExerciseIds.length, 'exercise')}`}
      onPress={() =>
        navigation.popTo(route.params.returnRouteName, { pickedExerciseIds }, { merge: true })
      }
    />
  );

  return (
    <ProScreen feature="train" header={header} footer={footer} isScrollable={false}>
      <ExerciseSearchList
        exercises={exercises}
        featuredIds={recentIds}
        featuredTitle="Recent"
        renderExercise={renderExercise}
        onCreate={openExerciseEditor}
      />
      {howToExercise && (
        <HowToSheet exercise={howToExercise} onClose={() => setHowToExercise(null)} />
      )}
    </ProScreen>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1 },
});
