import {
  extendTimer,
  getRemainingMs,
  getTimerStatus,
  pauseTimer,
  resetTimer,
  restartTimer,
  selectRestTimer,
  setTimerDuration,
  startTimer,
} from './restTimer';

const createInstant = (seconds) => new Date(seconds * 1000);
const RUNNING_TIMER = startTimer(selectRestTimer({ restTimer: null }), createInstant(0));

describe('the rest timer', () => {
  it('ends after 90 seconds by default', () => {
    const statuses = [89, 90].map((seconds) =>
      getTimerStatus(RUNNING_TIMER, createInstant(seconds)),
    );

    expect(statuses).toEqual(['running', 'ended']);
  });

  it('resumes from the time at which it was paused', () => {
    const timer = startTimer(pauseTimer(RUNNING_TIMER, createInstant(30)), createInstant(500));

    expect(getRemainingMs(timer, createInstant(510))).toBe(50_000);
  });

  it('resets to its duration', () => {
    expect(getRemainingMs(resetTimer(RUNNING_TIMER), createInstant(30))).toBe(90_000);
  });

  it.each([
    ['running', RUNNING_TIMER, 5, 100_000],
    ['paused', pauseTimer(RUNNING_TIMER, createInstant(30)), 200, 75_000],
    ['ended', RUNNING_TIMER, 200, 15_000],
    ['idle', resetTimer(RUNNING_TIMER), 200, 105_000],
  ])('adds 15 seconds while %s', (_status, timer, seconds, expectedMs) => {
    const now = createInstant(seconds);

    expect(getRemainingMs(extendTimer(timer, now), now)).toBe(expectedMs);
  });

  it('drops added time at the next restart', () => {
    const now = createInstant(10);

    expect(getRemainingMs(restartTimer(extendTimer(RUNNING_TIMER, now), now), now)).toBe(90_000);
  });

  it.each([
    ['squat', 180_000],
    ['curl', 90_000],
  ])('uses the duration of exercise %s', (exerciseId, expectedMs) => {
    const now = createInstant(30);
    const timer = setTimerDuration(RUNNING_TIMER, { seconds: 180, exerciseId: 'squat' }, now);

    expect(getRemainingMs(restartTimer(timer, now, exerciseId), now)).toBe(expectedMs);
  });

  it('stores no duration for an exercise that is set to the default', () => {
    const timer = { ...RUNNING_TIMER, secondsByExerciseId: { squat: 180 } };
    const setting = { seconds: 90, exerciseId: 'squat' };

    expect(setTimerDuration(timer, setting, createInstant(30)).secondsByExerciseId).toEqual({});
  });

  it('keeps the elapsed time when the duration changes', () => {
    const now = createInstant(30);

    expect(getRemainingMs(setTimerDuration(RUNNING_TIMER, { seconds: 180 }, now), now)).toBe(
      150_000,
    );
  });
});
