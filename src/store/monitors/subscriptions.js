/** Returns one function that calls every function of `unsubscribeFunctions`. */
export function combineSubscriptions(unsubscribeFunctions) {
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

/** Calls `listener(state, previousState)` after each update that changes one of `fieldNames`. */
export function subscribeToFields(store, fieldNames, listener) {
  return store.subscribe((state, previousState) => {
    if (fieldNames.some((name) => state[name] !== previousState[name])) {
      listener(state, previousState);
    }
  });
}

export function subscribeToForeground({ appState }, listener) {
  return appState.subscribe((status) => {
    if (status === 'active') {
      listener();
    }
  });
}

export function subscribeToReconnect({ network }, listener) {
  return network.subscribe((isConnected) => {
    if (isConnected) {
      listener();
    }
  });
}
