import { createSkipReport } from './createSkipReport';

describe('createSkipReport', () => {
  it('counts the items of a kind and keeps the first example', () => {
    const report = createSkipReport();
    report.addItem('invalidReps', { line: 4, value: '250' });
    report.addItem('invalidReps', { line: 9, value: 'ten' });

    expect(report.listEntries()).toEqual([
      {
        kind: 'invalidReps',
        count: 2,
        message: '2 sets skipped: reps must be a whole number from 1 to 200.',
        example: 'For example, “250” on line 4.',
      },
    ]);
  });

  it.each([
    [undefined, null],
    [{ value: 'soon' }, 'For example, “soon”.'],
    [{ value: [1] }, 'For example, “[1]”.'],
    [{ line: 3, value: '' }, 'For example, a blank on line 3.'],
    [{ value: 'a'.repeat(41) }, `For example, “${'a'.repeat(40)}…”.`],
  ])('formats the example %j', (example, expected) => {
    const report = createSkipReport();
    report.addItem('invalidDate', example);

    expect(report.listEntries()[0].example).toBe(expected);
  });
});
