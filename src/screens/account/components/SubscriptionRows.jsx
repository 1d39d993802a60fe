import { useNavigation } from '@react-navigation/native';
import { describeSubscription } from '../../../components/pro/subscriptionText';
import { useBillingRequests } from '../../../components/pro/useBillingRequests';
import { ListGroup, ListRow } from '../../../components/ui';
import { useSnackbar } from '../../../context/SnackbarContext';
import { useAppStore } from '../../../context/StoreContext';

export function SubscriptionRows() {
  const navigation = useNavigation();
  const subscriptionText = useAppStore(describeSubscription);
  const showSnackbar = useSnackbar();
  const { pendingRequest, restorePurchases } = useBillingRequests({
    onNotice: ({ message }) => showSnackbar({ message }),
  });

  return (
    <ListGroup>
      <ListRow
        icon="sparkles"
        iconColor="pro"
        title="Subscription"
        subtitle={subscriptionText}
        hasChevron
        onPress={() => navigation.navigate('Subscription')}
      />
      <ListRow
        icon="refresh"
        iconColor="pro"
        title="Restore purchases"
        subtitle={pendingRequest && 'Checking with the store…'}
        isDisabled={pendingRequest !== null}
        onPress={restorePurchases}
      />
    </ListGroup>
  );
}
