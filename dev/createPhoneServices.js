import Constants from 'expo-constants';
import { createExpoFilePart } from '../src/services/backup/createExpoFilePart';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { createDevBackupApi } from './createDevBackupApi';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createFakeClock } from './fakes/createFakeClock';

/** The device adapters, with the fake store, a movable clock and the local backup server. */
export function createPhoneServices() {
  const deviceServices = createDeviceServices();
  const clock = createFakeClock();
  const billing = createFakeBilling({ clock, network: deviceServices.network });
  const backupApi = createDevBackupApi({
    // `hostUri` is the address of the computer that serves the bundle.
    hostname: new URL(`http://${Constants.expoConfig.hostUri}`).hostname,
    network: deviceServices.network,
    createFilePart: createExpoFilePart,
  });
  return { ...deviceServices, clock, billing, backupApi };
}
