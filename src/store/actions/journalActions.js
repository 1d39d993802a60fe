import {
  getInitialValues,
  moveDraft,
  removeDraft,
  updateDraft,
  validateTargetDate,
} from '../../domain/journal/drafts';
import { findEntryOn, parseEntry } from '../../domain/journal/entry';
import { removeRecord, saveRecord } from '../../domain/monthlyRecords';
import { assertProAccess } from '../access';
import { stampRecord } from '../phaseStamping';

export function createJournalActions(context) {
  const { store, services } = context;

  /** Returns the entries with `values` saved in place of the version stored on `sourceDate`. */
  function upsertEntry(values, sourceDate = values.date) {
    assertProAccess(context);
    const state = store.getState();
    const entry = parseEntry(values);
    validateTargetDate(state, entry, sourceDate);
    const storedVersion = { id: entry.id, date: sourceDate };
    return saveRecord(state.journalEntries, stampRecord(context, entry), storedVersion);
  }

  /** Saves the entry that the editor opened on `sourceDate`, and removes its draft. */
  function saveJournalEntry(values, sourceDate = values.date) {
    store.setState({
      journalEntries: upsertEntry(values, sourceDate),
      journalDrafts: removeDraft(store.getState().journalDrafts, sourceDate),
    });
  }

  /** Sets the mood of today's entry, creating it if needed. A draft keeps its unsaved text. */
  function saveTodayMood(mood) {
    const state = store.getState();
    const { today } = state;
    const initialValues = getInitialValues(state, today);
    const { promptId } = state.journalDrafts[today] ?? initialValues;
    const id = findEntryOn(state.journalEntries, today)?.id ?? services.crypto.createUuid();
    const journalEntries = upsertEntry({ ...initialValues, id, mood, promptId });
    store.setState({
      journalEntries,
      journalDrafts: updateDraft({ ...state, journalEntries }, today, { mood }),
    });
  }

  function deleteJournalEntry(entry) {
    assertProAccess(context);
    const { journalEntries, journalDrafts } = store.getState();
    store.setState({
      journalEntries: removeRecord(journalEntries, entry),
      journalDrafts: removeDraft(journalDrafts, entry.date),
    });
  }

  /** Undoes `deleteJournalEntry`. */
  function restoreJournalEntry(entry) {
    store.setState({ journalEntries: upsertEntry(entry) });
  }

  /** A draft is not a record and has no write guard, so text typed as Pro expires is kept. */
  function updateJournalDraft(date, changes) {
    store.setState({ journalDrafts: updateDraft(store.getState(), date, changes) });
  }

  /** Applies a date chosen in the editor of `sourceDate`. Returns the date to edit from now on. */
  function changeJournalDraftDate(sourceDate, targetDate) {
    const state = store.getState();
    const storedEntry = findEntryOn(state.journalEntries, sourceDate);
    if (storedEntry) {
      validateTargetDate(state, { ...storedEntry, date: targetDate }, sourceDate);
      updateJournalDraft(sourceDate, { date: targetDate });
      return sourceDate;
    }
    store.setState({ journalDrafts: moveDraft(state, sourceDate, targetDate) });
    return targetDate;
  }

  function discardJournalDraft(date) {
    store.setState({ journalDrafts: removeDraft(store.getState().journalDrafts, date) });
  }

  return {
    saveJournalEntry,
    saveTodayMood,
    deleteJournalEntry,
    restoreJournalEntry,
    updateJournalDraft,
    changeJournalDraftDate,
    discardJournalDraft,
  };
}
