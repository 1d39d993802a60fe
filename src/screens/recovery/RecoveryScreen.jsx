import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, EmptyState, ListGroup, ListRow, Screen } from '../../components/ui';
import { spacing } from '../../constants/layout';
import { useActions } from '../../context/StoreContext';
import { formatMonth } from '../../domain/dateFormats';
import { parseStorageKey } from '../../store/persistence/storageFormat';

const EXPLANATIONS = {
  unreadable: {
    icon: 'file-tray-full',
    title: 'We couldn’t open your records',
    message: 'Nothing has been changed or deleted. Try again, or restart your phone first.',
  },
  corrupt: {
    icon: 'bandage',
    title: 'Some records can’t be read',
    message:
      'Nothing has been changed or deleted. If you continue, we’ll set these aside and open the rest.',
  },
  newerVersion: {
    icon: 'arrow-up-circle',
    title: 'Please update Phasewell',
    message:
      'Your records were saved by a newer version. They’re untouched, and will open once you update.',
  },
};

const FIELD_LABELS = {
  cycles: 'Periods',
  profile: 'Profile',
  customExercises: 'Your own exercises',
  routines: 'Routines',
  workouts: 'Workouts',
  meals: 'Meals',
  journalEntries: 'Journal entries',
  photos: 'Photo details',
  activeWorkout: 'Unfinished workout',
  journalDrafts: 'Journal drafts',
};

function CorruptValueRow({ storageKey }) {
  const { fieldName, month } = parseStorageKey(storageKey);
  return (
    <ListRow
      icon="alert-circle"
      iconColor="danger"
      title={FIELD_LABELS[fieldName] ?? 'An app setting'}
      subtitle={month && formatMonth(month)}
    />
  );
}

/** Shown instead of the app when the stored data cannot be opened. */
export function RecoveryScreen({ failure }) {
  const { hydrateStore, quarantineCorruptValues, shareRawData } = useActions();
  const [busyAction, setBusyAction] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  async function runRecoveryAction(label, action) {
    setBusyAction(label);
    setErrorMessage(null);
    try {
      await action();
    } catch {
      setErrorMessage('That didn’t work. Check that your phone has free space, then try again.');
    }
    setBusyAction(null);
  }

  async function retryHydration() {
    await hydrateStore();
    // After a successful retry this screen is no longer shown.
    setErrorMessage('We tried again, with the same result.');
  }

  function renderButton(label, variant, action) {
    return (
      <Button
        label={label}
        variant={variant}
        isBusy={busyAction === label}
        isDisabled={busyAction !== null}
        onPress={() => runRecoveryAction(label, action)}
      />
    );
  }

  const footer = (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      {renderButton('Retry', 'primary', retryHydration)}
      {renderButton('Export raw data', 'secondary', shareRawData)}
      {failure.kind === 'corrupt' && renderButton('Continue', 'text', quarantineCorruptValues)}
    </>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.content}>
        <EmptyState {...EXPLANATIONS[failure.kind]} />
        <ListGroup>
          {failure.corruptKeys.map((key) => (
            <CorruptValueRow key={key} storageKey={key} />
          ))}
        </ListGroup>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
});
