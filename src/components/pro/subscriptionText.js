import { formatFullDate } from '../../domain/dateFormats';
import { toLocalDate } from '../../domain/dates';
import { PRODUCT_IDS } from '../../domain/entitlement';

export const PLAN_TEXT = {
  [PRODUCT_IDS.yearly]: { title: 'Yearly', frequency: 'yearly', interval: 'year' },
  [PRODUCT_IDS.monthly]: { title: 'Monthly', frequency: 'monthly', interval: 'month' },
};

/** Banner props for each BillingError kind, and for a request that ends without Pro. */
export const BILLING_NOTICES = {
  cancelled: { message: 'Cancelled. You haven’t been charged.' },
  failed: { tone: 'danger', message: 'The store couldn’t complete that. Please try again.' },
  offline: {
    icon: 'cloud-offline',
    message: 'You’re offline. Connect to the internet and try again.',
  },
  unavailable: {
    icon: 'storefront',
    message: 'The store isn’t available right now. Cycle tracking is always free.',
  },
  pending: { message: 'The store hasn’t confirmed your purchase yet. Pro unlocks when it does.' },
  nothingToRestore: { message: 'We found no active subscription for this store account.' },
};

/** "Pro yearly" */
export function formatPlanName({ productId }) {
  return PLAN_TEXT[productId] ? `Pro ${PLAN_TEXT[productId].frequency}` : 'Pro';
}

export function formatExpiryDate({ expiresAt }) {
  return formatFullDate(toLocalDate(expiresAt));
}

/** "Pro yearly, renews 4 Oct 2027" */
export function describeSubscription({ entitlement, entitlementStatus }) {
  if (entitlementStatus === 'none') {
    return 'Free plan';
  }
  if (entitlementStatus === 'unverified') {
    return 'Connect to confirm Pro';
  }
  if (entitlementStatus === 'expired') {
    return `Pro ended on ${formatExpiryDate(entitlement)}`;
  }
  if (entitlement.expiresAt === null) {
    return formatPlanName(entitlement);
  }
  const verb = entitlement.willRenew ? 'renews' : 'ends';
  return `${formatPlanName(entitlement)}, ${verb} ${formatExpiryDate(entitlement)}`;
}
