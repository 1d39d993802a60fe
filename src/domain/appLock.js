const BACKGROUND_TIMEOUT_MS = 60_000;

export function isAppLocked({ isAppLockEnabled, isUnlocked }) {
  return isAppLockEnabled && !isUnlocked;
}

/**
 * `start` and `end` are clock readings, `{ wallMs, monotonicMs }`. Neither clock suffices alone:
 * the wall clock can be set back, and the monotonic clock pauses while the phone sleeps.
 */
export function hasLockTimeoutElapsed(start, end) {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= BACKGROUND_TIMEOUT_MS;
}
