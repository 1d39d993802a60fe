import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../context/StoreContext';
import { selectHasProRecords } from '../../store/access';
import { Banner } from '../ui';

export function LapsedBanner() {
  const navigation = useNavigation();
  const entitlementStatus = useAppStore((state) => state.entitlementStatus);
  const hasProRecords = useAppStore(selectHasProRecords);

  function openPaywall() {
    // A screen above the tabs may hold unsaved input, so the Paywall must return to it.
    navigation.navigate('Paywall', { shouldGoBack: navigation.getState().type === 'stack' });
  }

  if (entitlementStatus === 'unverified') {
    return (
      <Banner
        tone="pro"
        icon="cloud-offline"
        title="Connect to confirm Pro"
        message="Pro records are read-only until we can reach the store."
      />
    );
  }

  const hasExpired = entitlementStatus === 'expired';
  return (
    <Banner
      tone="pro"
      title={hasExpired ? 'Pro has ended' : 'Pro isn’t active'}
      message={hasProRecords ? 'Pro records are read-only.' : 'Cycle tracking stays free.'}
      action={{ label: hasExpired ? 'Renew' : 'Get Pro', onPress: openPaywall }}
    />
  );
}
