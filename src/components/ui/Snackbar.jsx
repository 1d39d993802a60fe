import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../../constants/layout';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { Row } from './Row';
import { Touchable } from './Touchable';

/** Shown through `useSnackbar`, above the tab bar, a footer button or the keyboard. */
export function Snackbar({ message, action, onDismiss }) {
  const palette = usePalette();
  const marginBottom = useSafeAreaInsets().bottom + sizes.tabBar + spacing.xl;

  function handleActionPress() {
    onDismiss();
    action.onPress();
  }

  return (
    <Row gap="lg" style={[styles.snackbar, { backgroundColor: palette.text, marginBottom }]}>
      <AppText color="page" role="alert" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={handleActionPress} style={styles.action}>
          <AppText variant="row" color="page">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
