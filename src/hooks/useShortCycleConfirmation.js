import { useDialogs } from '../context/DialogContext';
import { useAppStore } from '../context/StoreContext';
import { MIN_CYCLE_LENGTH } from '../domain/cycle/cycleLength';
import { findNearbyCycle } from '../domain/cycle/period';
import { formatShortDate } from '../domain/dateFormats';
import { countDaysBetween } from '../domain/dates';
import { formatCount } from '../domain/numbers';

/** Returns a function that asks about a start within 21 days of another, and resolves to a boolean. */
export function useShortCycleConfirmation() {
  const cycles = useAppStore((state) => state.cycles);
  const { requestConfirmation } = useDialogs();

  return async function confirmShortCycle({ id, startDate }) {
    const nearbyCycle = findNearbyCycle(cycles, { id, startDate });
    if (!nearbyCycle) {
      return true;
    }
    const dayCount = Math.abs(countDaysBetween(nearbyCycle.startDate, startDate));
    return requestConfirmation({
      icon: 'water',
      title: 'Is this a separate period?',
      message: `It starts only ${formatCount(dayCount, 'day')} from the one on ${formatShortDate(nearbyCycle.startDate)}. A cycle under ${MIN_CYCLE_LENGTH} days is left out of your average.`,
      confirmLabel: 'Yes, log it',
    });
  };
}
