import { getClockState } from '../clockState';

export function createSubscriptionActions({ store, services }) {
  const { billing, clock } = services;

  function cacheStatus({ isPro, productId, expiresAt, willRenew }) {
    const checkedAt = clock.getNow().toISOString();
    const entitlement = { isPro, productId, expiresAt, willRenew, checkedAt };
    store.setState({ entitlement, ...getClockState(entitlement, clock) });
  }

  async function refreshEntitlement() {
    const { entitlement } = store.getState();
    // An unreachable store leaves the cached entitlement in force.
    const status = await billing.getStatus().catch(() => null);
    // A slow answer must not overwrite a purchase that completed in the meantime.
    if (status && store.getState().entitlement === entitlement) {
      cacheStatus(status);
    }
  }

  /** Resolves to whether Pro is active afterwards. Rejects with a BillingError. */
  async function purchasePlan(productId) {
    cacheStatus(await billing.purchase(productId));
    return store.getState().entitlementStatus === 'active';
  }

  /** Resolves to whether Pro is active afterwards. Rejects with a BillingError. */
  async function restorePurchases() {
    cacheStatus(await billing.restore());
    return store.getState().entitlementStatus === 'active';
  }

  return { refreshEntitlement, purchasePlan, restorePurchases };
}
