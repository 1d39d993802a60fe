import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Card, Icon, Row, Tag } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { formatSet } from '../../../domain/workouts/workoutFormats';
import { useExercise } from '../hooks/useExercise';

/** The consecutive sets of one exercise in a finished workout. Opens that exercise's progress. */
export function SetGroupCard({ group: { exerciseId, sets }, recordSets }) {
  const navigation = useNavigation();
  const exercise = useExercise(exerciseId);

  return (
    <Card
      onPress={() => navigation.navigate('ExerciseProgress', { exerciseId })}
      style={styles.card}
    >
      <Row style={styles.heading}>
        <AppText variant="row" style={styles.fill}>
          {exercise.name}
        </AppText>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      {sets.map((set, index) => (
        <Row key={set.id} style={styles.set}>
          <AppText variant="label" color="muted" isTabular style={styles.setNumber}>
            {index + 1}
          </AppText>
          <AppText isTabular style={styles.fill}>
            {formatSet(set)}
          </AppText>
          {recordSets.includes(set) && <Tag label="Record" icon="trophy" color="pro" />}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  heading: { marginBottom: spacing.xs },
  fill: { flex: 1 },
  set: { minHeight: spacing.xxl },
  setNumber: { minWidth: spacing.xl },
});
