import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../context/StoreContext';
import { getPromptText } from '../../domain/journal/prompts';
import { useIsReadOnly } from '../../hooks/useAccessLevel';
import { useToday } from '../../hooks/useToday';
import { useStoredEntry } from './useStoredEntry';

function getButtonLabel({ storedEntry, hasDraft, isReadOnly }) {
  if (hasDraft && !isReadOnly) {
    return 'Continue your draft';
  }
  if (!storedEntry) {
    return 'Write today’s entry';
  }
  return isReadOnly ? 'Read today’s entry' : 'Edit today’s entry';
}

/** Returns today's `storedEntry`, its `promptText`, and the `buttonProps` that open the editor. */
export function useTodayEntry() {
  const navigation = useNavigation();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const { storedEntry, initialValues } = useStoredEntry(today);
  const hasDraft = useAppStore((state) => today in state.journalDrafts);
  const promptId = useAppStore((state) => (state.journalDrafts[today] ?? initialValues).promptId);

  return {
    storedEntry,
    promptText: getPromptText(promptId),
    buttonProps: {
      label: getButtonLabel({ storedEntry, hasDraft, isReadOnly }),
      icon: 'create',
      isDisabled: isReadOnly && !storedEntry,
      onPress: () => navigation.navigate('JournalEditor', { date: today }),
    },
  };
}
