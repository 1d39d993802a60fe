import { act, screen } from '@testing-library/react-native';
import { buildProState } from '../builders/state';
import { advanceTime, renderApp } from '../drivers/app';
import { pressButton } from '../drivers/controls';

async function chooseDeniedCamera() {
  const services = await renderApp({ state: buildProState() });
  services.camera.setMode('denied');
  await pressButton('Gallery');
  await pressButton('Add photo');
  await pressButton(/^Camera/);
  return services;
}

describe('with the camera permission denied', () => {
  it('explains why the camera is needed and opens Settings', async () => {
    const { systemSettings } = await chooseDeniedCamera();
    await pressButton('Open Settings');

    expect(
      screen.getByText(/needs the camera only to take your progress photos/),
    ).toBeOnTheScreen();
    expect(systemSettings.getOpenCount()).toBe(1);
  });

  it('recovers when the user returns with the permission granted', async () => {
    const { appState, camera } = await chooseDeniedCamera();
    act(() => appState.setStatus('background'));
    camera.setMode('granted');
    act(() => appState.setStatus('active'));
    await advanceTime();
    await pressButton(/^Camera/);

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });
});
