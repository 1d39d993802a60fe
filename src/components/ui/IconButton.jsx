import { StyleSheet } from 'react-native';
import { radii, sizes } from '../../constants/layout';
import { applyOpacity } from '../../constants/palettes';
import { usePalette } from '../../hooks/usePalette';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  outlined: {
    color: 'text',
    getStyle: ({ card, border }) => ({
      backgroundColor: card,
      borderColor: border,
      borderWidth: 1,
    }),
  },
  filled: { color: 'onPrimary', getStyle: ({ primary }) => ({ backgroundColor: primary }) },
  media: {
    color: 'onMedia',
    getStyle: ({ onMedia }) => ({ backgroundColor: applyOpacity(onMedia, 0.18) }),
  },
  plain: { color: 'muted' },
};

/** `label` is what a screen reader announces. */
export function IconButton({ icon, label, variant = 'outlined', style, ...props }) {
  const palette = usePalette();
  const { color, getStyle } = VARIANTS[variant];
  return (
    <Touchable aria-label={label} style={[styles.button, getStyle?.(palette), style]} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
