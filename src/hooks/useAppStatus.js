import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

/** @returns {'active' | 'inactive' | 'background'} */
export function useAppStatus() {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.getStatus);
}
