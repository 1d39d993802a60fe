import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './app';

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

/** Presses twice, with no render in between. */
export async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fillField(label, text);
  }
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
