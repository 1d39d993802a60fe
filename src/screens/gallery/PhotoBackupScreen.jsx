import { BackupSwitchRow } from '../../components/photos/BackupSwitchRow';
import { Banner, ListGroup, ListRow, Screen, SectionTitle, StackHeader } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useAppStore } from '../../context/StoreContext';
import { useIsReadOnly } from '../../hooks/useAccessLevel';
import { BackupProgressCard } from './components/BackupProgressCard';
import { BackupUnavailable } from './components/BackupUnavailable';
import { DeleteCopiesButton } from './components/DeleteCopiesButton';
import { FailedUploadsBanner } from './components/FailedUploadsBanner';
import { RecoveryCodeCard } from './components/RecoveryCodeCard';
import { useBackupVerification } from './hooks/useBackupVerification';

const PRIVACY_ROWS = [
  {
    icon: 'lock-closed',
    title: 'The image, encrypted',
    subtitle: 'We can’t see it. Only your code unlocks it.',
  },
  {
    icon: 'eye',
    title: 'Its date, phase and album',
    subtitle: 'Our server can read these. They aren’t linked to a name or an account.',
  },
  {
    icon: 'phone-portrait',
    title: 'Not your notes',
    subtitle: 'Notes and all your other records stay here. Export data takes them to a new phone.',
  },
];

const RESTORE_STATUS_LABELS = { running: 'In progress', paused: 'Paused', finished: 'Finished' };

function describeRestore({ photoRestore, hasPreviousBackup }) {
  if (photoRestore) {
    return RESTORE_STATUS_LABELS[photoRestore.status];
  }
  return hasPreviousBackup ? 'An earlier backup was found' : 'With a recovery code';
}

/** Open at every access level, because turning backup off and restoring are. */
export function PhotoBackupScreen({ navigation }) {
  const { backupApi } = useServices();
  const isBackupEnabled = useAppStore((state) => state.profile.photoBackup);
  const restoreSummary = useAppStore(describeRestore);
  const isProRequired = useIsReadOnly() && !isBackupEnabled;
  const header = <StackHeader title="Backup details" />;
  useBackupVerification();

  if (!backupApi) {
    return (
      <Screen header={header}>
        <BackupUnavailable />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {isProRequired && (
        <Banner
          tone="pro"
          message="Backup is part of Pro. Restoring is always free."
          action={{ label: 'See plans', onPress: () => navigation.navigate('Paywall') }}
        />
      )}
      <ListGroup>
        <BackupSwitchRow />
        <ListRow
          icon="cloud-download"
          iconColor="follicular"
          title="Restore photos"
          subtitle={restoreSummary}
          hasChevron
          onPress={() => navigation.navigate('PhotoRestore')}
        />
      </ListGroup>
      <FailedUploadsBanner />
      {isBackupEnabled && <BackupProgressCard />}
      <RecoveryCodeCard />
      {!isBackupEnabled && <DeleteCopiesButton />}
      <SectionTitle title="What backup sends" />
      <ListGroup>
        {PRIVACY_ROWS.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </ListGroup>
    </Screen>
  );
}
