import { AppText, Button, StackHeader } from '../../../components/ui';
import { ElapsedTime } from '../../../components/workouts/ElapsedTime';
import { GRAPHIC_MAX_FONT_SCALE } from '../../../constants/typography';
import { formatNumber } from '../../../domain/numbers';
import { getActiveWorkoutName } from '../../../domain/workouts/activeWorkout';
import { listLoggedSets } from '../../../domain/workouts/blocks';
import { calculateVolume } from '../../../domain/workouts/volume';
import { useWeightUnit } from '../hooks/useWeightUnit';
import { RestTimer } from './RestTimer';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: GRAPHIC_MAX_FONT_SCALE };

export function SessionHeader({ activeWorkout, onFinish }) {
  const weightUnit = useWeightUnit();
  const volume = calculateVolume(listLoggedSets(activeWorkout.blocks), weightUnit);

  return (
    <>
      <StackHeader
        backButton="minimize"
        action={<Button label="Finish" isCompact onPress={onFinish} />}
      >
        <AppText variant="section" role="heading" {...TEXT_PROPS}>
          {getActiveWorkoutName(activeWorkout)}
        </AppText>
        <AppText variant="caption" color="muted" isTabular {...TEXT_PROPS}>
          <ElapsedTime startedAt={activeWorkout.startedAt} />
          {` · ${formatNumber(volume)} ${weightUnit}`}
        </AppText>
      </StackHeader>
      <RestTimer />
    </>
  );
}
