/**
 * @typedef {object} Plan
 * @property {string} productId One of `PRODUCT_IDS`.
 * @property {string} price The store's localized price, displayed untouched.
 * @property {number} priceAmount The same price as a number, used only to compute the saving.
 *
 * @typedef {object} BillingStatus
 * @property {boolean} isPro
 * @property {string | null} productId
 * @property {string | null} expiresAt ISO timestamp; it stays set after the subscription ends.
 * @property {boolean} willRenew
 *
 * @typedef {object} Billing Every method rejects with a BillingError.
 * @property {() => Promise<Plan[]>} getPlans
 * @property {(productId: string) => Promise<BillingStatus>} purchase
 * @property {() => Promise<BillingStatus>} restore
 * @property {() => Promise<BillingStatus>} getStatus
 * @property {() => Promise<void>} openManage Opens the store's subscription settings.
 */

export class BillingError extends Error {
  /** @param {'cancelled' | 'failed' | 'offline' | 'unavailable'} kind */
  constructor(kind) {
    super(`Billing request ended with kind "${kind}"`);
    this.name = 'BillingError';
    this.kind = kind;
  }
}

/**
 * Reports the store as unavailable and never grants Pro.
 *
 * @returns {Billing}
 */
export function createUnavailableBilling() {
  const rejectRequest = () => Promise.reject(new BillingError('unavailable'));
  return {
    getPlans: rejectRequest,
    purchase: rejectRequest,
    restore: rejectRequest,
    getStatus: rejectRequest,
    openManage: rejectRequest,
  };
}
