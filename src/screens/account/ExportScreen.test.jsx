import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/drivers/app';
import { pressButton } from '../../../test/drivers/controls';
import { renderAccount } from '../../../test/drivers/flows';

async function openExport() {
  const services = await renderAccount();
  await pressButton(/Export data/);
  return services;
}

async function shareExport() {
  const services = await openExport();
  await pressButton('Save or share file');
  await advanceTime(100);
  return services;
}

describe('ExportScreen', () => {
  it('says that image files are not included', async () => {
    await openExport();

    expect(screen.getByText('Image files aren’t included')).toBeOnTheScreen();
  });

  it('shares a dated file', async () => {
    const services = await shareExport();

    expect(services.exportFiles.getSharedFile().fileName).toBe('phasewell-2027-01-09.json');
  });

  it('does not claim that the file was saved', async () => {
    await shareExport();

    expect(screen.queryByText(/saved|exported|backed up/i)).toBeNull();
  });
});
