import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/**
 * Spans the window above the keyboard and lets touches through. Keep it mounted while it is empty:
 * KeyboardAvoidingView ignores a keyboard that opened before it mounted.
 */
export function KeyboardAvoidingLayer({ children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.layer}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
