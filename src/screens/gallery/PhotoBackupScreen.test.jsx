import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildImageBytes,
  buildPhoto,
  buildPhotoId,
  buildPhotos,
} from '../../../test/builders/photos';
import { buildLapsedState, buildProState, buildState, PROFILE } from '../../../test/builders/state';
import { launchApp, renderApp } from '../../../test/drivers/app';
import { fillField, pressButton, pressControl } from '../../../test/drivers/controls';
import { renderAccount } from '../../../test/drivers/flows';
import { seedOtherBackup } from '../../../test/drivers/photoStore';
import { createTestServices } from '../../../test/drivers/services';

async function openBackupScreen() {
  await pressButton('Account');
  await pressButton(/^Backup details/);
}

async function pressAccountSwitch(state) {
  const services = await renderAccount({ state });
  await pressControl('switch', /^Photo backup/);
  return services;
}

async function submitCode(code) {
  await seedOtherBackup(await renderApp(), [1, 2]);
  await openBackupScreen();
  await pressButton(/^Restore photos/);
  await fillField('Recovery code', code);
  await pressButton('Restore');
}

describe('the Photo backup switch', () => {
  it('is off by default', async () => {
    await renderAccount({ state: buildProState() });

    expect(screen.getByRole('switch', { name: /^Photo backup/ })).not.toBeChecked();
  });

  it('says what leaves the phone before it is turned on', async () => {
    await pressAccountSwitch(buildProState());

    expect(screen.getByText(/We can read its date, cycle phase and album name/)).toBeOnTheScreen();
  });

  it('leads to the recovery code once it is on', async () => {
    await pressAccountSwitch(buildProState());
    await pressButton('Turn on backup');
    await pressButton('Show code');

    expect(screen.getByText(/^([0-9A-F]{4}\s*){8}$/)).toBeOnTheScreen();
  });

  it('asks whether to delete the copies when it is turned off', async () => {
    await pressAccountSwitch(buildProState({ profile: { ...PROFILE, photoBackup: true } }));

    expect(screen.getByText(/delete the copies on our server/)).toBeOnTheScreen();
  });

  it('opens the Paywall for a free user', async () => {
    await pressAccountSwitch(buildState());

    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
  });
});

describe('a kept copy that the server has lost', () => {
  it.each([/^Gallery/, /^Backup details/])('is not counted after %p opens', async (rowName) => {
    const services = await pressAccountSwitch(buildProState({ photos: buildPhotos({}) }));
    services.photoFiles.writeBytes(buildPhoto(1).localPath, buildImageBytes(1));
    await pressButton('Turn on backup');
    await pressButton('Back');
    await pressControl('switch', '1 backed up');
    await pressButton('Keep the copies');
    jest.spyOn(services.backupApi, 'listPhotos').mockResolvedValue([]);
    await pressButton(rowName);
    fireEvent.press(screen.getByLabelText('Back'));

    expect(screen.getByRole('switch', { name: 'Off' })).toBeOnTheScreen();
  });
});

describe('Backup details', () => {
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
  it('restores for a free user', async () => {
    await submitCode('0123 4567 89AB CDEF 0123-4567-89ab-cdef');

    expect(screen.getByText('2 of 2 photos')).toBeOnTheScreen();
  });

  it('offers to delete the source afterwards', async () => {
    await submitCode('0123 4567 89AB CDEF 0123-4567-89ab-cdef');

    expect(screen.getByRole('button', { name: 'Delete old backup' })).toBeOnTheScreen();
  });

  it('says that a code is wrong', async () => {
    await submitCode('f'.repeat(32));

    expect(screen.getByText(/No backup matches this code/)).toBeOnTheScreen();
  });
});
