import { screen } from '@testing-library/react-native';
import { buildLapsedState, buildProState } from '../../../test/builders';
import { buildPhotoId, buildPhotos, seedOtherBackup } from '../../../test/photoFixtures';
import {
  fillField,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { createTestServices } from '../../../test/testStore';

async function openBackupScreen() {
  await pressButton('Account');
  await pressButton(/^Photo backup/);
}

async function submitCode(code) {
  await seedOtherBackup(await renderApp(), [1, 2]);
  await openBackupScreen();
  await pressButton(/^Restore photos/);
  await fillField('Recovery code', code);
  await pressButton('Restore');
}

describe('Photo backup', () => {
  it('says what leaves the phone before it is turned on', async () => {
    await renderApp({ state: buildProState() });
    await openBackupScreen();
    await pressControl('switch', /^Back up photos/);

    expect(screen.getByText(/We can read its date, cycle phase and album name/)).toBeOnTheScreen();
  });

  it('shows the recovery code once it is on', async () => {
    await renderApp({ state: buildProState() });
    await openBackupScreen();
    await pressControl('switch', /^Back up photos/);
    await pressButton('Turn on backup');
    await pressButton('Show code');

    expect(screen.getByText(/^([0-9A-F]{4}\s*){8}$/)).toBeOnTheScreen();
  });

  it('lets a lapsed subscriber delete the copies that she kept', async () => {
    const photos = buildPhotos({ remoteId: buildPhotoId(1) });
    const { backupApi } = await renderApp({ state: buildLapsedState({ photos }) });
    const deleteSpy = jest.spyOn(backupApi, 'deleteAllPhotos');
    await openBackupScreen();
    await pressButton('Delete the copies');
    await pressButton('Delete');

    expect(deleteSpy).toHaveBeenCalledTimes(1);
  });

  it('is unavailable in a build without a server address', async () => {
    await launchApp({ ...(await createTestServices()), backupApi: null });
    await openBackupScreen();

    expect(screen.getByText('Backup is unavailable')).toBeOnTheScreen();
  });
});

describe('Restore photos', () => {
  it('restores for a free user and offers to delete the source', async () => {
    await submitCode('0123 4567 89AB CDEF 0123-4567-89ab-cdef');

    expect(screen.getByText('2 of 2 photos')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete old backup' })).toBeOnTheScreen();
  });

  it('says that a code is wrong', async () => {
    await submitCode('f'.repeat(32));

    expect(screen.getByText(/No backup matches this code/)).toBeOnTheScreen();
  });
});
