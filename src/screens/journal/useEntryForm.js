import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStoredEntry } from '../../components/journal/useStoredEntry';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useActions, useAppStore } from '../../context/StoreContext';
import { useIsReadOnly } from '../../hooks/useAccessLevel';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

/**
 * Returns the editor's state and handlers for the entry of `date`. The unsaved values are the
 * stored draft itself, so a kill loses none. `onError` is called when a field gets an error.
 */
export function useEntryForm(date, onError) {
  const navigation = useNavigation();
  const actions = useActions();
  const { crypto, haptics } = useServices();
  const showSnackbar = useSnackbar();
  const runAction = useActionRunner();
  const isReadOnly = useIsReadOnly();

  const { storedEntry, initialValues } = useStoredEntry(date);
  const draft = useAppStore((state) => (isReadOnly ? null : state.journalDrafts[date]));
  const [id] = useState(() => storedEntry?.id ?? crypto.createUuid());
  const [errors, setErrors] = useState({});
  const leaveScreen = useLeaveGuard(Boolean(draft), () => actions.discardJournalDraft(date));
  const values = draft ?? initialValues;

  function setError(field, { message }) {
    setErrors({ [field]: message });
    onError();
  }

  function changeValues(changes) {
    setErrors({});
    actions.updateJournalDraft(date, changes);
  }

  function changeDate(targetDate) {
    setErrors({});
    runAction(() => {
      navigation.setParams({ date: actions.changeJournalDraftDate(date, targetDate) });
    }, setError);
  }

  function saveEntry() {
    runAction(() => {
      actions.saveJournalEntry({ ...values, id }, date);
      haptics.playSuccess();
      leaveScreen();
    }, setError);
  }

  function deleteEntry() {
    const restoreEntry = () => runAction(() => actions.restoreJournalEntry(storedEntry));
    runAction(() => {
      actions.deleteJournalEntry(storedEntry);
      showSnackbar({ message: 'Entry deleted', action: { label: 'Undo', onPress: restoreEntry } });
      leaveScreen();
    });
  }

  return { values, errors, isNew: !storedEntry, changeValues, changeDate, saveEntry, deleteEntry };
}
