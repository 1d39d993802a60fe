import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../../components/Logo';
import {
  BILLING_NOTICES,
  describeSubscription,
  PLAN_TEXT,
} from '../../../components/pro/subscriptionText';
import { useBillingRequests } from '../../../components/pro/useBillingRequests';
import { AppText, Banner, Button, Row, Screen, StackHeader } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { useAppStore } from '../../../context/StoreContext';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { selectHasProRecords } from '../../../store/access';
import { usePlans } from '../hooks/usePlans';
import { PlanOptions, PlanOptionsSkeleton } from './PlanOptions';
import { ProFeatureList } from './ProFeatureList';

function ExpiryBanner() {
  const title = useAppStore(describeSubscription);
  const message = useAppStore(selectHasProRecords)
    ? 'Your records are all still here. Subscribe to add to them again.'
    : 'Cycle tracking stays free. Subscribe to use everything else again.';
  return <Banner tone="pro" title={title} message={message} />;
}

function OfferHeader({ hasBackButton, restoreButton, onDecline }) {
  if (hasBackButton) {
    return <StackHeader title="Subscription" action={restoreButton} />;
  }
  return (
    <Row isSpread style={styles.header}>
      {restoreButton}
      <Button label="Not now" variant="text" isCompact onPress={onDecline} />
    </Row>
  );
}

function SubscribeButton({ plan, pendingRequest, onPress }) {
  const text = plan && PLAN_TEXT[plan.productId];
  return (
    <>
      <Button
        label={plan ? `Subscribe ${text.frequency}` : 'Subscribe'}
        isBusy={pendingRequest === 'purchase'}
        isDisabled={!plan || pendingRequest !== null}
        onPress={onPress}
      />
      <AppText variant="small" color="muted" align="center">
        {plan && `${plan.price} a ${text.interval}, charged to your store account. `}
        Renews automatically unless you cancel in the store at least 24 hours before.
      </AppText>
    </>
  );
}

export function PlanOffer({ hasBackButton, onDone }) {
  const hasExpired = useAppStore((state) => state.entitlementStatus === 'expired');
  const isShortScreen = useIsShortScreen();
  const { plans, errorKind, reloadPlans } = usePlans();
  const [chosenPlan, setChosenPlan] = useState(null);
  const [requestNotice, setRequestNotice] = useState(null);
  const { pendingRequest, purchasePlan, restorePurchases } = useBillingRequests({
    onNotice: setRequestNotice,
    onProActive: onDone,
  });

  const selectedPlan = chosenPlan ?? plans?.[0];
  const notice = requestNotice ?? BILLING_NOTICES[errorKind];
  // The plans must be visible without scrolling, so they move up when space is short.
  const arePlansFirst = isShortScreen || hasExpired;

  function retryLoading() {
    setRequestNotice(null);
    reloadPlans();
  }

  const restoreButton = (
    <Button
      label="Restore"
      variant="text"
      isCompact
      isBusy={pendingRequest === 'restore'}
      isDisabled={pendingRequest !== null}
      onPress={restorePurchases}
    />
  );
  const footer = (
    <>
      {notice && !pendingRequest && <Banner {...notice} />}
      {errorKind ? (
        <Button label="Try again" onPress={retryLoading} />
      ) : (
        <SubscribeButton
          plan={selectedPlan}
          pendingRequest={pendingRequest}
          onPress={() => purchasePlan(selectedPlan.productId)}
        />
      )}
    </>
  );

  return (
    <Screen
      header={
        <OfferHeader
          hasBackButton={hasBackButton}
          restoreButton={restoreButton}
          onDecline={onDone}
        />
      }
      footer={footer}
    >
      <View style={[styles.heading, requestNotice && styles.compactHeading]}>
        <Logo size={requestNotice ? 36 : 68} />
        <AppText variant="figure" role="heading" align="center">
          Phasewell Pro
        </AppText>
      </View>
      {hasExpired && <ExpiryBanner />}
      {!arePlansFirst && <ProFeatureList />}
      {plans && <PlanOptions plans={plans} selectedPlan={selectedPlan} onSelect={setChosenPlan} />}
      {!plans && !errorKind && <PlanOptionsSkeleton />}
      {arePlansFirst && <ProFeatureList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  heading: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  compactHeading: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center' },
});
