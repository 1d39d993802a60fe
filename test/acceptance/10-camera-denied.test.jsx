import { screen } from '@testing-library/react-native';
import { buildProState } from '../builders/state';
import { renderApp, setAppStatus } from '../drivers/app';
import { pressButton } from '../drivers/controls';

async function chooseDeniedCamera() {
  const services = await renderApp({ state: buildProState() });
  services.camera.setMode('denied');
  await pressButton('Gallery');
  await pressButton('Add photo');
  await pressButton(/^Camera/);
  return services;
}

describe('Gallery with the camera permission denied', () => {
  it('explains why the camera is needed', async () => {
    await chooseDeniedCamera();

    expect(
      screen.getByText(/needs the camera only to take your progress photos/),
    ).toBeOnTheScreen();
  });

  it('opens Settings from its button', async () => {
    const { systemSettings } = await chooseDeniedCamera();
    await pressButton('Open Settings');

    expect(systemSettings.getOpenCount()).toBe(1);
  });

  it('recovers when the user returns with the permission granted', async () => {
    const services = await chooseDeniedCamera();
    await setAppStatus(services, 'background');
    services.camera.setMode('granted');
    await setAppStatus(services, 'active');
    await pressButton(/^Camera/);

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });
});
