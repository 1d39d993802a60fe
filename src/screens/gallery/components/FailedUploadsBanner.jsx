import { Banner } from '../../../components/ui';
import { useActions, useAppStore } from '../../../context/StoreContext';
import { formatCount } from '../../../domain/numbers';
import { countUploadStates } from '../../../domain/photos/uploadState';

export function FailedUploadsBanner() {
  const failedCount = useAppStore((state) => countUploadStates(state.photos).failedCount);
  const { retryAllUploads } = useActions();

  if (failedCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      message={`${formatCount(failedCount, 'photo')} couldn’t be backed up.`}
      action={{ label: 'Retry all', onPress: retryAllUploads }}
    />
  );
}
