import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Chip,
  EmptyState,
  ScreenList,
  ScrollableRow,
  SearchField,
} from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { createExerciseSearch, MUSCLE_GROUPS } from '../../../domain/workouts/exercises';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { SectionedListItem } from './SectionedListItem';

/** Returns `{ exercise, section }` items. Featured exercises come first, in their own section. */
function buildItems(exercises, featuredIds, featuredTitle) {
  const featuredExercises = exercises.filter(({ id }) => featuredIds.includes(id));
  const otherExercises = exercises.filter(({ id }) => !featuredIds.includes(id));
  return [
    ...featuredExercises.map((exercise) => ({ exercise, section: featuredTitle })),
    ...otherExercises.map((exercise) => ({ exercise, section: 'Library' })),
  ];
}

/** Filters `exercises` by name and muscle group. `onCreate` receives `{ name, muscleGroup }`. */
export function ExerciseSearchList({
  exercises,
  featuredIds,
  featuredTitle,
  renderExercise,
  onCreate,
}) {
  const isReadOnly = useIsReadOnly();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [muscleGroup, setMuscleGroup] = useState(null);
  const deferredQuery = useDeferredValue(query.trim());
  const searchExercises = useMemo(() => createExerciseSearch(exercises), [exercises]);

  const items = useMemo(() => {
    const matches = searchExercises(deferredQuery).filter(
      (exercise) => !muscleGroup || exercise.muscleGroup === muscleGroup,
    );
    return buildItems(matches, featuredIds, featuredTitle);
  }, [searchExercises, deferredQuery, muscleGroup, featuredIds, featuredTitle]);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [deferredQuery, muscleGroup]);

  const createAction = {
    label: 'Create exercise',
    icon: 'add',
    isDisabled: isReadOnly,
    onPress: () => onCreate({ name: query.trim(), muscleGroup }),
  };
  const emptyMessage = muscleGroup
    ? `Nothing matches under ${muscleGroup}. Try All, or create your own.`
    : 'Try another name, or create your own.';

  function renderItem({ item, index }) {
    return (
      <SectionedListItem
        title={item.section}
        isFirst={items[index - 1]?.section !== item.section}
        isLast={items[index + 1]?.section !== item.section}
      >
        {renderExercise(item.exercise)}
      </SectionedListItem>
    );
  }

  return (
    <>
      <View style={styles.filters}>
        <SearchField label="Search exercises" value={query} onChange={setQuery} />
        <ScrollableRow>
          {[null, ...MUSCLE_GROUPS].map((group) => (
            <Chip
              key={group ?? 'All'}
              label={group ?? 'All'}
              role="radio"
              aria-checked={group === muscleGroup}
              isSelected={group === muscleGroup}
              onPress={() => setMuscleGroup(group)}
            />
          ))}
        </ScrollableRow>
      </View>
      <ScreenList
        ref={listRef}
        data={items}
        keyExtractor={({ exercise }) => exercise.id}
        renderItem={renderItem}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No exercises found"
            message={emptyMessage}
            action={createAction}
          />
        }
        ListFooterComponent={items.length > 0 ? <Button variant="text" {...createAction} /> : null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs, gap: spacing.sm },
});
