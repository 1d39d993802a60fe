import { buildCollection } from '../../../test/builders/collections';
import { buildEntry } from '../../../test/builders/journal';
import { buildLapsedState, buildProState } from '../../../test/builders/state';
import { createTestStore, relaunchStore } from '../../../test/drivers/store';
import { listRecords } from '../../domain/monthlyRecords';

const TODAY = '2027-01-09';
const ENTRY = buildEntry('2027-01-05', { text: 'Stored' });

async function createJournalStore(entries = [ENTRY], buildState = buildProState) {
  const appStore = await createTestStore({
    state: buildState({ journalEntries: buildCollection(...entries) }),
  });
  return {
    ...appStore,
    getEntries: () => listRecords(appStore.store.getState().journalEntries),
    getDrafts: () => appStore.store.getState().journalDrafts,
  };
}

describe('saveJournalEntry', () => {
  it('stores one record when called twice', async () => {
    const { actions, getEntries } = await createJournalStore([]);
    actions.saveJournalEntry(ENTRY);
    actions.saveJournalEntry(ENTRY);

    expect(getEntries()).toHaveLength(1);
  });

  it('restamps an entry that moves to another month', async () => {
    const { actions, getEntries } = await createJournalStore();
    actions.saveJournalEntry({ ...ENTRY, date: '2026-12-31' }, ENTRY.date);

    expect(getEntries()).toMatchObject([{ date: '2026-12-31', phase: 'menstrual' }]);
  });

  it('refuses a second entry on a date', async () => {
    const { actions } = await createJournalStore();

    expect(() => actions.saveJournalEntry({ ...ENTRY, id: 'other' })).toThrow(
      expect.objectContaining({ kind: 'dateHasEntry' }),
    );
  });

  it('refuses a future date', async () => {
    const { actions } = await createJournalStore();

    expect(() => actions.saveJournalEntry(buildEntry('2027-01-10'))).toThrow(
      expect.objectContaining({ kind: 'futureDate' }),
    );
  });

  it('edits an entry that westward travel put ahead of today', async () => {
    const { actions, getEntries } = await createJournalStore([buildEntry('2027-01-10')]);
    actions.saveJournalEntry(buildEntry('2027-01-10', { mood: 5 }));

    expect(getEntries()).toMatchObject([{ mood: 5 }]);
  });

  it('removes only the draft of the saved entry', async () => {
    const { actions, getDrafts } = await createJournalStore();
    actions.updateJournalDraft(ENTRY.date, { text: 'Edited' });
    actions.updateJournalDraft(TODAY, { text: 'New' });
    actions.saveJournalEntry(ENTRY);

    expect(Object.keys(getDrafts())).toEqual([TODAY]);
  });
});

describe('saveTodayMood', () => {
  it('changes only the mood of a stored entry', async () => {
    const { actions, getEntries } = await createJournalStore([buildEntry(TODAY, { text: 'Kept' })]);
    actions.saveTodayMood(5);

    expect(getEntries()).toMatchObject([{ mood: 5, text: 'Kept', promptId: 'made-you-laugh' }]);
  });

  it('creates no draft', async () => {
    const { actions, getDrafts } = await createJournalStore();
    actions.saveTodayMood(5);

    expect(getDrafts()).toEqual({});
  });

  it('updates the mood of a draft and keeps its text', async () => {
    const { actions, getDrafts } = await createJournalStore();
    actions.updateJournalDraft(TODAY, { mood: 2, text: 'Unsaved' });
    actions.saveTodayMood(5);

    expect(getDrafts()[TODAY]).toMatchObject({ mood: 5, text: 'Unsaved' });
  });
});

describe('restoreJournalEntry', () => {
  it('does not replace an entry written since the deletion', async () => {
    const deletedEntry = buildEntry(TODAY);
    const { actions } = await createJournalStore([deletedEntry]);
    actions.deleteJournalEntry(deletedEntry);
    actions.saveTodayMood(5);

    expect(() => actions.restoreJournalEntry(deletedEntry)).toThrow(
      expect.objectContaining({ kind: 'dateHasEntry' }),
    );
  });
});

describe('updateJournalDraft', () => {
  it('persists the draft', async () => {
    const appStore = await createJournalStore();
    appStore.actions.updateJournalDraft(TODAY, { text: 'Unsaved' });
    const { store } = await relaunchStore(appStore);

    expect(store.getState().journalDrafts[TODAY].text).toBe('Unsaved');
  });

  it('removes a draft that equals the stored entry', async () => {
    const { actions, getDrafts } = await createJournalStore();
    actions.updateJournalDraft(ENTRY.date, { text: 'Edited' });
    actions.updateJournalDraft(ENTRY.date, { text: 'Stored' });

    expect(getDrafts()).toEqual({});
  });
});

describe('changeJournalDraftDate', () => {
  it('moves a new draft with its answered prompt', async () => {
    const { actions, getDrafts } = await createJournalStore();
    const answeredPrompt = { promptId: 'can-wait', promptAnswer: 'Ironing' };
    actions.updateJournalDraft(TODAY, answeredPrompt);
    actions.changeJournalDraftDate(TODAY, '2027-01-08');

    expect(getDrafts()).toEqual({ '2027-01-08': expect.objectContaining(answeredPrompt) });
  });

  it('keeps a new draft on its own date if the chosen date has an entry', async () => {
    const { actions, getDrafts } = await createJournalStore();
    actions.updateJournalDraft(TODAY, { text: 'Unsaved' });
    actions.changeJournalDraftDate(TODAY, ENTRY.date);

    expect(Object.keys(getDrafts())).toEqual([TODAY]);
  });

  it('refuses to move a stored entry onto a date with a draft', async () => {
    const { actions } = await createJournalStore();
    actions.updateJournalDraft(TODAY, { text: 'Unsaved' });

    expect(() => actions.changeJournalDraftDate(ENTRY.date, TODAY)).toThrow(
      expect.objectContaining({ kind: 'dateHasDraft' }),
    );
  });
});

describe('for a lapsed subscriber', () => {
  it.each([
    ['saveJournalEntry', ENTRY],
    ['saveTodayMood', 4],
    ['deleteJournalEntry', ENTRY],
    ['restoreJournalEntry', ENTRY],
  ])('%s is refused', async (actionName, argument) => {
    const { actions } = await createJournalStore([ENTRY], buildLapsedState);

    expect(() => actions[actionName](argument)).toThrow(
      expect.objectContaining({ kind: 'proRequired' }),
    );
  });
});
