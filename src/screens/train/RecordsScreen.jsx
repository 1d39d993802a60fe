import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { ProScreen } from '../../components/pro/ProScreen';
import { ListRow, StackHeader } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useAppStore } from '../../context/StoreContext';
import { describeExercise, listExercises } from '../../domain/workouts/exercises';
import { listEntriesByMonth, listLoggedExerciseIds } from '../../domain/workouts/history';
import { findPrimaryRecord } from '../../domain/workouts/personalRecords';
import { ExerciseSearchList } from './components/ExerciseSearchList';
import { describeRecord } from './metricText';

function ExerciseRecordRow({ exercise, workouts }) {
  const navigation = useNavigation();
  const record = findPrimaryRecord(exercise, listEntriesByMonth(workouts, exercise.id));
  return (
    <ListRow
      title={exercise.name}
      subtitle={
        record && !exercise.isArchived ? describeRecord(record) : describeExercise(exercise)
      }
      icon={record ? 'trophy' : 'barbell'}
      iconColor={record ? 'pro' : 'primary'}
      hasChevron
      onPress={() => navigation.navigate('ExerciseProgress', { exerciseId: exercise.id })}
    />
  );
}

/** Lists every exercise, those with logged sets first. */
export function RecordsScreen({ navigation }) {
  const { crypto } = useServices();
  const customExercises = useAppStore((state) => state.customExercises);
  const workouts = useAppStore((state) => state.workouts);
  const loggedIds = useMemo(() => listLoggedExerciseIds(workouts), [workouts]);
  const header = <StackHeader title={loggedIds.length > 0 ? 'Records' : 'Exercises'} />;

  return (
    <ProScreen feature="train" header={header} isScrollable={false}>
      <ExerciseSearchList
        exercises={listExercises(customExercises)}
        featuredIds={loggedIds}
        featuredTitle="Your exercises"
        renderExercise={(exercise) => <ExerciseRecordRow exercise={exercise} workouts={workouts} />}
        onCreate={(initialValues) =>
          navigation.navigate('ExerciseEditor', {
            exerciseId: crypto.createUuid(),
            ...initialValues,
          })
        }
      />
    </ProScreen>
  );
}
