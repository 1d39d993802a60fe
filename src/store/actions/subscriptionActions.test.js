import { buildProState, PRO_ENTITLEMENT } from '../../../test/builders/state';
import { createTestServices } from '../../../test/drivers/services';
import { createProStore, createTestStore, launchStore } from '../../../test/drivers/store';
import { PRODUCT_IDS } from '../../domain/entitlement';
import { createUnavailableBilling } from '../../services/billing';

describe('refreshEntitlement', () => {
  it('moves checkedAt after a successful check', async () => {
    const { store, actions } = await createTestStore({
      state: buildProState(),
      now: '2027-01-12T12:00Z',
    });
    await actions.refreshEntitlement();

    expect(store.getState().entitlement.checkedAt).toMatch(/^2027-01-12T12/);
  });

  it('leaves the cached entitlement unchanged when the store is unreachable', async () => {
    const { store, actions, services } = await createProStore();
    services.billing.setMode('offline');
    await actions.refreshEntitlement();

    expect(store.getState().entitlement).toEqual(PRO_ENTITLEMENT);
  });

  it('ignores an answer that was requested before a purchase', async () => {
    const { store, actions, services } = await createTestStore();
    const freeStatus = await services.billing.getStatus();
    jest.spyOn(services.billing, 'getStatus').mockImplementation(async () => {
      await actions.purchasePlan(PRODUCT_IDS.monthly);
      return freeStatus;
    });
    await actions.refreshEntitlement();

    expect(store.getState().entitlementStatus).toBe('active');
  });
});

describe('purchasePlan', () => {
  it('rejects with kind unavailable on the release billing', async () => {
    const { actions } = await launchStore({
      ...(await createTestServices()),
      billing: createUnavailableBilling(),
    });

    await expect(actions.purchasePlan(PRODUCT_IDS.monthly)).rejects.toMatchObject({
      kind: 'unavailable',
    });
  });
});
