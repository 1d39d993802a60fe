import { useMemo } from 'react';
import { useAppStore } from '../context/StoreContext';
import { findOpenPeriod } from '../domain/cycle/period';
import { getCurrentCycleStatus } from '../domain/cycle/phase';
import { predictNextPeriod } from '../domain/cycle/prediction';
import { useToday } from './useToday';

/** `status` and `prediction` are null until a period is logged. */
export function useCycleOverview() {
  const cycles = useAppStore((state) => state.cycles);
  const profile = useAppStore((state) => state.profile);
  const today = useToday();

  return useMemo(
    () => ({
      cycles,
      profile,
      today,
      status: getCurrentCycleStatus({ cycles, profile, today }),
      prediction: predictNextPeriod({ cycles, profile, today }),
      openPeriod: findOpenPeriod(cycles),
    }),
    [cycles, profile, today],
  );
}
