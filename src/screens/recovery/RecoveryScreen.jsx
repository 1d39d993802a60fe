import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
} from '../../components/ui';
import { spacing } from '../../constants/layout';
import { useActions } from '../../context/StoreContext';
import { formatMonth } from '../../domain/dateFormats';
import { parseStorageKey } from '../../store/persistence/storageFormat';

const EXPLANATIONS = {
  crash: {
    icon: 'construct',
    title: 'Something went wrong',
    message: 'That screen couldn’t be shown. Everything you saved is still on this phone.',
  },
  unreadable: {
    icon: 'file-tray-full',
    title: 'We couldn’t open your records',
    message: 'Nothing has been changed or deleted. Try again, or restart your phone first.',
  },
  corrupt: {
    icon: 'bandage',
    title: 'Some records can’t be read',
    message: 'Nothing has been deleted. Continue sets the damaged ones aside and opens the rest.',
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

/** Shown instead of the app when the stored data cannot be opened, or after a crash. */
export function RecoveryScreen({ failure }) {
  const { reopenApp, quarantineCorruptValues, shareRawData } = useActions();
  const [busyLabel, setBusyLabel] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const isCorrupt = failure.kind === 'corrupt';

  async function runRecoveryAction(label, action) {
    setBusyLabel(label);
    setErrorMessage(null);
    try {
      await action();
    } catch {
      setErrorMessage('That didn’t work. Check that your phone has free space, then try again.');
    }
    setBusyLabel(null);
  }

  async function retryOpening() {
    await reopenApp();
    // After a successful retry this screen is no longer shown.
    setErrorMessage('We tried again, with the same result.');
  }

  function renderButton(label, variant, action) {
    return (
      <Button
        label={label}
        variant={variant}
        isBusy={busyLabel === label}
        isDisabled={busyLabel !== null}
        onPress={() => runRecoveryAction(label, action)}
      />
    );
  }

  const footer = (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      {isCorrupt && renderButton('Continue', 'primary', quarantineCorruptValues)}
      {renderButton('Retry', isCorrupt ? 'secondary' : 'primary', retryOpening)}
      {renderButton('Export raw data', 'text', shareRawData)}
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
        <AppText variant="caption" color="muted" align="center">
          A raw export is a copy of your records that you can import later, here or on a new phone.
          It has no images and isn’t encrypted.
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
});
