import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { seedServices } from '../../dev/scenarios/seedServices';
import { buildState } from '../builders/state';
import { createNodeCrypto } from './nodeCrypto';

// A Saturday, and day 11 of the cycle of `buildState`.
const DEFAULT_NOW = '2027-01-09T12:00';

/** Returns fake services that store `state`, with the clock at the local time `now`. */
export async function createTestServices({
  state = buildState(),
  now = DEFAULT_NOW,
  rawValues,
} = {}) {
  const services = { ...createFakeServices(), crypto: createNodeCrypto() };
  services.clock.setNow(new Date(now));
  await seedServices(services, { buildState: () => state, rawValues });
  return services;
}

/**
 * Returns `services` whose storage accepts `writeCount` writes and never answers another, as when
 * the app is killed. Relaunch on the original `services`.
 */
export function interruptWritesAfter(services, writeCount) {
  const { keyValueStorage } = services;
  let remainingCount = writeCount;

  function limitWrite(write) {
    return (...args) => {
      remainingCount -= 1;
      return remainingCount < 0 ? new Promise(() => {}) : write(...args);
    };
  }

  return {
    ...services,
    keyValueStorage: {
      ...keyValueStorage,
      setItem: limitWrite(keyValueStorage.setItem),
      removeItems: limitWrite(keyValueStorage.removeItems),
    },
  };
}

/** Returns the stored text by key. */
export async function readStoredValues({ keyValueStorage }) {
  return Object.fromEntries(await keyValueStorage.getItems(await keyValueStorage.getAllKeys()));
}

/** Returns the records stored at `phasewell:<name>`; none if that key is absent. */
export async function readStoredRecords(services, name) {
  const storedValues = await readStoredValues(services);
  return JSON.parse(storedValues[`phasewell:${name}`] ?? '[]');
}

/** Sends the app to the background and returns it to the foreground. */
export function resumeApp({ appState }) {
  appState.setStatus('background');
  appState.setStatus('active');
}

/** Settles pending promises and due timers. Needs fake timers. */
export function runPendingWork() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Defers the next call of `service[methodName]` until the returned function is called. */
export function deferNextCall(service, methodName) {
  const callMethod = service[methodName];
  let resolveDelay;
  const delay = new Promise((resolve) => {
    resolveDelay = resolve;
  });
  jest
    .spyOn(service, methodName)
    .mockImplementationOnce((...args) => delay.then(() => callMethod(...args)));
  return async function releaseCall() {
    resolveDelay();
    await runPendingWork();
  };
}
