import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fakeComponents } from '../dev/fakes/fakeComponents';
import { App } from '../src/App';
import { createTestServices } from './testStore';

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

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Answers the open date picker. */
export async function pickDate(date) {
  await fillField('YYYY-MM-DD', date);
  await pressButton('Done');
}

/** Answers the open time picker. */
export async function pickTime(time) {
  await fillField('HH:mm', time);
  await pressButton('Done');
}
