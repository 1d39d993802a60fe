import { AppText, Card, LinearProgress, StatisticRow } from '../../../components/ui';
import { useAppStore } from '../../../context/StoreContext';
import { formatNumber } from '../../../domain/numbers';
import { countUploadStates } from '../../../domain/photos/uploadState';
import { useIsConnected } from '../hooks/useIsConnected';

export function BackupProgressCard() {
  const { uploadedCount, pendingCount, failedCount } = useAppStore((state) =>
    countUploadStates(state.photos),
  );
  const isConnected = useIsConnected();
  const totalCount = uploadedCount + pendingCount + failedCount;

  if (totalCount === 0) {
    return null;
  }
  return (
    <Card>
      <StatisticRow
        statistics={[
          { label: 'Backed up', value: formatNumber(uploadedCount) },
          { label: 'Pending', value: formatNumber(pendingCount) },
          { label: 'Failed', value: formatNumber(failedCount) },
        ]}
      />
      <LinearProgress fraction={uploadedCount / totalCount} color="follicular" />
      {pendingCount > 0 && (
        <AppText variant="caption" color="muted">
          {isConnected
            ? 'Photos upload while Phasewell is open.'
            : 'You’re offline. Uploads continue when you reconnect.'}
        </AppText>
      )}
    </Card>
  );
}
