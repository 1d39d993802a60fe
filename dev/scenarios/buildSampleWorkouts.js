import libraryExercises from '../../src/data/exercises.json';
import { findByName } from '../../src/domain/lists';
import { addRecords } from '../../src/domain/monthlyRecords';

const SKIP_PROBABILITY = 0.05;
const NOTE_PROBABILITY = 0.15;
const NOTES = [
  'Felt strong today.',
  'Slept badly, so I took longer rests.',
  'Busy gym.\nUsed the rack by the window, safety bars on 7.',
];

function defineExercise(name, setCount, reps, startWeight, weightStep) {
  return {
    exerciseId: findByName(libraryExercises, name).id,
    setCount,
    reps,
    startWeight,
    weightStep,
  };
}

/** `weekday` is that of `Date.getDay`. */
const PROGRAMS = [
  {
    name: 'Lower body',
    weekday: 1,
    startTime: '18:10',
    exercises: [
      defineExercise('Back squat', 4, 8, 37.5, 2.5),
      defineExercise('Romanian deadlift', 4, 10, 32.5, 2.5),
      defineExercise('Leg press', 4, 10, 60, 5),
      defineExercise('Lying leg curl', 4, 12, 17.5, 2.5),
      defineExercise('Hanging knee raise', 4, 8, 0, 1),
    ],
  },
  {
    name: 'Upper body',
    weekday: 2,
    startTime: '07:15',
    exercises: [
      defineExercise('Bench press', 4, 8, 25, 2.5),
      defineExercise('Assisted pull-up', 4, 6, 35, -2.5),
      defineExercise('Seated cable row', 4, 10, 25, 2.5),
      defineExercise('Seated dumbbell shoulder press', 3, 10, 7, 1),
      defineExercise('Dumbbell curl', 3, 12, 5, 1),
      defineExercise('Rope pushdown', 3, 12, 12.5, 1.25),
    ],
  },
  {
    name: 'Glutes and core',
    weekday: 4,
    startTime: '18:30',
    exercises: [
      defineExercise('Hip thrust', 5, 10, 52.5, 2.5),
      defineExercise('Bulgarian split squat', 4, 8, 12, 2),
      defineExercise('Cable kickback', 4, 12, 7.5, 1.25),
      defineExercise('Hip abduction', 4, 14, 30, 2.5),
      defineExercise('Dead bug', 3, 10, 0, 1),
    ],
  },
  {
    name: 'Full body',
    weekday: 5,
    startTime: '12:20',
    exercises: [
      defineExercise('Deadlift', 4, 5, 50, 2.5),
      defineExercise('Overhead press', 4, 8, 17.5, 1.25),
      defineExercise('Lat pulldown', 4, 10, 27.5, 2.5),
      defineExercise('Goblet squat', 4, 10, 14, 2),
      defineExercise('Push-up', 4, 7, 0, 1),
    ],
  },
];

/** Strength grows quickly at first: by about a third in six months, and doubles in ten years. */
function calculateStrengthFactor(dayIndex) {
  return 1 + 0.27 * Math.log(1 + dayIndex / 90);
}

/** A negative `weightStep` marks assistance, which falls as strength grows. */
function buildSets(
  { exerciseId, setCount, reps, startWeight, weightStep },
  strengthFactor,
  random,
) {
  const exactWeight =
    weightStep < 0 ? startWeight / strengthFactor ** 2 : startWeight * strengthFactor;
  const stepCount = exactWeight / weightStep;
  const weight = Math.floor(stepCount) * weightStep;
  // Reps rise at one weight until the next step is reached.
  const extraReps =
    weight === 0 ? reps * (strengthFactor ** 2 - 1) : (stepCount - Math.floor(stepCount)) * 2;
  const firstSetReps = Math.round(reps + extraReps - random.drawFraction());
  return Array.from({ length: setCount }, (_, index) => ({
    exerciseId,
    reps: firstSetReps - Math.floor(index / 2),
    weight,
    unit: 'kg',
  }));
}

function buildWorkout({ program, date, dayIndex, getPhase, random }) {
  const id = random.drawUuid();
  const startTime = Date.parse(`${date}T${program.startTime}`);
  const endedAt = new Date(startTime + random.drawInteger(44, 59) * 60_000).toISOString();
  const sets = program.exercises
    .flatMap((exercise) => buildSets(exercise, calculateStrengthFactor(dayIndex), random))
    .map((set, order) => ({ id: `${id.slice(0, -4)}${1000 + order}`, order, ...set }));
  return {
    id,
    name: program.name,
    date,
    startedAt: new Date(startTime).toISOString(),
    endedAt,
    status: 'finished',
    phase: getPhase(date),
    note: random.drawFraction() < NOTE_PROBABILITY ? random.drawItem(NOTES) : null,
    updatedAt: endedAt,
    sets,
  };
}

/** Returns up to four workouts a week until yesterday, and a routine for each of them. */
export function buildSampleWorkouts({ dates, getPhase, random }) {
  const workouts = dates.slice(0, -1).flatMap((date, dayIndex) => {
    const weekday = new Date(date).getUTCDay();
    const program = PROGRAMS.find((candidate) => candidate.weekday === weekday);
    const isTrainingDay = program && random.drawFraction() > SKIP_PROBABILITY;
    return isTrainingDay ? [buildWorkout({ program, date, dayIndex, getPhase, random })] : [];
  });
  const routines = PROGRAMS.map(({ name, exercises }) => ({
    id: random.drawUuid(),
    name,
    exercises: exercises.map(({ exerciseId, setCount }) => ({ exerciseId, setCount })),
  }));
  return { workouts: addRecords({}, workouts), routines };
}
