const MAX_ATTEMPT_COUNT = 5;
const FIRST_RETRY_DELAY_MS = 2000;

/**
 * @typedef {object} Task
 * @property {string} key Identifies the task across calls of `listTasks`.
 * @property {() => Promise<void>} run On success, removes the task from `listTasks`.
 * @property {(isRejected: boolean) => void} [onFailure] Removes the task after its last attempt.
 *   A task without it is suspended until `retryTasks`.
 */

/** Runs the tasks of `listTasks()` in order, one at a time, with exponential backoff. */
export function createTaskRunner({ network, listTasks }) {
  const attemptCounts = new Map();
  const suspendedKeys = new Set();
  let lastRun = Promise.resolve();
  let backoffTimeoutId = null;
  let isStopped = false;

  function findNextTask() {
    if (isStopped || backoffTimeoutId !== null || !network.isConnected()) {
      return undefined;
    }
    return listTasks().find(({ key }) => !suspendedKeys.has(key));
  }

  function endBackoff() {
    clearTimeout(backoffTimeoutId);
    backoffTimeoutId = null;
    return runTasks();
  }

  function recordFailedAttempt({ key, onFailure = () => suspendedKeys.add(key) }, error) {
    const attemptCount = (attemptCounts.get(key) ?? 0) + 1;
    const isRejected = error.kind === 'rejected';
    if (isRejected || attemptCount === MAX_ATTEMPT_COUNT) {
      attemptCounts.delete(key);
      onFailure(isRejected);
    } else {
      attemptCounts.set(key, attemptCount);
      backoffTimeoutId = setTimeout(endBackoff, FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1));
    }
  }

  async function drainTasks() {
    for (let task = findNextTask(); task; task = findNextTask()) {
      try {
        await task.run();
        attemptCounts.delete(task.key);
      } catch (error) {
        // Time offline uses no attempts.
        if (network.isConnected() && !isStopped) {
          recordFailedAttempt(task, error);
        }
      }
    }
  }

  /** Resolves once no task is in flight and none can start now. */
  function runTasks() {
    lastRun = lastRun.then(drainTasks);
    return lastRun;
  }

  /** Like `runTasks`, but first resets every attempt count and restarts a stopped runner. */
  function retryTasks() {
    isStopped = false;
    attemptCounts.clear();
    suspendedKeys.clear();
    return endBackoff();
  }

  function stopTasks() {
    isStopped = true;
    clearTimeout(backoffTimeoutId);
  }

  return { runTasks, retryTasks, stopTasks };
}
