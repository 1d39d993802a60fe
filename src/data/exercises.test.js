import { EQUIPMENT_LABELS, MUSCLE_GROUPS } from '../domain/workouts/exercises';
import exercises from './exercises.json';

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('the exercise library', () => {
  it('has at least 100 exercises', () => {
    expect(exercises.length).toBeGreaterThanOrEqual(100);
  });

  it('has unique ids', () => {
    expect(listDuplicates(exercises.map(({ id }) => id))).toEqual([]);
  });

  it('gives no name or alias to two exercises', () => {
    const names = exercises.flatMap(({ name, aliases }) => [
      ...new Set([name, ...aliases].map((text) => text.toLowerCase())),
    ]);

    expect(listDuplicates(names)).toEqual([]);
  });

  it('covers every equipment type', () => {
    expect(new Set(exercises.map(({ equipment }) => equipment))).toEqual(
      new Set(Object.keys(EQUIPMENT_LABELS)),
    );
  });

  it('uses only muscle groups that have a filter', () => {
    expect(exercises.filter(({ muscleGroup }) => !MUSCLE_GROUPS.includes(muscleGroup))).toEqual([]);
  });

  it('has the four sections in every how-to', () => {
    const pattern =
      /^### Set up\n\n.+### Steps\n\n1\. .+### Common mistake\n\n.+### Easier option\n\n.+/s;

    expect(exercises.filter(({ howTo }) => !pattern.test(howTo))).toEqual([]);
  });

  it('repeats no paragraph between how-tos', () => {
    const paragraphs = exercises
      .flatMap(({ howTo }) => howTo.split('\n\n'))
      .filter((paragraph) => !paragraph.startsWith('###'));

    expect(listDuplicates(paragraphs)).toEqual([]);
  });
});
