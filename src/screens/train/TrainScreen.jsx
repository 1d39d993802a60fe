import { ProScreen } from '../../components/pro/ProScreen';
import { TabHeader } from '../../components/TabHeader';
import {
  Button,
  Card,
  EmptyState,
  ListGroup,
  ListRow,
  ScreenList,
  SectionTitle,
} from '../../components/ui';
import { ActiveWorkoutCard } from '../../components/workouts/ActiveWorkoutCard';
import { useAppStore } from '../../context/StoreContext';
import { listWorkouts } from '../../domain/workouts/history';
import { useAccessLevel } from '../../hooks/useAccessLevel';
import { HistorySkeleton } from './components/HistorySkeleton';
import { MonthListItem } from './components/MonthListItem';
import { RoutineList } from './components/RoutineList';
import { WeeklyCharts } from './components/WeeklyCharts';
import { WorkoutRow } from './components/WorkoutRow';
import { useWorkoutStart } from './hooks/useWorkoutStart';

export function TrainScreen({ navigation }) {
  const workouts = useAppStore((state) => listWorkouts(state.workouts));
  const hasActiveWorkout = useAppStore((state) => state.activeWorkout !== null);
  const accessLevel = useAccessLevel();
  const openNewWorkout = useWorkoutStart();

  const openRecords = () => navigation.navigate('Records');
  const startAction = !hasActiveWorkout && {
    label: 'New workout',
    icon: 'add',
    isDisabled: accessLevel === 'lapsed',
    onPress: () => openNewWorkout(),
  };

  const emptyState = (
    <>
      <Card>
        <EmptyState
          icon="barbell"
          title="No workouts yet"
          message="Finish your first one to see your weekly progress and records here."
          action={startAction}
        />
      </Card>
      <RoutineList />
      <ListGroup>
        <ListRow
          icon="book"
          title="Browse exercises"
          subtitle="Step-by-step guides and easier options"
          hasChevron
          onPress={openRecords}
        />
      </ListGroup>
    </>
  );
  const overview = (
    <>
      {startAction && <Button {...startAction} />}
      <RoutineList />
      <SectionTitle title="Progress" />
      <WeeklyCharts />
      <SectionTitle
        title="History"
        trailing={<Button label="Records" variant="text" isCompact onPress={openRecords} />}
      />
    </>
  );
  const listHeader = (
    <>
      <ActiveWorkoutCard />
      {workouts.length > 0 || accessLevel === 'free' ? overview : emptyState}
    </>
  );

  function renderWorkout({ item, index }) {
    return (
      <MonthListItem
        workout={item}
        previousWorkout={workouts[index - 1]}
        nextWorkout={workouts[index + 1]}
      >
        <WorkoutRow workout={item} />
      </MonthListItem>
    );
  }

  return (
    <ProScreen feature="train" header={<TabHeader title="Train" />} isScrollable={false}>
      <ScreenList
        header={listHeader}
        data={workouts}
        keyExtractor={(workout) => workout.id}
        renderItem={renderWorkout}
        ListEmptyComponent={accessLevel === 'free' ? HistorySkeleton : null}
      />
    </ProScreen>
  );
}
