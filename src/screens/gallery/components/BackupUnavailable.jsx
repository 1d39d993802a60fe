import { EmptyState } from '../../../components/ui';

export function BackupUnavailable() {
  return (
    <EmptyState
      icon="cloud-offline"
      title="Backup is unavailable"
      message="This version of Phasewell has no backup server. Your photos are only on this phone."
    />
  );
}
