import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoreContext = createContext(null);

/** `selector` must return a stored reference or a primitive; derive the rest with `useMemo`. */
export function useAppStore(selector) {
  return useStore(useContext(StoreContext).store, selector);
}

export function useActions() {
  return useContext(StoreContext).actions;
}
