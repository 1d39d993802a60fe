import { useAppStore } from '../context/StoreContext';

/** Returns today's local date, which changes at midnight and on return to the foreground. */
export function useToday() {
  return useAppStore((state) => state.today);
}
