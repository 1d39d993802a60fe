import { createFakeAppState } from './createFakeAppState';
import { createFakeBackButton } from './createFakeBackButton';
import { createFakeBackupApi } from './createFakeBackupApi';
import { createFakeBilling } from './createFakeBilling';
import { createFakeClock } from './createFakeClock';
import { createFakeDeviceAuthentication } from './createFakeDeviceAuthentication';
import { createFakeDocumentPicker } from './createFakeDocumentPicker';
import { createFakeExportFiles } from './createFakeExportFiles';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeKeyValueStorage } from './createFakeKeyValueStorage';
import { createFakeNetworkStatus } from './createFakeNetworkStatus';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePermission } from './createFakePermission';
import { createFakePhotoFiles } from './createFakePhotoFiles';
import { createFakePhotoLibrary } from './createFakePhotoLibrary';
import { createFakeScreenReader } from './createFakeScreenReader';
import { createFakeSecureStorage } from './createFakeSecureStorage';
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
  const backupApi = createFakeBackupApi();
  network.subscribe((isConnected) => backupApi.setFailure(isConnected ? null : 'offline'));
  return {
    appState: createFakeAppState(),
    backButton: createFakeBackButton(),
    backupApi,
    billing: createFakeBilling({ clock, network }),
    camera: createFakePermission(),
    clock,
    crypto: createWebCrypto(),
    deviceAuthentication: createFakeDeviceAuthentication(),
    documentPicker: createFakeDocumentPicker(),
    exportFiles: createFakeExportFiles(),
    haptics: createFakeHaptics(),
    keyValueStorage: createFakeKeyValueStorage(),
    network,
    notifications: createFakeNotifications(),
    photoFiles: createFakePhotoFiles(),
    photoLibrary: createFakePhotoLibrary({ clock }),
    screenReader: createFakeScreenReader(),
    secureStorage: createFakeSecureStorage(),
    systemSettings: createFakeSystemSettings(),
    wakeLock: createFakeWakeLock(),
  };
}
