import { createObservableValue } from './createObservableValue';

export function createFakeAppState() {
  const status = createObservableValue('active');
  return { getStatus: status.getValue, subscribe: status.subscribe, setStatus: status.setValue };
}
