import { startMonitors } from '../src/store/monitors/startMonitors';
import { createTestStore } from './testStore';

/** Returns `createTestStore(options)` with its monitors running on new fake timers. */
export async function createMonitoredStore(options) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const appStore = await createTestStore(options);
  const stopMonitors = startMonitors(appStore);
  await jest.advanceTimersByTimeAsync(0);
  return { ...appStore, stopMonitors };
}
