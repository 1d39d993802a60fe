import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../components/ui';
import { useDialogs } from '../../../context/DialogContext';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useActions, useAppStore } from '../../../context/StoreContext';
import { isExerciseReferenced } from '../../../domain/workouts/history';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { useActionRunner } from '../../../hooks/useActionRunner';

export function CustomExerciseButtons({ exercise }) {
  const navigation = useNavigation();
  const isReferenced = useAppStore((state) => isExerciseReferenced(state, exercise.id));
  const { saveCustomExercise, removeCustomExercise } = useActions();
  const { requestConfirmation } = useDialogs();
  const showSnackbar = useSnackbar();
  const runAction = useActionRunner();
  const buttonProps = {
    variant: 'secondary',
    isCompact: true,
    isDisabled: useIsReadOnly(),
    style: styles.button,
  };

  function archiveExercise() {
    removeCustomExercise(exercise.id);
    showSnackbar({ message: 'Archived. Your workouts and routines keep it.' });
  }

  async function requestDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this exercise?',
      message: `${exercise.name} and its notes will be deleted. No workout or routine uses it.`,
      confirmLabel: 'Delete exercise',
      isDestructive: true,
    });
    if (isConfirmed) {
      removeCustomExercise(exercise.id);
      navigation.goBack();
    }
  }

  function getSecondAction() {
    if (exercise.isArchived) {
      return {
        label: 'Restore',
        icon: 'arrow-undo-outline',
        action: () => saveCustomExercise({ ...exercise, isArchived: false }),
      };
    }
    return isReferenced
      ? { label: 'Archive', icon: 'archive-outline', action: archiveExercise }
      : { label: 'Delete', icon: 'trash-outline', action: requestDeletion };
  }

  const { label, icon, action } = getSecondAction();
  return (
    <Row isWrapping>
      <Button
        label="Edit"
        icon="create-outline"
        onPress={() => navigation.navigate('ExerciseEditor', { exerciseId: exercise.id })}
        {...buttonProps}
      />
      <Button label={label} icon={icon} onPress={() => runAction(action)} {...buttonProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
