import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Logo } from '../../../components/Logo';
import { LapsedBanner } from '../../../components/pro/LapsedBanner';
import { formatExpiryDate, formatPlanName } from '../../../components/pro/subscriptionText';
import { useBillingRequests } from '../../../components/pro/useBillingRequests';
import { AppText, Banner, Button, Card, Screen, StackHeader, Tag } from '../../../components/ui';
import { spacing } from '../../../constants/layout';
import { useAppStore } from '../../../context/StoreContext';
import { ProFeatureList } from './ProFeatureList';

function describeRenewal(entitlement) {
  const date = formatExpiryDate(entitlement);
  return entitlement.willRenew
    ? `Renews on ${date}`
    : `Ends on ${date}. After that, your records stay here to read and export.`;
}

export function PlanStatus({ hasBackButton, onDone }) {
  const entitlement = useAppStore((state) => state.entitlement);
  const isActive = useAppStore((state) => state.entitlementStatus === 'active');
  const [notice, setNotice] = useState(null);
  const { pendingRequest, openManage, restorePurchases } = useBillingRequests({
    onNotice: setNotice,
  });

  function handlePress() {
    setNotice(null);
    return isActive ? openManage() : restorePurchases();
  }

  const footer = (
    <>
      {notice && <Banner {...notice} />}
      {!hasBackButton && <Button label="Continue" onPress={onDone} />}
      <Button
        label={isActive ? 'Manage subscription' : 'Check again'}
        variant={hasBackButton ? 'primary' : 'secondary'}
        isBusy={pendingRequest !== null}
        onPress={handlePress}
      />
      <AppText variant="small" color="muted" align="center">
        Change your plan or cancel at any time in the store.
      </AppText>
    </>
  );

  return (
    <Screen
      header={<StackHeader title="Subscription" backButton={hasBackButton ? 'back' : 'close'} />}
      notice={isActive ? null : <LapsedBanner />}
      footer={footer}
    >
      <Card isHero style={styles.plan}>
        <Logo size={68} />
        <AppText variant="title" align="center">
          {formatPlanName(entitlement)}
        </AppText>
        {isActive && <Tag label="Active" icon="checkmark-circle" color="success" />}
        {isActive && entitlement.expiresAt && (
          <AppText color="muted" align="center">
            {describeRenewal(entitlement)}
          </AppText>
        )}
      </Card>
      <ProFeatureList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  plan: { alignItems: 'center', padding: spacing.xxl, gap: spacing.sm },
});
