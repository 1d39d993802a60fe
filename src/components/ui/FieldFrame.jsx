import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from './AppText';

/** Returns the style of a field's box. A disabled field keeps its value at full contrast. */
export function useFieldBoxStyle({ error, isFocused, isDisabled }) {
  const palette = usePalette();
  const restingBorderColor = isFocused ? palette.primary : palette.border;
  return [
    styles.box,
    {
      backgroundColor: isDisabled ? palette.card : palette.inset,
      borderColor: error ? palette.danger : restingBorderColor,
    },
  ];
}

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <AppText variant="caption" color="danger" role="alert">
      {message}
    </AppText>
  );
}

/** The label above a field, and its error or hint below. */
export function FieldFrame({ label, error, hint, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      {label && (
        <AppText variant="caption" color="muted" aria-hidden>
          {label}
        </AppText>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  box: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    opacity: 1,
  },
});
