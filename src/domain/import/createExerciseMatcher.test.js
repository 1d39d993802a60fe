import libraryExercises from '../../data/exercises.json';
import { createExerciseMatcher } from './createExerciseMatcher';

describe('createExerciseMatcher', () => {
  it.each(['Back squat', 'Squat (Barbell)', ' SQUAT(barbell) '])('matches "%s"', (name) => {
    expect(createExerciseMatcher([])(name).name).toBe('Back squat');
  });

  it.each(['Squat', 'Back squats', 'Pull Up (Weighted)', ''])('returns null for "%s"', (name) => {
    expect(createExerciseMatcher([])(name)).toBeNull();
  });

  it.each(['Dragon flag', 'Squat (Barbell)', 'Back squat'])(
    'prefers the custom exercise %s',
    (name) => {
      expect(createExerciseMatcher([{ id: 'custom', name }])(name).id).toBe('custom');
    },
  );

  it('returns null for an alias of two exercises', () => {
    const findExercise = createExerciseMatcher([{ name: 'Staggered RDL', aliases: ['RDL'] }]);

    expect(findExercise('RDL')).toBeNull();
  });

  it('matches every library name and alias to its own exercise', () => {
    const findExercise = createExerciseMatcher([]);
    const mismatchedNames = libraryExercises.flatMap(({ id, name, aliases }) =>
      [name, ...aliases].filter((candidate) => findExercise(candidate)?.id !== id),
    );

    expect(mismatchedNames).toEqual([]);
  });
});
