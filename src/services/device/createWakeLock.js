import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'workout';

// Android rejects while the app has no activity; the screen then keeps its usual timeout.
function ignoreError() {}

/** Keeps the screen on between `acquireLock` and `releaseLock`. The methods never fail. */
export function createWakeLock() {
  return {
    acquireLock: () => activateKeepAwakeAsync(TAG).catch(ignoreError),
    releaseLock: () => deactivateKeepAwake(TAG).catch(ignoreError),
  };
}
