import { useNavigation } from '@react-navigation/native';
import { Button, ScrollableRow, SectionTitle } from '../../../components/ui';
import { useAppStore } from '../../../context/StoreContext';
import STARTER_ROUTINES from '../../../data/starterRoutines.json';
import { useAccessLevel } from '../../../hooks/useAccessLevel';
import { RoutineCard } from './RoutineCard';

const BLANK_ROUTINE = { name: '', exercises: [] };

/** The stored routines, or the starter routines until there is one. */
export function RoutineList() {
  const navigation = useNavigation();
  const storedRoutines = useAppStore((state) => state.routines);
  const isLapsed = useAccessLevel() === 'lapsed';
  const hasStoredRoutines = storedRoutines.length > 0;
  if (!hasStoredRoutines && isLapsed) {
    return null;
  }

  const routines = hasStoredRoutines ? storedRoutines : STARTER_ROUTINES;
  return (
    <>
      <SectionTitle
        title={hasStoredRoutines ? 'Routines' : 'Routines to try'}
        trailing={
          <Button
            label="Create"
            aria-label="Create routine"
            variant="text"
            isCompact
            isDisabled={isLapsed}
            onPress={() => navigation.navigate('RoutineEditor', { routine: BLANK_ROUTINE })}
          />
        }
      />
      <ScrollableRow>
        {routines.map((routine) => (
          <RoutineCard
            key={routine.id ?? routine.name}
            routine={routine}
            isFullWidth={routines.length === 1}
          />
        ))}
      </ScrollableRow>
    </>
  );
}
