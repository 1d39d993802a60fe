import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '../context/DialogContext';

/**
 * Asks before the user leaves a screen that `hasChanges`, by any route. Returns `leaveScreen()`,
 * which goes back without asking, once however often it is called.
 */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isLeavingRef.current ||
      (await requestConfirmation({
        icon: 'create',
        title: 'Discard your changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function leaveScreen() {
    if (!isLeavingRef.current) {
      isLeavingRef.current = true;
      navigation.goBack();
    }
  };
}
