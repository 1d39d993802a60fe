import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createFakeClock } from './fakes/createFakeClock';

/** The device adapters, with the fake store and a clock that the dev panel can move. */
export function createPhoneServices() {
  const deviceServices = createDeviceServices();
  const clock = createFakeClock();
  const billing = createFakeBilling({ clock, network: deviceServices.network });
  return { ...deviceServices, clock, billing };
}
