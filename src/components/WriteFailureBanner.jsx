import { useActions } from '../context/StoreContext';
import { Banner } from './ui';

export function WriteFailureBanner() {
  const { flushWrites } = useActions();
  return (
    <Banner
      tone="danger"
      title="Your latest changes aren’t saved yet"
      message="Free up space without closing Phasewell."
      action={{ label: 'Retry', onPress: flushWrites }}
    />
  );
}
