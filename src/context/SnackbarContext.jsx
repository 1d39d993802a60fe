import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Snackbar } from '../components/ui/Snackbar';

const DISPLAY_DURATION_MS = 4000;
const DISPLAY_DURATION_WITH_ACTION_MS = 8000;

const SnackbarContext = createContext(null);

/** Returns `showSnackbar({ message, action })`; the optional `action` is `{ label, onPress }`. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const durationMs = snackbar.action ? DISPLAY_DURATION_WITH_ACTION_MS : DISPLAY_DURATION_MS;
    const timeoutId = setTimeout(() => setSnackbar(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [snackbar]);

  return (
    <SnackbarContext value={setSnackbar}>
      {children}
      {snackbar && <Snackbar {...snackbar} onDismiss={() => setSnackbar(null)} />}
    </SnackbarContext>
  );
}
