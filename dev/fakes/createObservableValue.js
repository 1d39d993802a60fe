import { createStore } from 'zustand/vanilla';

/** A value whose subscribers are called with each new value. */
export function createObservableValue(initialValue) {
  const store = createStore(() => initialValue);
  return {
    getValue: store.getState,
    setValue: (value) => store.setState(value, true),
    subscribe: (listener) => store.subscribe((value) => listener(value)),
  };
}
