import exercises from './exercises.json';
import starterRoutines from './starterRoutines.json';

describe('the starter routines', () => {
  it('refer only to library exercises', () => {
    const libraryIds = exercises.map(({ id }) => id);
    const entries = starterRoutines.flatMap((routine) => routine.exercises);

    expect(entries.filter(({ exerciseId }) => !libraryIds.includes(exerciseId))).toEqual([]);
  });
});
