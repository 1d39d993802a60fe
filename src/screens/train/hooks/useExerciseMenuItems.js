import { insertAt, removeById } from '../../../domain/lists';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { useUndoSnackbar } from '../../../hooks/useUndoSnackbar';
import { useExercise } from './useExercise';

/**
 * Returns the menu items that move and remove `entry`, the `{ id, exerciseId }` at `index` of a
 * list that is changed through `updateEntries(transform)`.
 */
export function useExerciseMenuItems({ entry, index, entryCount, updateEntries }) {
  const exercise = useExercise(entry.exerciseId);
  const isReadOnly = useIsReadOnly();
  const offerUndo = useUndoSnackbar();

  function insertEntry(targetIndex) {
    updateEntries((entries) => insertAt(entries, entry, targetIndex));
  }

  function removeEntry() {
    updateEntries((entries) => removeById(entries, entry.id));
    offerUndo(`${exercise.name} removed.`, () => insertEntry(index));
  }

  return [
    {
      label: 'Move up',
      icon: 'arrow-up',
      isDisabled: isReadOnly || index === 0,
      onPress: () => insertEntry(index - 1),
    },
    {
      label: 'Move down',
      icon: 'arrow-down',
      isDisabled: isReadOnly || index === entryCount - 1,
      onPress: () => insertEntry(index + 1),
    },
    {
      label: 'Remove exercise',
      icon: 'trash',
      isDestructive: true,
      isDisabled: isReadOnly,
      onPress: removeEntry,
    },
  ];
}
