import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Card, Icon, IconButton, MenuSheet, Row, Touchable } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { useDialogs } from '../../../context/DialogContext';
import { useActions, useAppStore } from '../../../context/StoreContext';
import { getExercise } from '../../../domain/workouts/exercises';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useWorkoutStart } from '../hooks/useWorkoutStart';

// Part of the next card stays visible on every phone, which shows that the list scrolls.
const CARD_WIDTH = 216;

/** A starter `routine` has no `id`; editing it creates a stored one. */
export function RoutineCard({ routine, isFullWidth }) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const customExercises = useAppStore((state) => state.customExercises);
  const { deleteRoutine } = useActions();
  const { requestConfirmation } = useDialogs();
  const isReadOnly = useIsReadOnly();
  const openNewWorkout = useWorkoutStart();
  const runAction = useActionRunner();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const fullWidth = width - 2 * spacing.lg;
  const partialWidth = Math.min(fullWidth - spacing.xxl, CARD_WIDTH * fontScale);
  const startColor = isReadOnly ? 'muted' : 'primary';
  const exerciseNames = routine.exercises.map(
    ({ exerciseId }) => getExercise(customExercises, exerciseId).name,
  );

  async function requestDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this routine?',
      message: `${routine.name} will be deleted. The workouts you logged with it stay.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      runAction(() => deleteRoutine(routine.id));
    }
  }

  const editItem = {
    label: 'Edit routine',
    icon: 'create',
    onPress: () => navigation.navigate('RoutineEditor', { routine }),
  };
  const deleteItem = {
    label: 'Delete routine',
    icon: 'trash',
    isDestructive: true,
    onPress: requestDeletion,
  };

  return (
    <Card style={[styles.card, { width: isFullWidth ? fullWidth : partialWidth }]}>
      <Touchable
        aria-label={`Start routine ${routine.name}`}
        isDisabled={isReadOnly}
        onPress={() => openNewWorkout(routine)}
        style={styles.content}
      >
        <AppText variant="row" numberOfLines={1} style={styles.name}>
          {routine.name}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={2} style={styles.exercises}>
          {exerciseNames.join(', ')}
        </AppText>
        <Row gap="xs">
          <Icon name={isReadOnly ? 'lock-closed' : 'play'} size={14} color={startColor} />
          <AppText variant="label" color={startColor}>
            Start routine
          </AppText>
        </Row>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for routine ${routine.name}`}
        variant="plain"
        isDisabled={isReadOnly}
        onPress={() => setIsMenuOpen(true)}
        style={styles.menuButton}
      />
      {isMenuOpen && (
        <MenuSheet
          title={routine.name}
          items={routine.id ? [editItem, deleteItem] : [editItem]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: {
    flexGrow: 1,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    gap: spacing.xs,
    opacity: 1,
  },
  name: { marginRight: spacing.xxxl },
  exercises: { flexGrow: 1 },
  menuButton: { position: 'absolute', top: 0, right: 2 },
});
