import { createBackupApi } from '../backup/createBackupApi';
import { createExpoFilePart } from '../backup/createExpoFilePart';
import { parseBackupUrl } from '../backup/parseBackupUrl';
import { createUnavailableBilling } from '../billing';
import { createAppState } from './createAppState';
import { createBackButton } from './createBackButton';
import { createCamera } from './createCamera';
import { createCrypto } from './createCrypto';
import { createDeviceAuthentication } from './createDeviceAuthentication';
import { createDocumentPicker } from './createDocumentPicker';
import { createExportFiles } from './createExportFiles';
import { createHaptics } from './createHaptics';
import { createKeyValueStorage } from './createKeyValueStorage';
import { createNetworkStatus } from './createNetworkStatus';
import { createNotifications } from './createNotifications';
import { createPhotoFiles } from './createPhotoFiles';
import { createPhotoLibrary } from './createPhotoLibrary';
import { createScreenReader } from './createScreenReader';
import { createSecureStorage } from './createSecureStorage';
import { createSystemClock } from './createSystemClock';
import { createSystemSettings } from './createSystemSettings';
import { createWakeLock } from './createWakeLock';
import { NativeCameraPreview } from './NativeCameraPreview';
import { NativeDatePicker } from './NativeDatePicker';

function createHttpsBackupApi(backupUrl) {
  const baseUrl = parseBackupUrl(backupUrl);
  return createBackupApi({ baseUrl, fetch, createFilePart: createExpoFilePart });
}

/**
 * Returns the `services` of a phone. Each factory documents its contract. Without `backupUrl`,
 * `backupApi` is null and the app reports photo backup as unavailable.
 */
export function createDeviceServices({ backupUrl } = {}) {
  return {
    appState: createAppState(),
    backButton: createBackButton(),
    backupApi: backupUrl ? createHttpsBackupApi(backupUrl) : null,
    billing: createUnavailableBilling(),
    camera: createCamera(),
    CameraPreview: NativeCameraPreview,
    clock: createSystemClock(),
    crypto: createCrypto(),
    DatePicker: NativeDatePicker,
    deviceAuthentication: createDeviceAuthentication(),
    documentPicker: createDocumentPicker(),
    exportFiles: createExportFiles(),
    haptics: createHaptics(),
    keyValueStorage: createKeyValueStorage(),
    network: createNetworkStatus(),
    notifications: createNotifications(),
    photoFiles: createPhotoFiles(),
    photoLibrary: createPhotoLibrary(),
    screenReader: createScreenReader(),
    secureStorage: createSecureStorage(),
    systemSettings: createSystemSettings(),
    wakeLock: createWakeLock(),
  };
}
