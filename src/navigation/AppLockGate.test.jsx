import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { buildState } from '../../test/builders/state';
import {
  advanceTime,
  launchApp,
  pressSystemBack,
  renderApp,
  setAppStatus,
} from '../../test/drivers/app';
import { fillField, pressButton } from '../../test/drivers/controls';
import { renderProfile } from '../../test/drivers/flows';
import { createTestServices } from '../../test/drivers/services';

const LOCKED_STATE = buildState({ isAppLockEnabled: true });
const CORRUPT_VALUES = { 'phasewell:meals:2026-11': '[{"id":' };

async function launchWithFailedPrompt({
  state = LOCKED_STATE,
  rawValues,
  storageMode = 'working',
} = {}) {
  const services = await createTestServices({ state, rawValues });
  services.deviceAuthentication.setMode('failed');
  services.keyValueStorage.setMode(storageMode);
  await launchApp(services);
  return services;
}

/** Leaves the Profile form with a change and its dialog open, then returns after a minute. */
async function lockAppWithOpenDialog() {
  const services = await renderProfile({ state: LOCKED_STATE });
  await fillField('Protein', '123');
  await pressButton('Back');
  services.deviceAuthentication.setMode('failed');
  await setAppStatus(services, 'background');
  await advanceTime(60_000);
  await setAppStatus(services, 'active');
  services.deviceAuthentication.setMode('succeeded');
  return services;
}

describe('AppLockGate', () => {
  it('neither prompts nor covers while the lock is off', async () => {
    const services = await renderApp();
    await setAppStatus(services, 'inactive');

    expect(screen.getByLabelText('Day 11, Follicular')).toBeOnTheScreen();
    expect(services.deviceAuthentication.getPromptCount()).toBe(0);
  });

  it('hides the content from screen readers at launch', async () => {
    await launchWithFailedPrompt();

    expect(screen.getByText('Phasewell is locked')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Day 11, Follicular')).toBeNull();
  });

  it('covers the content only until an inactive app is active again', async () => {
    const services = await renderApp({ state: LOCKED_STATE });
    await setAppStatus(services, 'inactive');
    expect(screen.queryByLabelText('Day 11, Follicular')).toBeNull();
    await setAppStatus(services, 'active');

    expect(screen.getByLabelText('Day 11, Follicular')).toBeOnTheScreen();
  });

  it('prompts after a minute although the clock was set back by that minute', async () => {
    const services = await renderApp({ state: LOCKED_STATE });
    await setAppStatus(services, 'background');
    await advanceTime(60_000);
    services.clock.setOffsetMs(services.clock.getOffsetMs() - 60_000);
    await setAppStatus(services, 'active');

    expect(services.deviceAuthentication.getPromptCount()).toBe(2);
  });

  it('dismisses the keyboard', async () => {
    const services = await renderApp({ state: LOCKED_STATE });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await setAppStatus(services, 'inactive');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('covers an open dialog', async () => {
    await lockAppWithOpenDialog();

    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('keeps a back press from the dialog beneath', async () => {
    const services = await lockAppWithOpenDialog();
    await pressSystemBack(services);
    await pressButton('Unlock');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps typed text', async () => {
    await lockAppWithOpenDialog();
    await pressButton('Unlock');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Protein')).toHaveDisplayValue('123');
  });

  it.each([
    ['a month is corrupt', { rawValues: CORRUPT_VALUES }],
    ['the setting is corrupt', { rawValues: { 'phasewell:isAppLockEnabled': 'tr' } }],
    ['storage is unreadable', { storageMode: 'readFailure' }],
  ])('locks the recovery screen when %s', async (_description, options) => {
    const services = await launchWithFailedPrompt(options);
    expect(screen.queryByText('Export raw data')).toBeNull();
    services.deviceAuthentication.setMode('succeeded');
    await pressButton('Unlock');

    expect(screen.getByText('Export raw data')).toBeOnTheScreen();
  });

  it('does not lock the recovery screen while the lock is off', async () => {
    await launchWithFailedPrompt({ state: buildState(), rawValues: CORRUPT_VALUES });

    expect(screen.getByText('Export raw data')).toBeOnTheScreen();
  });
});
