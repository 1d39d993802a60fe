import { useSnackbar } from '../context/SnackbarContext';
import { useActionRunner } from './useActionRunner';

/** Returns `offerUndo(message, undoChange)`, which shows `message` with an Undo button. */
export function useUndoSnackbar() {
  const showSnackbar = useSnackbar();
  const runAction = useActionRunner();

  return (message, undoChange) =>
    showSnackbar({ message, action: { label: 'Undo', onPress: () => runAction(undoChange) } });
}
