import { addEventListener, configure } from '@react-native-community/netinfo';

/** Reports whether the phone has a network connection. An unknown state counts as connected. */
export function createNetworkStatus() {
  // NetInfo's reachability check would poll a third-party host.
  configure({ reachabilityShouldRun: () => false });

  const listeners = new Set();
  let isConnected = true;

  addEventListener((state) => {
    const wasConnected = isConnected;
    isConnected = state.isConnected !== false;
    if (isConnected !== wasConnected) {
      listeners.forEach((listener) => listener(isConnected));
    }
  });

  return {
    isConnected: () => isConnected,

    /** Calls `listener(isConnected)` on each change. Returns a function that unsubscribes. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
