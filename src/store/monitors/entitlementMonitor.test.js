import { buildProState, PRO_ENTITLEMENT } from '../../../test/builders/state';
import { resumeApp, runPendingWork } from '../../../test/drivers/services';
import { createMonitoredStore } from '../../../test/drivers/store';

const DAY_MS = 86_400_000;

function createExpiringStore({ willRenew }) {
  const entitlement = { ...PRO_ENTITLEMENT, expiresAt: '2027-01-09T12:01:00.000Z', willRenew };
  return createMonitoredStore({ state: buildProState({ entitlement }), now: '2027-01-09T12:00Z' });
}

async function createOfflineStore(offlineMs) {
  const appStore = await createMonitoredStore({ state: buildProState() });
  appStore.services.network.setMode('offline');
  await jest.advanceTimersByTimeAsync(offlineMs);
  return appStore;
}

describe('startEntitlementMonitor', () => {
  it('confirms a stale entitlement at launch', async () => {
    const { store } = await createMonitoredStore({
      state: buildProState(),
      now: '2027-03-01T12:00',
    });

    expect(store.getState().entitlementStatus).toBe('active');
  });

  it('checks on return to the foreground', async () => {
    const { store, services } = await createMonitoredStore({ state: buildProState() });
    services.billing.setMode('expired');
    resumeApp(services);
    await runPendingWork();

    expect(store.getState().entitlementStatus).toBe('expired');
  });

  it('caches the renewal at expiry', async () => {
    const { store } = await createExpiringStore({ willRenew: true });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(store.getState().entitlement.expiresAt).toBe('2028-01-09T12:01:00.000Z');
  });

  it('ends Pro at the expiry of a cancelled plan', async () => {
    const { store } = await createExpiringStore({ willRenew: false });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(store.getState().entitlementStatus).toBe('expired');
  });

  it('keeps Pro for 7 days offline', async () => {
    const { store } = await createOfflineStore(7 * DAY_MS);

    expect(store.getState().entitlementStatus).toBe('active');
  });

  it('suspends Pro after more than 7 days offline', async () => {
    const { store } = await createOfflineStore(7 * DAY_MS + 1);

    expect(store.getState().entitlementStatus).toBe('unverified');
  });

  it('resumes Pro on reconnect', async () => {
    const { store, services } = await createOfflineStore(8 * DAY_MS);
    services.network.setMode('online');
    await runPendingWork();

    expect(store.getState().entitlementStatus).toBe('active');
  });
});
