import { SwitchRow } from '../../../components/ui';
import { useActions, useAppStore } from '../../../context/StoreContext';
import { useActionRunner } from '../../../hooks/useActionRunner';

function describeAppLock({ isAppLockEnabled, isPasscodeMissing }) {
  if (!isAppLockEnabled) {
    return 'Face, fingerprint or passcode';
  }
  return isPasscodeMissing ? 'Paused until your phone has a passcode' : 'Locks after a minute away';
}

export function AppLockRow() {
  const isEnabled = useAppStore((state) => state.isAppLockEnabled);
  const isAuthenticating = useAppStore((state) => state.isAuthenticating);
  const statusText = useAppStore(describeAppLock);
  const { setAppLockEnabled } = useActions();
  const runAction = useActionRunner();

  return (
    <SwitchRow
      icon="lock-closed"
      iconColor="follicular"
      title="App lock"
      subtitle={statusText}
      value={isEnabled}
      isDisabled={isAuthenticating}
      onChange={(value) => runAction(() => setAppLockEnabled(value))}
    />
  );
}
