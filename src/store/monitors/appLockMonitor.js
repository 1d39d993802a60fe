import { hasLockTimeoutElapsed, isAppLocked } from '../../domain/appLock';
import { combineSubscriptions, subscribeToFields } from './subscriptions';

/** Locks after a minute in the background, and prompts once for each launch or return. */
export function startAppLockMonitor({ store, actions, services }) {
  const { appState, clock } = services;
  let backgroundStart = null;
  let shouldPrompt = true;

  function readClocks() {
    return { wallMs: clock.getNow().getTime(), monotonicMs: clock.getMonotonicMs() };
  }

  function handleBackground() {
    backgroundStart ??= readClocks();
    // Android's passcode prompt can be another activity; prompting on return from it would loop.
    shouldPrompt = !store.getState().isAuthenticating;
  }

  function handleForeground() {
    if (backgroundStart && hasLockTimeoutElapsed(backgroundStart, readClocks())) {
      store.setState({ isUnlocked: false });
    }
    const isPromptDue = shouldPrompt && isAppLocked(store.getState());
    backgroundStart = null;
    shouldPrompt = false;
    if (isPromptDue) {
      actions.unlockApp();
    }
  }

  // `inactive` is ignored: the prompt itself causes it on iOS.
  function handleStatus(status) {
    if (status === 'background') {
      handleBackground();
    } else if (status === 'active') {
      handleForeground();
    }
  }

  // Time spent in a prompt that succeeds is not an absence.
  function restartTimeout() {
    backgroundStart &&= readClocks();
  }

  handleStatus(appState.getStatus());
  return combineSubscriptions([
    appState.subscribe(handleStatus),
    subscribeToFields(store, ['isUnlocked'], restartTimeout),
  ]);
}
