import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useContext, useEffect, useMemo, useState } from 'react';
import { PortalHost, PortalProvider } from '../components/ui/Portal';
import { ScreenNoticeContext } from '../components/ui/Screen';
import { WriteFailureBanner } from '../components/WriteFailureBanner';
import { palettes } from '../constants/palettes';
import { DialogProvider } from '../context/DialogContext';
import { SnackbarProvider } from '../context/SnackbarContext';
import { StoreContext, useAppStore } from '../context/StoreContext';
import { usePalette } from '../hooks/usePalette';
import { startMonitors } from '../store/monitors/startMonitors';
import { RootStack } from './RootStack';
import { useReminderNavigation } from './useReminderNavigation';

function buildNavigationTheme(palette) {
  return {
    ...DefaultTheme,
    dark: palette === palettes.dark,
    colors: { ...DefaultTheme.colors, background: palette.page },
  };
}

/** The screens and, from bottom to top, the layers above them: sheets and dialogs, the snackbar. */
export function AppShell() {
  const appStore = useContext(StoreContext);
  const palette = usePalette();
  const theme = useMemo(() => buildNavigationTheme(palette), [palette]);
  const hasWriteFailed = useAppStore((state) => state.hasWriteFailed);
  const navigationRef = useNavigationContainerRef();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useReminderNavigation(navigationRef, isNavigationReady);

  // The monitors start here, so that the error boundary also catches an error of theirs.
  useEffect(() => startMonitors(appStore), [appStore]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsNavigationReady(true)}
    >
      <ScreenNoticeContext value={hasWriteFailed ? <WriteFailureBanner /> : null}>
        <SnackbarProvider>
          <PortalProvider>
            <DialogProvider>
              <PortalHost>
                <RootStack />
              </PortalHost>
            </DialogProvider>
          </PortalProvider>
        </SnackbarProvider>
      </ScreenNoticeContext>
    </NavigationContainer>
  );
}
