import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from './components/ErrorBoundary';
import { fontAssets } from './constants/typography';
import { PaletteProvider } from './context/PaletteContext';
import { ServicesContext } from './context/ServicesContext';
import { StoreContext } from './context/StoreContext';
import { AppLockGate } from './navigation/AppLockGate';
import { AppShell } from './navigation/AppShell';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import { createAppStore } from './store/createAppStore';
import { startAppLockMonitor } from './store/monitors/appLockMonitor';

SplashScreen.preventAutoHideAsync();

/** `services` is everything outside the app; see `createDeviceServices`. */
export function App({ services }) {
  const [appStore] = useState(() => createAppStore(services));
  const isHydrated = useStore(appStore.store, (state) => state.isHydrated);
  const appFailure = useStore(appStore.store, (state) => state.appFailure);
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const [hasReadStorage, setHasReadStorage] = useState(false);
  const isReady = Boolean(areFontsLoaded || fontError) && hasReadStorage;

  useEffect(() => {
    async function readStorage() {
      await appStore.actions.hydrateStore();
      await appStore.actions.recoverAppLockSetting();
      setHasReadStorage(true);
    }
    readStorage();
  }, [appStore]);

  // Unlike the monitors of `AppShell`, this one also runs on the recovery screen.
  useEffect(() => (isReady ? startAppLockMonitor(appStore) : undefined), [appStore, isReady]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreContext value={appStore}>
            <PaletteProvider>
              <StatusBar style="auto" />
              <AppLockGate>
                {appFailure ? (
                  <RecoveryScreen failure={appFailure} />
                ) : (
                  <ErrorBoundary onError={appStore.actions.reportCrash}>
                    {isHydrated && <AppShell />}
                  </ErrorBoundary>
                )}
              </AppLockGate>
            </PaletteProvider>
          </StoreContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
