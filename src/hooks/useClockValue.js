import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

const POLL_INTERVAL_MS = 250;

function subscribeToTicks(listener) {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the primitive `selectValue(now)`, and renders again only when it changes. */
export function useClockValue(selectValue) {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock.getNow()));
}
