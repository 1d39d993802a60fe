import { RuleError } from '../RuleError';
import { findEntryOn, validateEntryDate } from './entry';
import { selectDailyPrompt } from './prompts';

// `journalDrafts` maps the date that the editor was opened on to its unsaved values. The `date`
// in those values differs from the key only while a stored entry is being moved.

/** Returns the editor's values for `date` before any change: the stored entry's, or blank ones. */
export function getInitialValues({ journalEntries, cycles, profile }, date) {
  const entry = findEntryOn(journalEntries, date);
  const hasOwnPrompt = Boolean(entry?.promptId || entry?.promptAnswer);
  return {
    date,
    mood: entry?.mood ?? null,
    moodTags: entry?.moodTags ?? [],
    promptId: hasOwnPrompt ? entry.promptId : selectDailyPrompt({ cycles, profile, date }).id,
    promptAnswer: entry?.promptAnswer ?? '',
    text: entry?.text ?? '',
  };
}

export function removeDraft(journalDrafts, date) {
  const { [date]: removedDraft, ...otherDrafts } = journalDrafts;
  return removedDraft ? otherDrafts : journalDrafts;
}

/** Returns the drafts with `changes` applied on `date`. A draft that changes nothing is removed. */
export function updateDraft(state, date, changes) {
  const initialValues = getInitialValues(state, date);
  const draft = { ...initialValues, ...state.journalDrafts[date], ...changes };
  if (JSON.stringify(draft) === JSON.stringify(initialValues)) {
    return removeDraft(state.journalDrafts, date);
  }
  return { ...state.journalDrafts, [date]: draft };
}

/**
 * Returns the drafts with that of a new entry moved to `targetDate`, unless that date has an entry
 * or a draft of its own. Only an answered prompt moves with the draft.
 */
export function moveDraft(state, sourceDate, targetDate) {
  const { journalDrafts, journalEntries } = state;
  const draft = journalDrafts[sourceDate];
  if (!draft || journalDrafts[targetDate] || findEntryOn(journalEntries, targetDate)) {
    return journalDrafts;
  }
  const { promptId } = draft.promptAnswer ? draft : getInitialValues(state, targetDate);
  const movedDraft = { ...draft, date: targetDate, promptId };
  return { ...removeDraft(journalDrafts, sourceDate), [targetDate]: movedDraft };
}

/** Throws a RuleError unless `entry`, opened on `sourceDate`, may be saved on its own date. */
export function validateTargetDate({ journalEntries, journalDrafts, today }, entry, sourceDate) {
  validateEntryDate({ entry, journalEntries, today });
  if (entry.date !== sourceDate && journalDrafts[entry.date]) {
    throw new RuleError('dateHasDraft', 'That day has an unsaved draft. Choose another.', 'date');
  }
}
