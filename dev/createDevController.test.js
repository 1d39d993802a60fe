import { createDevController } from './createDevController';
import { createFakeServices } from './fakes/createFakeServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

async function launchServices() {
  const services = createFakeServices();
  await createDevController(services).restoreSettings();
  return services;
}

describe('restoreSettings', () => {
  it('restores a permission that was granted on request', async () => {
    const services = await launchServices();
    await services.notifications.requestPermission();
    const reloadedServices = await launchServices();

    expect(await reloadedServices.notifications.getPermission()).toBe('granted');
  });
});
