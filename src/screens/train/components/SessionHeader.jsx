import { Button, StackHeader } from '../../../components/ui';
import { ElapsedTime } from '../../../components/workouts/ElapsedTime';
import { formatNumber } from '../../../domain/numbers';
import { getActiveWorkoutName } from '../../../domain/workouts/activeWorkout';
import { listLoggedSets } from '../../../domain/workouts/blocks';
import { calculateVolume } from '../../../domain/workouts/volume';
import { useWeightUnit } from '../hooks/useWeightUnit';
import { RestTimer } from './RestTimer';

export function SessionHeader({ activeWorkout, onFinish }) {
  const weightUnit = useWeightUnit();
  const volume = calculateVolume(listLoggedSets(activeWorkout.blocks), weightUnit);

  return (
    <>
      <StackHeader
        title={getActiveWorkoutName(activeWorkout)}
        subtitle={
          <>
            <ElapsedTime startedAt={activeWorkout.startedAt} />
            {` · ${formatNumber(volume)} ${weightUnit}`}
          </>
        }
        backButton="minimize"
        action={<Button label="Finish" isCompact onPress={onFinish} />}
      />
      <RestTimer />
    </>
  );
}
