import { screen } from '@testing-library/react-native';
import { pressSystemBack } from '../../../test/drivers/app';
import { fillField, pickDate, pressButton } from '../../../test/drivers/controls';
import { renderTab } from '../../../test/drivers/flows';

async function openEditor(buttonName) {
  const services = await renderTab('Cycle');
  await pressButton(buttonName);
  return services;
}

describe('CycleEditorScreen', () => {
  it('adds a past period of typical length', async () => {
    await openEditor('Add past period');
    await pressButton('First day: Choose');
    await pickDate('2026-12-01');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /1 Dec 2026/ })).toHaveTextContent(
      /29 days.*5-day period/,
    );
  });

  it('saves a note', async () => {
    await openEditor(/30 Dec 2026/);
    await fillField('Note', '**Light** <b>flow</b>');
    await pressButton('Save');

    expect(screen.getByText('**Light** <b>flow</b>')).toBeOnTheScreen();
  });

  it('rejects a period longer than 10 days', async () => {
    await openEditor(/30 Dec 2026/);
    await pressButton(/^Last day/);
    await pickDate('2027-01-09');
    await pressButton('Save');

    expect(screen.getByText(/You can log up to 10 days/)).toBeOnTheScreen();
  });

  it('deletes the period after confirmation', async () => {
    await openEditor(/30 Dec 2026/);
    await pressButton('Delete period');
    await pressButton('Delete');

    expect(screen.getByText('No periods logged yet')).toBeOnTheScreen();
  });

  it('closes only the dialog on Android back', async () => {
    const services = await openEditor(/30 Dec 2026/);
    await pressButton('Delete period');
    await pressSystemBack(services);

    expect(screen.queryByText('Delete this period?')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Edit period' })).toBeOnTheScreen();
  });

  it('keeps typed text if she chooses not to leave', async () => {
    await openEditor(/30 Dec 2026/);
    await fillField('Note', 'Light flow');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Light flow');
  });

  it('leaves after she discards her changes', async () => {
    await openEditor(/30 Dec 2026/);
    await fillField('Note', 'Light flow');
    await pressButton('Close');
    await pressButton('Discard changes');

    expect(screen.getByRole('heading', { name: 'Your cycles' })).toBeOnTheScreen();
  });
});
