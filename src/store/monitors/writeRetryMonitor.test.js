import { createMonitoredStore, launchStore } from '../../../test/drivers/store';

describe('startWriteRetryMonitor', () => {
  it('stores a failed write once there is space', async () => {
    const { actions, services } = await createMonitoredStore();
    services.keyValueStorage.setMode('diskFull');
    actions.saveProfileSettings({ weightUnit: 'lb' });
    await jest.advanceTimersByTimeAsync(12_000);
    services.keyValueStorage.setMode('working');
    await jest.advanceTimersByTimeAsync(5000);
    const { store } = await launchStore(services);

    expect(store.getState().profile.weightUnit).toBe('lb');
  });
});
