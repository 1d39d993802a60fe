import { PhaseChip } from '../../../components/PhaseChip';
import {
  AppText,
  Card,
  ListGroup,
  ListRow,
  Row,
  SectionTitle,
  StatisticRow,
} from '../../../components/ui';
import { formatRelativeDate } from '../../../domain/dateFormats';
import { toLocalTime } from '../../../domain/dates';
import { formatCount, formatNumber } from '../../../domain/numbers';
import { getWorkoutVolumes } from '../../../domain/workouts/progress';
import { getDurationMinutes, groupSets } from '../../../domain/workouts/workout';
import { formatMinutes } from '../../../domain/workouts/workoutFormats';
import { useToday } from '../../../hooks/useToday';
import { useExercise } from '../hooks/useExercise';
import { useNewRecords } from '../hooks/useNewRecords';
import { useWeightUnit } from '../hooks/useWeightUnit';
import { describeRecord } from '../metricText';
import { SetGroupCard } from './SetGroupCard';

function OverviewCard({ workout }) {
  const today = useToday();
  const weightUnit = useWeightUnit();
  const statistics = [
    { label: 'Duration', value: formatMinutes(getDurationMinutes(workout)) || '–' },
    {
      label: 'Volume',
      value: formatNumber(getWorkoutVolumes(workout)[weightUnit]),
      unit: weightUnit,
    },
    { label: 'Sets', value: workout.sets.length },
  ];

  return (
    <Card>
      <Row isSpread>
        <AppText variant="row">{`${formatRelativeDate(workout.date, today)}, ${toLocalTime(workout.startedAt)}`}</AppText>
        <PhaseChip phase={workout.phase} />
      </Row>
      <StatisticRow statistics={statistics} />
      {Boolean(workout.note) && <AppText color="muted">{workout.note}</AppText>}
    </Card>
  );
}

function NewRecordRow({ exerciseId, records }) {
  const exercise = useExercise(exerciseId);
  const weightUnit = useWeightUnit();
  const lines = records
    .filter(({ set }) => set.exerciseId === exerciseId)
    .map((record) => describeRecord(record, weightUnit));
  return (
    <ListRow
      accessible
      icon="trophy"
      iconColor="pro"
      title={exercise.name}
      subtitle={lines.join('\n')}
    />
  );
}

/** The totals, new records and sets of a finished workout. */
export function WorkoutReport({ workout }) {
  const records = useNewRecords(workout);
  const recordSets = records.map(({ set }) => set);
  const recordExerciseIds = [...new Set(recordSets.map(({ exerciseId }) => exerciseId))];

  return (
    <>
      <OverviewCard workout={workout} />
      {records.length > 0 && (
        <>
          <SectionTitle title={formatCount(records.length, 'new record')} />
          <ListGroup>
            {recordExerciseIds.map((exerciseId) => (
              <NewRecordRow key={exerciseId} exerciseId={exerciseId} records={records} />
            ))}
          </ListGroup>
        </>
      )}
      <SectionTitle title="Exercises" />
      {groupSets(workout.sets).map((group) => (
        <SetGroupCard key={group.sets[0].id} group={group} recordSets={recordSets} />
      ))}
    </>
  );
}
