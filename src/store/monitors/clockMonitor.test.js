import { createMonitoredStore } from '../../../test/drivers/store';

describe('startClockMonitor', () => {
  it('updates today at midnight', async () => {
    const { store } = await createMonitoredStore({ now: '2026-06-11T23:59' });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(store.getState().today).toBe('2026-06-12');
  });

  it('updates today at the midnight that ends a 23-hour day', async () => {
    setTimeZone('America/New_York');
    const { store } = await createMonitoredStore({ now: '2026-03-08T00:00' });
    await jest.advanceTimersByTimeAsync(23 * 3_600_000);

    expect(store.getState().today).toBe('2026-03-09');
  });

  it('updates today on return to the foreground in another time zone', async () => {
    setTimeZone('Pacific/Auckland');
    const { store, services } = await createMonitoredStore({ now: '2026-05-02T08:00' });
    services.appState.setStatus('background');
    setTimeZone('America/Los_Angeles');
    services.appState.setStatus('active');

    expect(store.getState().today).toBe('2026-05-01');
  });
});
