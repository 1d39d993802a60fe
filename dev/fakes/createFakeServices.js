import { createFakeAppState } from './createFakeAppState';
import { createFakeBackButton } from './createFakeBackButton';
import { createFakeBilling } from './createFakeBilling';
import { createFakeClock } from './createFakeClock';
import { createFakeDeviceAuthentication } from './createFakeDeviceAuthentication';
import { createFakeExportFiles } from './createFakeExportFiles';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeKeyValueStorage } from './createFakeKeyValueStorage';
import { createFakeNetworkStatus } from './createFakeNetworkStatus';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakeSystemSettings } from './createFakeSystemSettings';
import { createFakeWakeLock } from './createFakeWakeLock';
import { createWebCrypto } from './createWebCrypto';

/**
 * Returns in-memory `services` for tests and the browser preview. A fake with `modes` and
 * `setMode` gets a switch in the dev panel; its first mode is the default.
 */
export function createFakeServices() {
  const clock = createFakeClock();
  const network = createFakeNetworkStatus();
  return {
    appState: createFakeAppState(),
    backButton: createFakeBackButton(),
    billing: createFakeBilling({ clock, network }),
    clock,
    crypto: createWebCrypto(),
    deviceAuthentication: createFakeDeviceAuthentication(),
    exportFiles: createFakeExportFiles(),
    haptics: createFakeHaptics(),
    keyValueStorage: createFakeKeyValueStorage(),
    network,
    notifications: createFakeNotifications(),
    systemSettings: createFakeSystemSettings(),
    wakeLock: createFakeWakeLock(),
  };
}
