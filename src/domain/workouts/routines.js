import { groupSets } from './workout';

/** Returns the `{ name, exercises }` that a routine stores and a repeated workout starts from. */
export function buildTemplate({ name, sets }) {
  const exercises = groupSets(sets).map((group) => ({
    exerciseId: group.exerciseId,
    setCount: group.sets.length,
  }));
  return { name, exercises };
}

/** Compares the exercises of two templates, including their order and set counts. */
export function hasSameExercises(first, second) {
  return (
    first.exercises.length === second.exercises.length &&
    first.exercises.every(
      ({ exerciseId, setCount }, index) =>
        exerciseId === second.exercises[index].exerciseId &&
        setCount === second.exercises[index].setCount,
    )
  );
}
