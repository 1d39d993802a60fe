import { screen } from '@testing-library/react-native';
import { buildCollection } from '../../../test/builders/collections';
import { buildEntry } from '../../../test/builders/journal';
import { buildLapsedState, buildProState, PRO_ENTITLEMENT } from '../../../test/builders/state';
import { advanceTime, relaunchApp, renderApp } from '../../../test/drivers/app';
import {
  fillField,
  openTab,
  pickDate,
  pressButton,
  pressControl,
} from '../../../test/drivers/controls';
import { renderTab } from '../../../test/drivers/flows';

const NEW_ENTRY_BUTTON = 'Write today’s entry';
const STORED_ENTRY_BUTTON = /^Tuesday, 5 January/;
const JOURNAL_ENTRIES = buildCollection(
  buildEntry('2027-01-05', { text: 'Long walk' }),
  buildEntry('2027-01-06'),
);

async function openEditor(buttonName, buildState = buildProState) {
  const services = await renderTab('Journal', {
    state: buildState({ journalEntries: JOURNAL_ENTRIES }),
  });
  await pressButton(buttonName);
  return services;
}

async function changeDate(date) {
  await pressButton(/^Date:/);
  await pickDate(date);
}

describe('JournalEditorScreen', () => {
  it('asks for a mood before saving', async () => {
    await openEditor(NEW_ENTRY_BUTTON);
    await pressButton('Save');

    expect(screen.getByText('Choose a mood to save this entry.')).toBeOnTheScreen();
  });

  it('saves bundled and custom tags', async () => {
    await openEditor(NEW_ENTRY_BUTTON);
    await pressControl('radio', 'Low');
    await pressButton('Cramps');
    await pressButton('Add tag');
    await fillField('Tag name', 'Night shift');
    await pressButton('Add');
    await pressButton('Save');

    expect(screen.getByText('Cramps, Night shift')).toBeOnTheScreen();
  });

  it.each([
    ['today', NEW_ENTRY_BUTTON, 'Continue your draft'],
    ['an earlier day', STORED_ENTRY_BUTTON, 'Continue'],
  ])(
    'restores the draft of %s after a kill',
    async (_description, buttonName, resumeButtonName) => {
      const services = await openEditor(buttonName);
      await fillField('Notes', 'Half a thought');
      await relaunchApp(services);
      await openTab('Journal');
      await pressButton(resumeButtonName);

      expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half a thought');
    },
  );

  it('removes the draft when she discards her changes', async () => {
    await openEditor(STORED_ENTRY_BUTTON);
    await fillField('Notes', 'Edited');
    await pressButton('Close');
    await pressButton('Discard changes');
    await pressButton(STORED_ENTRY_BUTTON);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Long walk');
  });

  it('opens the entry of a chosen date', async () => {
    await openEditor(NEW_ENTRY_BUTTON);
    await changeDate('2027-01-05');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Long walk');
  });

  it('saves a new entry on a chosen date with the text typed before', async () => {
    await openEditor(NEW_ENTRY_BUTTON);
    await pressControl('radio', 'Low');
    await fillField('Notes', 'Slow day');
    await changeDate('2027-01-02');
    await pressButton('Save');

    expect(
      screen.getByLabelText('Saturday, 2 January. Low. Menstrual. Slow day'),
    ).toBeOnTheScreen();
  });

  it('refuses to move an entry onto a date that has one', async () => {
    await openEditor(STORED_ENTRY_BUTTON);
    await changeDate('2027-01-06');

    expect(screen.getByText(/That day already has an entry/)).toBeOnTheScreen();
  });

  it('keeps the prompt of an entry that moves to another date', async () => {
    await openEditor(STORED_ENTRY_BUTTON);
    await changeDate('2027-01-02');
    await pressButton('Save');
    await pressButton(/^Saturday, 2 January/);

    expect(screen.getByText('What last made you laugh out loud?')).toBeOnTheScreen();
  });

  it('deletes the entry', async () => {
    await openEditor(STORED_ENTRY_BUTTON);
    await pressButton('Delete entry');

    expect(screen.getByText('1 entry')).toBeOnTheScreen();
  });

  it('restores a deleted entry on Undo', async () => {
    await openEditor(STORED_ENTRY_BUTTON);
    await pressButton('Delete entry');
    await pressButton('Undo');

    expect(screen.getByText('Long walk')).toBeOnTheScreen();
  });

  it('saves over an entry that Undo restored while the editor was open', async () => {
    await openEditor(STORED_ENTRY_BUTTON);
    await pressButton('Delete entry');
    await pressButton('Write about another day');
    await pickDate('2027-01-05');
    await pressButton('Undo');
    await fillField('Notes', 'Longer walk');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Longer walk/ })).toBeOnTheScreen();
  });

  it('is read-only for a lapsed subscriber', async () => {
    await openEditor(STORED_ENTRY_BUTTON, buildLapsedState);

    expect(screen.getByDisplayValue('Long walk')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Delete entry' })).toBeDisabled();
  });
});

describe('JournalEditorScreen when Pro ends while she writes', () => {
  beforeEach(async () => {
    const expiresAt = new Date('2027-01-09T12:05').toISOString();
    const entitlement = { ...PRO_ENTITLEMENT, expiresAt, willRenew: false };
    await renderApp({ state: buildProState({ entitlement }) });
    await pressButton(NEW_ENTRY_BUTTON);
    await fillField('Notes', 'Half a thought');
    await advanceTime(5 * 60_000);
  });

  it('shows the draft read-only', () => {
    expect(screen.getByDisplayValue('Half a thought')).toBeDisabled();
  });

  it('returns to the draft after a renewal', async () => {
    await pressButton('Renew');
    await pressButton('Subscribe yearly');

    expect(screen.getByDisplayValue('Half a thought')).toBeEnabled();
  });

  it('keeps the draft if she closes the editor before renewing', async () => {
    await pressButton('Close');
    await pressButton('Renew');
    await pressButton('Subscribe yearly');

    expect(screen.getByRole('button', { name: 'Continue your draft' })).toBeOnTheScreen();
  });
});
