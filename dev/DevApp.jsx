import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { App } from '../src/App';
import { PaletteProvider } from '../src/context/PaletteContext';
import { DevPanel } from './panel/DevPanel';

export function DevApp({ controller }) {
  const launchId = useStore(controller.store, (state) => state.launchId);

  useEffect(() => {
    controller.restoreSettings();
  }, [controller]);

  return (
    <View style={styles.root}>
      {launchId !== null && <App key={launchId} services={controller.services} />}
      <PaletteProvider>
        <DevPanel controller={controller} />
      </PaletteProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
