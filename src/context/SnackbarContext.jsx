import { createContext, useContext, useEffect, useState } from 'react';
import { KeyboardAvoidingLayer } from '../components/ui/KeyboardAvoidingLayer';
import { Snackbar } from '../components/ui/Snackbar';
import { useServices } from './ServicesContext';

const DISPLAY_DURATION_MS = 4000;
const DISPLAY_DURATION_WITH_ACTION_MS = 8000;

const SnackbarContext = createContext(null);

/** Returns `showSnackbar({ message, action })`; the optional `action` is `{ label, onPress }`. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

export function SnackbarProvider({ children }) {
  const { screenReader } = useServices();
  const [snackbar, setSnackbar] = useState(null);

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    screenReader.announceMessage(snackbar.message);
    const durationMs = snackbar.action ? DISPLAY_DURATION_WITH_ACTION_MS : DISPLAY_DURATION_MS;
    const timeoutIdPromise = screenReader
      .getMessageTimeout(durationMs)
      .then((timeoutMs) => setTimeout(() => setSnackbar(null), timeoutMs));
    return () => {
      timeoutIdPromise.then(clearTimeout);
    };
  }, [screenReader, snackbar]);

  return (
    <SnackbarContext value={setSnackbar}>
      {children}
      <KeyboardAvoidingLayer>
        {snackbar && <Snackbar {...snackbar} onDismiss={() => setSnackbar(null)} />}
      </KeyboardAvoidingLayer>
    </SnackbarContext>
  );
}
