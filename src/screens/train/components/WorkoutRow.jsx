import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhaseChip } from '../../../components/PhaseChip';
import { AppText, IconTile, Row, Touchable } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { formatRelativeDate } from '../../../domain/dateFormats';
import { formatCount, formatNumber } from '../../../domain/numbers';
import { getWorkoutVolumes } from '../../../domain/workouts/progress';
import { getDurationMinutes } from '../../../domain/workouts/workout';
import { formatMinutes } from '../../../domain/workouts/workoutFormats';
import { useScaledWidth } from '../../../hooks/useScaledWidth';
import { useToday } from '../../../hooks/useToday';
import { useNewRecords } from '../hooks/useNewRecords';
import { useWeightUnit } from '../hooks/useWeightUnit';

const MIN_NAME_WIDTH = 84;

function WorkoutIcon({ workout }) {
  const recordCount = useNewRecords(workout).length;
  if (recordCount === 0) {
    return <IconTile icon="barbell" />;
  }
  return (
    <View role="img" aria-label={formatCount(recordCount, 'new record')}>
      <IconTile icon="trophy" color="pro" />
    </View>
  );
}

export const WorkoutRow = memo(function WorkoutRow({ workout }) {
  const navigation = useNavigation();
  const flexBasis = useScaledWidth(MIN_NAME_WIDTH);
  const today = useToday();
  const weightUnit = useWeightUnit();
  const volume = getWorkoutVolumes(workout)[weightUnit];
  const details = [
    formatRelativeDate(workout.date, today),
    formatMinutes(getDurationMinutes(workout)),
    volume > 0 ? `${formatNumber(volume)} ${weightUnit}` : formatCount(workout.sets.length, 'set'),
  ];

  return (
    <Touchable
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
      style={styles.row}
    >
      <WorkoutIcon workout={workout} />
      <View style={styles.text}>
        <Row isSpread style={styles.heading}>
          <AppText variant="row" numberOfLines={3} style={[styles.name, { flexBasis }]}>
            {workout.name}
          </AppText>
          <PhaseChip phase={workout.phase} />
        </Row>
        <AppText variant="caption" color="muted">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  heading: { rowGap: 2 },
  name: { flexGrow: 1 },
});
