import { combineSubscriptions, subscribeToFields } from './subscriptions';

const RETRY_INTERVAL_MS = 5000;

/** Retries a failed storage write until it succeeds. */
export function startWriteRetryMonitor({ store, actions }) {
  let intervalId;

  function updateInterval({ hasWriteFailed }) {
    clearInterval(intervalId);
    if (hasWriteFailed) {
      intervalId = setInterval(actions.flushWrites, RETRY_INTERVAL_MS);
    }
  }

  updateInterval(store.getState());
  return combineSubscriptions([
    subscribeToFields(store, ['hasWriteFailed'], updateInterval),
    () => clearInterval(intervalId),
  ]);
}
