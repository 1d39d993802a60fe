import { groupWorkouts } from '../groupWorkouts';

const UNITS_BY_WEIGHT_COLUMN = {
  'Weight (kg)': 'kg',
  'Weight (lbs)': 'lb',
  kg: 'kg',
  lbs: 'lb',
  Weight: null,
  Gewicht: null,
  Poids: null,
  Peso: null,
};
const SECONDS_PATTERN = /^(\d+(?:[.,]\d{3})*)(?:[.,]00?)?$/;
const DURATION_PATTERN = /^(?:(\d+)h)?(?:(\d+)m(?:in)?)?(?:(\d+)s)?$/i;

/** Parses "2176", "2,176", "35m" or "1h 5min". Returns NaN for any other non-empty `text`. */
function parseDurationSeconds(text) {
  const compactText = text.replace(/\s/g, '');
  const secondsMatch = SECONDS_PATTERN.exec(compactText);
  if (secondsMatch) {
    return Number(secondsMatch[1].replace(/[.,]/g, ''));
  }
  const match = DURATION_PATTERN.exec(compactText);
  if (!match) {
    return NaN;
  }
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

function parseEnd({ row, startTimestamp }) {
  return startTimestamp + parseDurationSeconds(row.end) * 1000;
}

/** Removes the rest timer rows and flags the note rows. */
function listWorkoutRows(rows, report) {
  const workoutRows = [];
  for (const row of rows) {
    const setOrder = row.setOrder.toLowerCase();
    if (setOrder === 'rest timer') {
      report.addItem('restTimer');
    } else {
      workoutRows.push(setOrder === 'note' ? { ...row, isNote: true } : row);
    }
  }
  return workoutRows;
}

export const strongFormat = {
  source: 'Strong',
  requiredColumns: {
    start: ['Date', 'Datum', 'Data'],
    title: ['Workout Name', "Nom de l'entraînement", 'Nome do treino'],
    exerciseName: ['Exercise Name', 'Name der Übung', "Nom de l'exercice", 'Nome do exercício'],
    setOrder: ['Set Order', 'Reihenfolge festlegen', 'Ordre de la série', 'Ordem da série'],
    weight: Object.keys(UNITS_BY_WEIGHT_COLUMN),
    reps: ['Reps', 'Wiederh.'],
  },
  optionalColumns: {
    end: ['Duration (sec)', 'Duration', 'Workout Duration', 'Dauer', 'Durée', 'Duração'],
    unit: ['Weight Unit'],
    exerciseNote: ['Notes', 'Notizen', 'Notas'],
    workoutNote: ['Workout Notes', 'Workout-Notizen', "Notes d'entraînement", 'Notas do treino'],
  },
  parse({ rows, columns }, context) {
    const headerUnit = UNITS_BY_WEIGHT_COLUMN[columns.weight.name];
    const workoutRows = listWorkoutRows(rows, context.report);
    return groupWorkouts({ rows: workoutRows, headerUnit, parseEnd }, context);
  },
};
