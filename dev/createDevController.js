import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';
import { SCENARIOS } from './scenarios/scenarios';
import { seedServices } from './scenarios/seedServices';

const SETTINGS_KEY = 'dev:settings';

/**
 * Drives the fakes for the dev panel and for Playwright. Their modes, the clock and the fake
 * store's subscription are kept across reloads.
 */
export function createDevController(services) {
  const { billing, clock } = services;
  const switchableServices = Object.entries(services).filter(([, service]) => service?.modes);
  // `launchId` is the key of the running <App>, or null while it is stopped.
  const store = createStore(() => ({ launchId: null, modes: {} }));
  let launchCount = 0;

  function saveSettings() {
    const settings = {
      modes: store.getState().modes,
      clockOffsetMs: clock.getOffsetMs(),
      subscription: billing.getSubscription(),
    };
    return AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
  }

  function applyModes(modes) {
    for (const [name, service] of switchableServices) {
      service.setMode(modes[name] ?? service.modes[0]);
    }
    store.setState({ modes });
  }

  async function relaunchApp() {
    await saveSettings();
    launchCount += 1;
    store.setState({ launchId: launchCount });
  }

  async function restoreSettings() {
    const settings = JSON.parse(await AsyncStorage.getItem(SETTINGS_KEY));
    if (settings) {
      applyModes(settings.modes);
      clock.setOffsetMs(settings.clockOffsetMs);
      billing.setSubscription(settings.subscription);
    }
    billing.subscribe(saveSettings);
    for (const [name, service] of switchableServices) {
      service.setGrantListener?.(() => setMode(name, 'granted'));
    }
    await relaunchApp();
  }

  /** `now` is a local timestamp to set the clock to; `modes` maps service names to modes. */
  async function loadScenario(name, { now, modes = {} } = {}) {
    store.setState({ launchId: null });
    applyModes({});
    clock.setNow(now ? new Date(now) : new Date());
    await seedServices(services, SCENARIOS[name]);
    applyModes(modes);
    await relaunchApp();
  }

  function setMode(serviceName, mode) {
    services[serviceName].setMode(mode);
    store.setState(({ modes }) => ({ modes: { ...modes, [serviceName]: mode } }));
    return saveSettings();
  }

  function setClockOffset(offsetMs) {
    clock.setOffsetMs(offsetMs);
    return relaunchApp();
  }

  return {
    store,
    services,
    switchableServices,
    restoreSettings,
    loadScenario,
    setMode,
    setClockOffset,
    relaunchApp,
  };
}
