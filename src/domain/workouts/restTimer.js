import { clampNumber } from '../numbers';

export const REST_STEP_SECONDS = 15;
export const REST_DURATION_RANGE = { min: 15, max: 600 };

const IDLE_COUNTDOWN = { endsAt: null, pausedRemainingMs: null, extraSeconds: 0, exerciseId: null };

/**
 * A running timer has `endsAt`, a paused one `pausedRemainingMs`, and an idle one neither.
 * `exerciseId` is that of the set that started the countdown.
 */
const DEFAULT_REST_TIMER = {
  ...IDLE_COUNTDOWN,
  defaultSeconds: 90,
  secondsByExerciseId: {},
  hasRequestedPermission: false,
};

/** The stored `restTimer` is null until its first use. */
export function selectRestTimer({ restTimer }) {
  return restTimer ?? DEFAULT_REST_TIMER;
}

export function getRestSeconds(timer, exerciseId) {
  return timer.secondsByExerciseId[exerciseId] ?? timer.defaultSeconds;
}

export function getTotalMs(timer) {
  return (getRestSeconds(timer, timer.exerciseId) + timer.extraSeconds) * 1000;
}

export function getRemainingMs(timer, now) {
  if (timer.endsAt === null) {
    return timer.pausedRemainingMs ?? getTotalMs(timer);
  }
  return clampNumber(Date.parse(timer.endsAt) - now.getTime(), 0, getTotalMs(timer));
}

/** @returns {'idle' | 'running' | 'paused' | 'ended'} */
export function getTimerStatus(timer, now) {
  if (timer.endsAt === null) {
    return timer.pausedRemainingMs === null ? 'idle' : 'paused';
  }
  return getRemainingMs(timer, now) > 0 ? 'running' : 'ended';
}

function runTimer(timer, remainingMs, now) {
  const endsAt = new Date(now.getTime() + remainingMs).toISOString();
  return { ...timer, endsAt, pausedRemainingMs: null };
}

export function resetTimer(timer) {
  return { ...timer, ...IDLE_COUNTDOWN };
}

export function restartTimer(timer, now, exerciseId = timer.exerciseId) {
  const idleTimer = { ...resetTimer(timer), exerciseId };
  return runTimer(idleTimer, getTotalMs(idleTimer), now);
}

/** Starts an idle timer, resumes a paused one and restarts one that has ended. */
export function startTimer(timer, now) {
  const remainingMs = getRemainingMs(timer, now);
  return remainingMs > 0 ? runTimer(timer, remainingMs, now) : restartTimer(timer, now);
}

export function pauseTimer(timer, now) {
  return { ...timer, endsAt: null, pausedRemainingMs: getRemainingMs(timer, now) };
}

/** Adds REST_STEP_SECONDS to this countdown only. */
export function extendTimer(timer, now) {
  const remainingMs = getRemainingMs(timer, now) + REST_STEP_SECONDS * 1000;
  const extendedTimer = { ...timer, extraSeconds: timer.extraSeconds + REST_STEP_SECONDS };
  if (timer.endsAt !== null) {
    return runTimer(extendedTimer, remainingMs, now);
  }
  return timer.pausedRemainingMs === null
    ? extendedTimer
    : { ...extendedTimer, pausedRemainingMs: remainingMs };
}

/** An exercise that is set to the default duration follows the default again. */
function setRestSeconds(timer, { seconds, exerciseId }) {
  if (!exerciseId) {
    return { ...timer, defaultSeconds: seconds };
  }
  const secondsByExerciseId = { ...timer.secondsByExerciseId, [exerciseId]: seconds };
  if (seconds === timer.defaultSeconds) {
    delete secondsByExerciseId[exerciseId];
  }
  return { ...timer, secondsByExerciseId };
}

/**
 * `setting` is `{ seconds, exerciseId }`; without `exerciseId` it sets the default. A running
 * countdown keeps its elapsed time, and any other is reset.
 */
export function setTimerDuration(timer, setting, now) {
  const changedTimer = setRestSeconds(timer, setting);
  if (getTimerStatus(timer, now) !== 'running') {
    return resetTimer(changedTimer);
  }
  const elapsedMs = getTotalMs(timer) - getRemainingMs(timer, now);
  return runTimer(changedTimer, getTotalMs(changedTimer) - elapsedMs, now);
}
