import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../context/StoreContext';
import { isAppLocked } from '../domain/appLock';
import { useAppStatus } from '../hooks/useAppStatus';
import { AppLockCover } from './AppLockCover';

/**
 * With the lock on, covers `children` while the app is locked or not active. They stay mounted, so
 * unlocking returns to the same screen, sheet and typed text.
 */
export function AppLockGate({ children }) {
  const isEnabled = useAppStore((state) => state.isAppLockEnabled);
  const isLocked = useAppStore(isAppLocked);
  const appStatus = useAppStatus();
  const isCovered = isLocked || (isEnabled && appStatus !== 'active');

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.covered]}
      >
        {children}
      </View>
      {isCovered && <AppLockCover isLocked={isLocked} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  covered: { pointerEvents: 'none' },
});
