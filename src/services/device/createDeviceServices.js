import { createUnavailableBilling } from '../billing';
import { createAppState } from './createAppState';
import { createBackButton } from './createBackButton';
import { createCrypto } from './createCrypto';
import { createDeviceAuthentication } from './createDeviceAuthentication';
import { createExportFiles } from './createExportFiles';
import { createHaptics } from './createHaptics';
import { createKeyValueStorage } from './createKeyValueStorage';
import { createNetworkStatus } from './createNetworkStatus';
import { createNotifications } from './createNotifications';
import { createSystemClock } from './createSystemClock';
import { createSystemSettings } from './createSystemSettings';
import { createWakeLock } from './createWakeLock';
import { NativeDatePicker } from './NativeDatePicker';

/** Returns the `services` of a phone. Each factory documents its contract. */
export function createDeviceServices() {
  return {
    appState: createAppState(),
    backButton: createBackButton(),
    billing: createUnavailableBilling(),
    clock: createSystemClock(),
    crypto: createCrypto(),
    DatePicker: NativeDatePicker,
    deviceAuthentication: createDeviceAuthentication(),
    exportFiles: createExportFiles(),
    haptics: createHaptics(),
    keyValueStorage: createKeyValueStorage(),
    network: createNetworkStatus(),
    notifications: createNotifications(),
    systemSettings: createSystemSettings(),
    wakeLock: createWakeLock(),
  };
}
