import { Button, Card, EmptyState } from '../../../components/ui';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { useExercisePicker } from '../hooks/useExercisePicker';

/** Ends a list of exercises, or replaces an empty one. Calls `onAdd(exerciseIds)`. */
export function AddExercisePrompt({ isListEmpty, onAdd }) {
  const isReadOnly = useIsReadOnly();
  const openPicker = useExercisePicker(onAdd);
  const action = {
    label: 'Add exercise',
    icon: 'add',
    isDisabled: isReadOnly,
    onPress: openPicker,
  };

  if (!isListEmpty) {
    return <Button variant="secondary" {...action} />;
  }
  return (
    <Card>
      <EmptyState
        icon="barbell"
        title="What are you training?"
        message="Choose from the library, or create an exercise of your own."
        action={action}
      />
    </Card>
  );
}
