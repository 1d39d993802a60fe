import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/ui';
import { useActions } from '../../../context/StoreContext';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useToday } from '../../../hooks/useToday';
import { useUndoSnackbar } from '../../../hooks/useUndoSnackbar';

export function StoredMealActions({ meal, onDeleted }) {
  const navigation = useNavigation();
  const { deleteMeal, restoreMeal } = useActions();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const runAction = useActionRunner();
  const offerUndo = useUndoSnackbar();

  function deleteWithUndo() {
    deleteMeal(meal);
    offerUndo('Meal deleted.', () => restoreMeal(meal));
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
