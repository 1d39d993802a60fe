import { RuleError } from '../../domain/RuleError';
import { buildStorageKey } from '../persistence/storageFormat';

/** An unreadable or invalid value counts as enabled. */
async function readAppLockSetting(keyValueStorage) {
  try {
    const [[, text]] = await keyValueStorage.getItems([buildStorageKey('isAppLockEnabled')]);
    return text !== null && text !== 'false';
  } catch {
    return true;
  }
}

export function createAppLockActions({ store, services }) {
  /** Resolves to the result of `authenticateUser`, or to `failed` while another prompt is open. */
  async function requestAuthentication(promptMessage) {
    if (store.getState().isAuthenticating) {
      return 'failed';
    }
    store.setState({ isAuthenticating: true });
    const result = await services.deviceAuthentication
      .authenticateUser(promptMessage)
      .catch(() => 'failed');
    store.setState(({ isUnlocked }) => ({
      isAuthenticating: false,
      isPasscodeMissing: result === 'noPasscode',
      // `noPasscode` also unlocks, because no later prompt could succeed.
      isUnlocked: isUnlocked || result !== 'failed',
    }));
    return result;
  }

  function unlockApp() {
    return requestAuthentication('Unlock Phasewell');
  }

  async function setAppLockEnabled(isAppLockEnabled) {
    const result = await requestAuthentication(
      isAppLockEnabled ? 'Turn on app lock' : 'Turn off app lock',
    );
    if (result === 'failed') {
      throw new RuleError(
        'authenticationFailed',
        'We couldn’t confirm it’s you, so app lock hasn’t changed.',
      );
    }
    if (result === 'noPasscode' && isAppLockEnabled) {
      throw new RuleError('noPasscode', 'Set a passcode in your phone’s Settings to use app lock.');
    }
    store.setState({ isAppLockEnabled });
  }

  /** After a failed hydration, reads the setting alone, so that the recovery screen is locked. */
  async function recoverAppLockSetting() {
    if (!store.getState().isHydrated) {
      store.setState({ isAppLockEnabled: await readAppLockSetting(services.keyValueStorage) });
    }
  }

  return { unlockApp, setAppLockEnabled, recoverAppLockSetting };
}
