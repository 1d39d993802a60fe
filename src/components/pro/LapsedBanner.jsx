import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../context/StoreContext';
import { Banner } from '../ui';

export function LapsedBanner() {
  const navigation = useNavigation();
  const entitlementStatus = useAppStore((state) => state.entitlementStatus);

  if (entitlementStatus === 'unverified') {
    return (
      <Banner
        tone="pro"
        icon="cloud-offline"
        title="Connect to confirm Pro"
        message="Your records are read-only until we can reach the store."
      />
    );
  }

  const hasExpired = entitlementStatus === 'expired';
  return (
    <Banner
      tone="pro"
      title={hasExpired ? 'Pro has ended' : 'Pro isn’t active'}
      message="Your records are read-only."
      action={{
        label: hasExpired ? 'Renew' : 'Get Pro',
        onPress: () => navigation.navigate('Paywall'),
      }}
    />
  );
}
