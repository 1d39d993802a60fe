import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';

/**
 * Opened through `useDialogs`. `choices` are `{ label, value, variant }`, and `details` is an
 * optional element under the message.
 */
export function ConfirmDialog({
  title,
  message,
  details,
  isDestructive = false,
  icon = isDestructive ? 'trash' : 'help-circle',
  choices,
  cancelLabel = 'Cancel',
  onSelect,
  onCancel,
}) {
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top, marginBottom: insets.bottom };

  return (
    <Overlay onClose={onCancel} style={styles.overlay}>
      <Card isHero role="alertdialog" aria-modal style={[styles.dialog, margins]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.heading}>
            <IconTile icon={icon} color={isDestructive ? 'danger' : 'primary'} isLarge />
            <OverlayTitle align="center">{title}</OverlayTitle>
          </View>
          <AppText color="muted" align="center">
            {message}
          </AppText>
          {details}
        </ScrollView>
        <View style={styles.content}>
          {choices.map(({ label, value, variant }) => (
            <Button key={label} label={label} variant={variant} onPress={() => onSelect(value)} />
          ))}
          <Button label={cancelLabel} variant="text" isCompact onPress={onCancel} />
        </View>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', alignItems: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    gap: spacing.xl,
  },
  heading: { alignItems: 'center', gap: spacing.md },
  content: { gap: spacing.sm },
});
