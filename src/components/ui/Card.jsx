import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { usePalette } from '../../hooks/usePalette';
import { Touchable } from './Touchable';

/** With `onPress`, the whole card is one button. */
export function Card({ isHero = false, style, ...props }) {
  const palette = usePalette();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        { backgroundColor: palette.card, borderColor: palette.border },
        isHero && styles.hero,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, padding: spacing.lg, gap: spacing.md },
  hero: { borderRadius: radii.sheet },
});
