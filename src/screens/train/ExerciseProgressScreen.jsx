import { useMemo, useState } from 'react';
import { PhaseChip } from '../../components/PhaseChip';
import { ProScreen } from '../../components/pro/ProScreen';
import {
  Button,
  Card,
  EmptyState,
  ListGroup,
  ListRow,
  ScreenList,
  SectionTitle,
  StackHeader,
} from '../../components/ui';
import { useAppStore } from '../../context/StoreContext';
import { formatFullDate, formatRelativeDate } from '../../domain/dateFormats';
import { describeExercise } from '../../domain/workouts/exercises';
import { listEntriesByMonth } from '../../domain/workouts/history';
import { listExerciseRecords } from '../../domain/workouts/personalRecords';
import { formatSet } from '../../domain/workouts/workoutFormats';
import { useToday } from '../../hooks/useToday';
import { CustomExerciseButtons } from './components/CustomExerciseButtons';
import { ExerciseTrendCard } from './components/ExerciseTrendCard';
import { HowToSheet } from './components/HowToSheet';
import { MonthListItem } from './components/MonthListItem';
import { useExercise } from './hooks/useExercise';
import { useWeightUnit } from './hooks/useWeightUnit';
import { formatRecord, METRIC_LABELS } from './metricText';

function RecordList({ records }) {
  const weightUnit = useWeightUnit();
  return (
    <ListGroup>
      {records.map((record) => (
        <ListRow
          key={record.metric}
          accessible
          icon="trophy"
          iconColor="pro"
          title={formatRecord(record, weightUnit)}
          subtitle={`${METRIC_LABELS[record.metric]} · ${formatFullDate(record.workout.date)}`}
        />
      ))}
    </ListGroup>
  );
}

export function ExerciseProgressScreen({ navigation, route }) {
  const { exerciseId } = route.params;
  const exercise = useExercise(exerciseId);
  const workouts = useAppStore((state) => state.workouts);
  const today = useToday();
  const [isHowToOpen, setIsHowToOpen] = useState(false);
  const { entries, records } = useMemo(() => {
    const entriesByMonth = listEntriesByMonth(workouts, exerciseId);
    return {
      entries: entriesByMonth.flat(),
      records: listExerciseRecords(exercise, entriesByMonth),
    };
  }, [workouts, exerciseId, exercise]);

  const openHowTo = () => setIsHowToOpen(true);

  function renderEntry({ item: { workout, sets }, index }) {
    return (
      <MonthListItem
        workout={workout}
        previousWorkout={entries[index - 1]?.workout}
        nextWorkout={entries[index + 1]?.workout}
      >
        <ListRow
          title={formatRelativeDate(workout.date, today)}
          subtitle={sets.map((set) => formatSet(set)).join('\n')}
          trailing={<PhaseChip phase={workout.phase} />}
          onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
        />
      </MonthListItem>
    );
  }

  const header = (
    <StackHeader
      title={exercise.name}
      subtitle={describeExercise(exercise)}
      action={<Button label="How to" variant="text" isCompact onPress={openHowTo} />}
    />
  );
  const listHeader = (
    <>
      {exercise.isCustom && <CustomExerciseButtons exercise={exercise} />}
      {entries.length > 0 ? (
        <>
          <ExerciseTrendCard entries={entries} metric={records[0].metric} />
          <SectionTitle title="Records" />
          <RecordList records={records} />
          <SectionTitle title="History" />
        </>
      ) : (
        <Card>
          <EmptyState
            icon="trending-up"
            title="No sets yet"
            message="Finish a workout with this exercise to see your records and progress."
            action={{ label: 'See how to do it', onPress: openHowTo }}
          />
        </Card>
      )}
    </>
  );

  return (
    <ProScreen feature="train" header={header} isScrollable={false}>
      <ScreenList
        header={listHeader}
        data={entries}
        keyExtractor={({ workout }) => workout.id}
        renderItem={renderEntry}
      />
      {isHowToOpen && <HowToSheet exercise={exercise} onClose={() => setIsHowToOpen(false)} />}
    </ProScreen>
  );
}
