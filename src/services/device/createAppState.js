import { AppState } from 'react-native';

/** Reports whether the app is `active`, `inactive` (iOS only) or in the `background`. */
export function createAppState() {
  return {
    getStatus: () => AppState.currentState,

    /** Calls `listener(status)` on each change. Returns a function that unsubscribes. */
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
  };
}
