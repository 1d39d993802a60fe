import { useMemo } from 'react';
import { useAppStore } from '../../context/StoreContext';
import { getInitialValues } from '../../domain/journal/drafts';
import { findEntryOn } from '../../domain/journal/entry';

/** Returns the `storedEntry` of `date`, or null, and the editor's `initialValues` for that date. */
export function useStoredEntry(date) {
  const journalEntries = useAppStore((state) => state.journalEntries);
  const cycles = useAppStore((state) => state.cycles);
  const profile = useAppStore((state) => state.profile);

  return useMemo(
    () => ({
      storedEntry: findEntryOn(journalEntries, date),
      initialValues: getInitialValues({ journalEntries, cycles, profile }, date),
    }),
    [journalEntries, cycles, profile, date],
  );
}
