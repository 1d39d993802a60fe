import { act, render, screen } from '@testing-library/react-native';
import { fakeComponents } from '../../dev/fakes/fakeComponents';
import { App } from '../../src/App';
import { createTestServices } from './services';

/** Advances the clock and the timers, and lets pending promises and renders finish. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(services) {
  render(<App services={{ ...services, ...fakeComponents }} />);
  await advanceTime();
}

/** Launches the whole app with the options of `createTestServices`, and returns the services. */
export async function renderApp(options) {
  const services = await createTestServices(options);
  await launchApp(services);
  return services;
}

/** Kills the app and opens it again. */
export async function relaunchApp(services) {
  screen.unmount();
  await launchApp(services);
}

export function setAppStatus({ appState }, status) {
  return act(async () => appState.setStatus(status));
}

export function pressSystemBack({ backButton }) {
  return act(async () => backButton.pressBack());
}
