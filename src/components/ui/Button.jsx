import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../constants/layout';
import { getTint } from '../../constants/palettes';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: 'onPrimary', getBackground: (palette) => palette.primary },
  secondary: { color: 'primary', getBackground: (palette) => getTint(palette.primary) },
  danger: { color: 'onPrimary', getBackground: (palette) => palette.danger },
  text: { color: 'primary' },
  dangerText: { color: 'danger' },
};

/** `isCompact` suits headers and rows; a compact text button has no side padding. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...props
}) {
  const palette = usePalette();
  const { color, getBackground } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        { backgroundColor: getBackground?.(palette) },
        isCompact && (getBackground ? styles.compact : styles.compactText),
        isBusy && styles.busy,
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={palette[color]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <AppText variant="row" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xl },
  compactText: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
  busy: { opacity: 1 },
  label: { flexShrink: 1 },
});
