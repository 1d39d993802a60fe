import { StyleSheet, Text } from 'react-native';
import { MAX_FONT_SCALE, typography } from '../../constants/typography';
import { usePalette } from '../../hooks/usePalette';

// Headings are already large, so they grow less, as the platforms' own do.
const MAX_SCALED_FONT_SIZE = 44;

/** `variant` is a key of `typography`, and `color` a key of the palette. */
export function AppText({ variant = 'body', color = 'text', align, isTabular, style, ...props }) {
  const palette = usePalette();
  const maxScale = Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / typography[variant].fontSize);
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        typography[variant],
        { color: palette[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
