import { useAppStore } from '../../context/StoreContext';
import { PlanOffer } from './components/PlanOffer';
import { PlanStatus } from './components/PlanStatus';

/**
 * Shows a running subscription, or else the plans. Account opens it as `Subscription`. It ends on
 * Today, unless the `shouldGoBack` param keeps the unfinished screen beneath it.
 */
export function PaywallScreen({ navigation, route }) {
  const entitlementStatus = useAppStore((state) => state.entitlementStatus);

  function closePaywall() {
    // A purchase can resolve after the user has moved on to another screen.
    if (!navigation.isFocused()) {
      return;
    }
    if (route.params?.shouldGoBack) {
      navigation.goBack();
    } else {
      navigation.popTo('Main', { screen: 'Today' });
    }
  }

  const isSubscribed = entitlementStatus === 'active' || entitlementStatus === 'unverified';
  const Content = isSubscribed ? PlanStatus : PlanOffer;
  return <Content hasBackButton={route.name === 'Subscription'} onDone={closePaywall} />;
}
