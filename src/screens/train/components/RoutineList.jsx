import { ChipScroller } from '../../../components/ui';
import { useAppStore } from '../../../context/StoreContext';
import { RoutineCard } from './RoutineCard';

export function RoutineList() {
  const routines = useAppStore((state) => state.routines);
  if (routines.length === 0) {
    return null;
  }
  return (
    <ChipScroller>
      {routines.map((routine) => (
        <RoutineCard key={routine.id} routine={routine} isFullWidth={routines.length === 1} />
      ))}
    </ChipScroller>
  );
}
