import { screen } from '@testing-library/react-native';
import { buildFullState } from '../builders/fullState';
import { PROFILE } from '../builders/state';
import { advanceTime, renderApp } from '../drivers/app';
import { pressButton, pressButtons } from '../drivers/controls';
import { acceptDisclaimer, answerCycleQuestions, renderTab } from '../drivers/flows';
import { readStoredValues } from '../drivers/services';

async function openDialog() {
  await pressButton('Account');
  await pressButton('Delete all data');
}

async function deleteAllData() {
  await openDialog();
  await pressButton('Delete everything');
  await pressButton('Delete now');
}

describe('Delete all data', () => {
  it('returns to onboarding with a confirmation', async () => {
    await renderApp({ state: buildFullState() });
    await deleteAllData();

    expect(await screen.findByText('All your data has been deleted.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  it('leaves the gallery empty', async () => {
    await renderApp({ state: buildFullState() });
    await deleteAllData();
    await acceptDisclaimer();
    await answerCycleQuestions('Monday, 4 January');
    await pressButtons('Close', 'Gallery');

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });

  it('states what is and is not deleted', async () => {
    await renderApp({ state: buildFullState() });
    await openDialog();

    for (const text of [
      '1 period',
      '2 workouts',
      '1 meal',
      '1 journal entry',
      '1 photo',
      /subscription continues/,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('deletes nothing if she cancels', async () => {
    const services = await renderApp({ state: buildFullState() });
    const expectedValues = await readStoredValues(services);
    await openDialog();
    await pressButton('Cancel');

    expect(await readStoredValues(services)).toEqual(expectedValues);
  });

  it('opens Export, with her records intact, if she chooses to export first', async () => {
    await renderApp({ state: buildFullState() });
    await openDialog();
    await pressButton('Delete everything');
    await pressButton('Export first');

    expect(screen.getByText('In the file')).toBeOnTheScreen();
    expect(screen.getByText('1 meal')).toBeOnTheScreen();
  });

  it('says that the remote wipe is pending', async () => {
    const state = buildFullState({ profile: { ...PROFILE, photoBackup: true }, photos: {} });
    const services = await renderApp({ state });
    services.backupApi.setFailure('offline');
    await deleteAllData();
    await advanceTime(3000);

    expect(screen.getByText('Your photo backup isn’t deleted yet')).toBeOnTheScreen();
  });

  it('removes a pending Undo', async () => {
    await renderTab('Eat', { state: buildFullState() });
    await pressButton(/Chicken wrap/);
    await pressButton('Delete meal');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    await deleteAllData();

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
