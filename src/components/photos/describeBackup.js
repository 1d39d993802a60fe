import { formatCount, formatNumber } from '../../domain/numbers';
import { countUploadStates } from '../../domain/photos/uploadState';
import { selectBackupQueue } from '../../store/backup/backupState';

/** Returns the backup's status line, such as "8 backed up, 1 pending". */
export function describeBackup(state) {
  const { uploadedCount, pendingCount, failedCount } = countUploadStates(state.photos);
  if (state.profile.photoBackup) {
    const countsByLabel = {
      'backed up': uploadedCount,
      pending: pendingCount,
      failed: failedCount,
    };
    const parts = Object.entries(countsByLabel)
      .filter(([, count]) => count > 0)
      .map(([label, count]) => `${formatNumber(count)} ${label}`);
    return parts.join(', ') || 'On, no photos yet';
  }
  if (selectBackupQueue(state).isRemoteClearPending) {
    return 'Off, copies waiting to be deleted';
  }
  return uploadedCount > 0 ? `Off, ${formatCount(uploadedCount, 'copy', 'copies')} kept` : 'Off';
}
