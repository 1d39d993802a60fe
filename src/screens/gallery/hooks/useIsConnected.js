import { useSyncExternalStore } from 'react';
import { useServices } from '../../../context/ServicesContext';

export function useIsConnected() {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isConnected);
}
