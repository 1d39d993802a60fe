import { useActions } from '../context/StoreContext';
import { Banner } from './ui';

export function WriteFailureBanner() {
  const { flushWrites } = useActions();
  return (
    <Banner
      tone="danger"
      title="Your latest changes aren’t saved yet"
      message="Your phone may be full. Free up some space without closing Phasewell. We’ll keep trying."
      action={{ label: 'Retry', onPress: flushWrites }}
    />
  );
}
