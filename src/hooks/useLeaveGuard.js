import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '../context/DialogContext';

/**
 * Asks before the user leaves a screen that `hasChanges`, by any route, and calls the optional
 * `onDiscard` if she confirms. Returns `leaveScreen()`, which goes back without asking, once
 * however often it is called.
 */
export function useLeaveGuard(hasChanges, onDiscard) {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    const isConfirmed = await requestConfirmation({
      icon: 'create',
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard?.();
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
