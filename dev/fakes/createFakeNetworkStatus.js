import { createObservableValue } from './createObservableValue';

export function createFakeNetworkStatus() {
  const connection = createObservableValue(true);
  return {
    isConnected: connection.getValue,
    subscribe: connection.subscribe,
    modes: ['online', 'offline'],
    setMode: (mode) => connection.setValue(mode === 'online'),
  };
}
