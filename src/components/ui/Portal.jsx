import { createContext, useContext, useId, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingLayer } from './KeyboardAvoidingLayer';

// Sheets and dialogs are views at the root, not native modals. iOS presents one native modal at
// a time, and one would appear above the app lock and the snackbar.

const PortalElementsContext = createContext(null);
const PortalSetterContext = createContext(null);

export function PortalProvider({ children }) {
  const [elementsById, setElementsById] = useState({});
  return (
    <PortalSetterContext value={setElementsById}>
      <PortalElementsContext value={elementsById}>{children}</PortalElementsContext>
    </PortalSetterContext>
  );
}

/** Renders the open portals above `children`. A screen reader reaches only the top layer. */
export function PortalHost({ children }) {
  const entries = Object.entries(useContext(PortalElementsContext));
  return (
    <>
      <View collapsable={false} aria-hidden={entries.length > 0} style={styles.content}>
        {children}
      </View>
      <KeyboardAvoidingLayer>
        {entries.map(([id, element], index) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={index < entries.length - 1}
            style={StyleSheet.absoluteFill}
          >
            {element}
          </View>
        ))}
      </KeyboardAvoidingLayer>
    </>
  );
}

export function Portal({ children }) {
  const id = useId();
  const setElementsById = useContext(PortalSetterContext);

  useLayoutEffect(() => {
    setElementsById((elementsById) => ({ ...elementsById, [id]: children }));
  }, [children, id, setElementsById]);

  useLayoutEffect(
    () => () => setElementsById(({ [id]: _removed, ...otherElements }) => otherElements),
    [id, setElementsById],
  );

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
