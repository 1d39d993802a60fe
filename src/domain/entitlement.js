import { MS_PER_DAY } from './dates';

const OFFLINE_GRACE_MS = 7 * MS_PER_DAY;

export const PRODUCT_IDS = { monthly: 'phasewell.pro.monthly', yearly: 'phasewell.pro.yearly' };

function getExpiryTime({ expiresAt }) {
  return expiresAt === null ? Infinity : Date.parse(expiresAt);
}

/** Returns the first millisecond at which a cached Pro `entitlement` no longer holds. */
export function getCacheEndTime(entitlement) {
  const lastGraceTime = Date.parse(entitlement.checkedAt) + OFFLINE_GRACE_MS;
  return Math.min(getExpiryTime(entitlement), lastGraceTime + 1);
}

/**
 * `unverified` means that the subscription may still be running, but the store has not confirmed
 * it recently enough.
 *
 * @returns {'none' | 'active' | 'unverified' | 'expired'}
 */
export function getEntitlementStatus(entitlement, now) {
  if (!entitlement?.isPro) {
    return entitlement?.expiresAt ? 'expired' : 'none';
  }
  if (now.getTime() < getCacheEndTime(entitlement)) {
    return 'active';
  }
  const expiryTime = getExpiryTime(entitlement);
  const mayHaveRenewed = entitlement.willRenew && Date.parse(entitlement.checkedAt) < expiryTime;
  return now.getTime() < expiryTime || mayHaveRenewed ? 'unverified' : 'expired';
}

/** @returns {'free' | 'pro' | 'lapsed'} */
export function getAccessLevel({ entitlementStatus, hasProRecords }) {
  if (entitlementStatus === 'active') {
    return 'pro';
  }
  return entitlementStatus !== 'none' || hasProRecords ? 'lapsed' : 'free';
}

/** Returns the whole percentage by which the yearly plan costs less than twelve monthly ones. */
export function calculateYearlySaving(plans) {
  const monthlyPlan = plans.find(({ productId }) => productId === PRODUCT_IDS.monthly);
  const yearlyPlan = plans.find(({ productId }) => productId === PRODUCT_IDS.yearly);
  if (!monthlyPlan || !yearlyPlan) {
    return 0;
  }
  const priceRatio = yearlyPlan.priceAmount / (12 * monthlyPlan.priceAmount);
  return Math.max(0, Math.floor(100 - 100 * priceRatio));
}
