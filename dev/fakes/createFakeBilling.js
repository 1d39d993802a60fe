import moment from 'moment';
import { PRODUCT_IDS } from '../../src/domain/entitlement';
import { BillingError } from '../../src/services/billing';
import { createObservableValue } from './createObservableValue';

const PLANS = [
  { productId: PRODUCT_IDS.monthly, price: '$5.99', priceAmount: 5.99 },
  { productId: PRODUCT_IDS.yearly, price: '$39.99', priceAmount: 39.99 },
];
const FREE_STATUS = { isPro: false, productId: null, expiresAt: null, willRenew: false };
const SLOW_RESPONSE_MS = 20_000;

function addBillingInterval(instant, productId) {
  const unit = productId === PRODUCT_IDS.yearly ? 'year' : 'month';
  return moment(instant).add(1, unit).toISOString();
}

/**
 * A store's sandbox account. Its subscription is null or `{ productId, expiresAt, willRenew }`,
 * and renews as the clock passes `expiresAt`. `openManage` toggles renewal.
 *
 * @returns {import('../../src/services/billing').Billing}
 */
export function createFakeBilling({ clock, network }) {
  const subscription = createObservableValue(null);
  let mode = 'success';

  async function connectToStore() {
    if (mode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    if (mode === 'offline' || !network.isConnected()) {
      throw new BillingError('offline');
    }
    if (mode === 'unavailable') {
      throw new BillingError('unavailable');
    }
  }

  function calculateStatus() {
    if (!subscription.getValue()) {
      return FREE_STATUS;
    }
    const now = clock.getNow().toISOString();
    const { productId, willRenew } = subscription.getValue();
    if (mode === 'expired') {
      return { isPro: false, productId, expiresAt: now, willRenew: false };
    }
    let { expiresAt } = subscription.getValue();
    while (willRenew && expiresAt <= now) {
      expiresAt = addBillingInterval(expiresAt, productId);
    }
    return { isPro: now < expiresAt, productId, expiresAt, willRenew };
  }

  async function getStatus() {
    await connectToStore();
    return calculateStatus();
  }

  return {
    getStatus,
    restore: getStatus,

    async getPlans() {
      await connectToStore();
      return PLANS;
    },

    async purchase(productId) {
      await connectToStore();
      if (mode === 'cancelled' || mode === 'failed') {
        throw new BillingError(mode);
      }
      const expiresAt = addBillingInterval(clock.getNow(), productId);
      subscription.setValue({ productId, expiresAt, willRenew: true });
      return calculateStatus();
    },

    async openManage() {
      const { productId, expiresAt, willRenew } = await getStatus();
      subscription.setValue({ productId, expiresAt, willRenew: !willRenew });
    },

    getSubscription: subscription.getValue,
    setSubscription: subscription.setValue,
    subscribe: subscription.subscribe,
    modes: ['success', 'cancelled', 'failed', 'offline', 'unavailable', 'slow', 'expired'],
    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
