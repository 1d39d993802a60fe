import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStoredEntry } from '../../../components/journal/useStoredEntry';
import { useServices } from '../../../context/ServicesContext';
import { useActions, useAppStore } from '../../../context/StoreContext';
import { useIsReadOnly } from '../../../hooks/useAccessLevel';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useUndoSnackbar } from '../../../hooks/useUndoSnackbar';

/**
 * Returns the editor's state and handlers for the entry of `date`. The unsaved values are the
 * stored draft itself, so a kill loses none. `onError` is called when a field gets an error.
 */
export function useEntryForm(date, onError) {
  const navigation = useNavigation();
  const actions = useActions();
  const { crypto, haptics } = useServices();
  const offerUndo = useUndoSnackbar();
  const runAction = useActionRunner();
  const isReadOnly = useIsReadOnly();

  const { storedEntry, initialValues } = useStoredEntry(date);
  // If Pro ends while the editor is open, the draft stays visible, and leaving keeps it.
  const [wasOpenedReadOnly] = useState(isReadOnly);
  const isDraftHidden = isReadOnly && wasOpenedReadOnly;
  const draft = useAppStore((state) => (isDraftHidden ? null : state.journalDrafts[date]));
  const [newEntryId] = useState(() => crypto.createUuid());
  const [errors, setErrors] = useState({});
  const hasChanges = Boolean(draft) && !isReadOnly;
  const leaveScreen = useLeaveGuard(hasChanges, () => actions.discardJournalDraft(date));
  const values = draft ?? initialValues;

  function setError(field, { message }) {
    setErrors({ [field]: message });
    onError();
  }

  // Stable, so that typing does not render the mood and tag pickers.
  const changeValues = useCallback(
    (changes) => {
      setErrors({});
      actions.updateJournalDraft(date, changes);
    },
    [actions, date],
  );

  function changeDate(targetDate) {
    setErrors({});
    runAction(() => {
      navigation.setParams({ date: actions.changeJournalDraftDate(date, targetDate) });
    }, setError);
  }

  function saveEntry() {
    runAction(() => {
      actions.saveJournalEntry({ ...values, id: storedEntry?.id ?? newEntryId }, date);
      haptics.playSuccess();
      leaveScreen();
    }, setError);
  }

  function deleteEntry() {
    runAction(() => {
      actions.deleteJournalEntry(storedEntry);
      offerUndo('Entry deleted.', () => actions.restoreJournalEntry(storedEntry));
      leaveScreen();
    });
  }

  return { values, errors, isNew: !storedEntry, changeValues, changeDate, saveEntry, deleteEntry };
}
