import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';

async function openExport() {
  const services = await renderApp();
  await pressButton('Account');
  await pressButton(/Export data/);
  return services;
}

describe('Export data', () => {
  it('says that image files are not included', async () => {
    await openExport();

    expect(screen.getByText('Image files aren’t included')).toBeOnTheScreen();
  });

  it('shares a dated file, and does not claim that it was saved', async () => {
    const services = await openExport();
    await pressButton('Save or share file');
    await advanceTime(100);

    expect(services.exportFiles.getSharedFile().fileName).toBe('phasewell-2027-01-09.json');
    expect(screen.queryByText(/saved|exported|backed up/i)).toBeNull();
  });
});
