import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { applyOpacity } from '../../constants/palettes';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../hooks/usePalette';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';

const MIN_TEXT_WIDTH = 136;

const TONES = {
  info: { color: 'primary', icon: 'information-circle' },
  success: { color: 'success', icon: 'checkmark-circle' },
  pro: { color: 'pro', tintColor: 'proGraphic', icon: 'lock-closed' },
  danger: { color: 'danger', icon: 'alert-circle' },
};

/** An inline notice. The optional `action` is `{ label, onPress }`. */
export function Banner({ tone = 'info', icon = TONES[tone].icon, title, message, action }) {
  const palette = usePalette();
  const flexBasis = useScaledWidth(MIN_TEXT_WIDTH);
  const { color, tintColor = color } = TONES[tone];
  const tintStyle = {
    backgroundColor: applyOpacity(palette[tintColor], 0.1),
    borderColor: applyOpacity(palette[tintColor], 0.25),
  };
  useAnnouncement([title, message].filter(Boolean).join('. '), {
    isSilentOnMount: tone !== 'danger',
  });

  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: palette.card }]}>
      <View style={[StyleSheet.absoluteFill, styles.tint, tintStyle]} />
      <Icon name={icon} color={color} />
      <Row isWrapping style={styles.content}>
        <View accessible role="alert" style={[styles.text, { flexBasis }]}>
          {title && <AppText variant="label">{title}</AppText>}
          <AppText variant="caption">{message}</AppText>
        </View>
        {action && <Button variant="text" isCompact {...action} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  tint: { borderRadius: radii.button, borderWidth: 1 },
  content: { flex: 1, rowGap: 0 },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
});
