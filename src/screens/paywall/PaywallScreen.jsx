import { useAppStore } from '../../context/StoreContext';
import { PlanOffer } from './components/PlanOffer';
import { PlanStatus } from './components/PlanStatus';

/**
 * Shows a running subscription, or else the plans. Account opens it as `Subscription`. It ends on
 * Today, unless the `shouldGoBack` param keeps the unfinished screen beneath it.
 */
export function PaywallScreen({ navigation, route }) {
  const entitlementStatus = useAppStore((state) => state.entitlementStatus);
  const isFromAccount = route.name === 'Subscription';

  if (entitlementStatus === 'active' || entitlementStatus === 'unverified') {
    return <PlanStatus backButton={isFromAccount ? 'back' : 'close'} />;
  }
  return (
    <PlanOffer
      hasBackButton={isFromAccount}
      onDone={() =>
        route.params?.shouldGoBack
          ? navigation.goBack()
          : navigation.popTo('Main', { screen: 'Today' })
      }
    />
  );
}
