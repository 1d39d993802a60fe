import { Children } from 'react';
import { PixelRatio, Platform, StyleSheet, Text } from 'react-native';
import { MAX_FONT_SCALE, typography } from '../../constants/typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../hooks/usePalette';

// Headings are already large, so they grow less, as the platforms' own do.
const MAX_SCALED_FONT_SIZE = 44;

function getMaxFontScale(variant) {
  return Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / typography[variant].fontSize);
}

function scaleTextStyle(style, scale) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight * scale }];
}

/** Implements `aria-live` for string and number `children`; Text itself ignores it. */
function LiveText(props) {
  useAnnouncement(Children.toArray(props.children).join(''), {
    isSilentOnMount: props['aria-live'] !== 'assertive',
  });
  return <Text {...props} />;
}

/** `variant` is a key of `typography`, and `color` a key of the palette. */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  allowFontScaling = true,
  maxFontSizeMultiplier = getMaxFontScale(variant),
  style,
  ...props
}) {
  const palette = usePalette();
  const textStyle = [
    typography[variant],
    { color: palette[color], textAlign: align },
    isTabular && styles.tabular,
    style,
  ];
  // Android applies `maxFontSizeMultiplier` to the font size but not to the line height.
  const isScaleFixed =
    Platform.OS === 'android' &&
    allowFontScaling &&
    PixelRatio.getFontScale() > maxFontSizeMultiplier;
  const TextComponent = props['aria-live'] ? LiveText : Text;

  return (
    <TextComponent
      allowFontScaling={allowFontScaling && !isScaleFixed}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={isScaleFixed ? scaleTextStyle(textStyle, maxFontSizeMultiplier) : textStyle}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
