import { groupWorkouts } from '../groupWorkouts';

const UNITS_BY_WEIGHT_COLUMN = { weight_kg: 'kg', weight_lbs: 'lb' };

function parseEnd({ row, parseDateCell }) {
  return parseDateCell(row.end, row.line)?.timestamp ?? NaN;
}

export const hevyFormat = {
  source: 'Hevy',
  requiredColumns: {
    start: ['start_time'],
    title: ['title'],
    exerciseName: ['exercise_title'],
    weight: Object.keys(UNITS_BY_WEIGHT_COLUMN),
    reps: ['reps'],
  },
  optionalColumns: {
    end: ['end_time'],
    exerciseNote: ['exercise_notes'],
    workoutNote: ['description'],
  },
  parse({ rows, columns }, context) {
    const headerUnit = UNITS_BY_WEIGHT_COLUMN[columns.weight.name];
    return groupWorkouts({ rows, headerUnit, parseEnd }, context);
  },
};
