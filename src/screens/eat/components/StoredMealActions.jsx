import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/ui';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useActions } from '../../../context/StoreContext';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useToday } from '../../../hooks/useToday';

export function StoredMealActions({ meal, onDeleted }) {
  const navigation = useNavigation();
  const { deleteMeal, restoreMeal } = useActions();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const runAction = useActionRunner();
  const showSnackbar = useSnackbar();

  function deleteWithUndo() {
    deleteMeal(meal);
    showSnackbar({
      message: 'Meal deleted.',
      action: { label: 'Undo', onPress: () => runAction(() => restoreMeal(meal)) },
    });
    onDeleted();
  }

  return (
    <>
      <Button
        label="Log again today"
        icon="repeat"
        variant="secondary"
        isDisabled={isReadOnly}
        onPress={() => navigation.replace('MealEditor', { date: today, template: meal })}
      />
      <Button
        label="Delete meal"
        icon="trash-outline"
        variant="dangerText"
        isDisabled={isReadOnly}
        onPress={() => runAction(deleteWithUndo)}
      />
    </>
  );
}
