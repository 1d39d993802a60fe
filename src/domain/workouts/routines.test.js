import { ROUTINE } from '../../../test/builders/workouts';
import { hasSameExercises } from './routines';

describe('hasSameExercises', () => {
  const [squat, benchPress] = ROUTINE.exercises;

  it.each([
    [true, 'equal lists', [{ ...squat }, { ...benchPress }]],
    [false, 'another order', [benchPress, squat]],
    [false, 'another set count', [squat, { ...benchPress, setCount: 5 }]],
    [false, 'a missing exercise', [squat]],
  ])('is %s for %s', (expected, _description, exercises) => {
    expect(hasSameExercises(ROUTINE, { exercises })).toBe(expected);
  });
});
