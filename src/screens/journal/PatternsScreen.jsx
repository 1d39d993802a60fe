import { ProScreen } from '../../components/pro/ProScreen';
import { EmptyState, StackHeader } from '../../components/ui';
import { useAppStore } from '../../context/StoreContext';
import { MAX_RECENT_CYCLE_COUNT } from '../../domain/patterns/recentCycles';
import { PatternSections } from './components/PatternSections';

function describeCycleRange(cycleCount) {
  if (cycleCount === 0) {
    return null;
  }
  return cycleCount === 1
    ? 'Your current cycle'
    : `Your last ${Math.min(cycleCount, MAX_RECENT_CYCLE_COUNT)} cycles, including this one`;
}

export function PatternsScreen({ navigation }) {
  const cycleCount = useAppStore((state) => state.cycles.length);
  const header = <StackHeader title="Patterns" subtitle={describeCycleRange(cycleCount)} />;

  return (
    <ProScreen feature="journal" header={header}>
      {cycleCount > 0 ? (
        <PatternSections />
      ) : (
        <EmptyState
          icon="analytics"
          title="Patterns start with a period"
          message="Add one, and your moods, workouts and meals are sorted by phase."
          action={{ label: 'Add a period', onPress: () => navigation.navigate('CycleEditor') }}
        />
      )}
    </ProScreen>
  );
}
