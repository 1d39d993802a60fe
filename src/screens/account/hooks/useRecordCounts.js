import { useShallow } from 'zustand/react/shallow';
import { countRecordsByKind } from '../../../components/recordCounts/recordKinds';
import { useAppStore } from '../../../context/StoreContext';
import { listLoggedSets } from '../../../domain/workouts/blocks';

function selectRecordCounts(state) {
  const counts = countRecordsByKind(state);
  const hasActiveSets = listLoggedSets(state.activeWorkout?.blocks ?? []).length > 0;
  return hasActiveSets ? { ...counts, workouts: counts.workouts + 1 } : counts;
}

/** Counts the stored records by kind. An active workout counts once it has a logged set. */
export function useRecordCounts() {
  return useAppStore(useShallow(selectRecordCounts));
}
