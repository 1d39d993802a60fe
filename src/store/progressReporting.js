const MAX_BLOCKING_MS = 50;
const WRITE_POLL_INTERVAL_MS = 100;
// Two frames: React renders in a task of its own, and the result is painted after that.
const PAINT_DELAY_MS = 32;

function waitForTimeout(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Lets a pending state update reach the screen before synchronous work blocks the thread. */
export function waitForPaint() {
  return waitForTimeout(PAINT_DELAY_MS);
}

/**
 * Returns `reportProgress(progress)` for a long loop to await. Once per `MAX_BLOCKING_MS` it calls
 * `onProgress` and yields to the event loop. It rejects after `signal` has been aborted.
 */
export function createProgressReporter({ clock, onProgress, signal }) {
  let lastYieldMs = clock.getMonotonicMs();
  return async (progress) => {
    if (clock.getMonotonicMs() - lastYieldMs >= MAX_BLOCKING_MS) {
      onProgress(progress);
      await waitForTimeout(0);
      lastYieldMs = clock.getMonotonicMs();
    }
    if (signal?.aborted) {
      throw new Error('signal was aborted');
    }
  };
}

/** Resolves as `flushWrites` does, and meanwhile calls `onProgress` with the fraction written. */
export async function flushWithProgress(storage, onProgress) {
  const totalCount = Math.max(1, storage.countPendingWrites());
  const intervalId = setInterval(
    () => onProgress(Math.max(0, 1 - storage.countPendingWrites() / totalCount)),
    WRITE_POLL_INTERVAL_MS,
  );
  const isStored = await storage.flushWrites();
  clearInterval(intervalId);
  return isStored;
}
