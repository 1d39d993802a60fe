import { useCallback } from 'react';
import { useSnackbar } from '../context/SnackbarContext';
import { RuleError } from '../domain/RuleError';

export const UNEXPECTED_ERROR_MESSAGE = 'That didn’t work. Please try again.';

/**
 * Returns `runAction(action, setError)`, which resolves to whether `action` succeeded and shows
 * the user why it did not. An uncaught error in an event handler would close a release build.
 * With react-hook-form's `setError`, a RuleError that names a field is shown at that field.
 */
export function useActionRunner() {
  const showSnackbar = useSnackbar();

  return useCallback(
    async (action, setError) => {
      try {
        await action();
        return true;
      } catch (error) {
        if (!(error instanceof RuleError)) {
          showSnackbar({ message: UNEXPECTED_ERROR_MESSAGE });
        } else if (error.field && setError) {
          setError(error.field, { message: error.message });
        } else {
          showSnackbar({ message: error.message });
        }
        return false;
      }
    },
    [showSnackbar],
  );
}
