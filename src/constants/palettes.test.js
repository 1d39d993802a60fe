import { applyOpacity, getTint, palettes } from './palettes';

const TINT_NAMES_BY_TEXT_NAME = {
  primary: 'primary',
  pro: 'pro',
  danger: 'danger',
  success: 'success',
  menstrualText: 'menstrual',
  follicularText: 'follicular',
  ovulatoryText: 'ovulatory',
  lutealText: 'luteal',
};

/** Returns the RGB channels, from 0 to 1, of hex `layers` painted from first to last. */
function blendLayers(layers) {
  return layers.reduce(
    (background, layer) => {
      const channels = layer.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
      const alpha = channels[3] ?? 1;
      return background.map((value, index) => channels[index] * alpha + value * (1 - alpha));
    },
    [0, 0, 0],
  );
}

function calculateLuminance(layers) {
  const [red, green, blue] = blendLayers(layers).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio. */
function calculateContrast(color, backgroundLayers) {
  const luminances = [calculateLuminance([color]), calculateLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  const pageWithGlow = [palette.page, applyOpacity(palette.primary, 0.1)];
  const backgrounds = [[palette.page], [palette.card], [palette.inset], pageWithGlow];

  function getMinContrast(color, ...topLayers) {
    return Math.min(
      ...backgrounds.map((layers) => calculateContrast(color, [...layers, ...topLayers])),
    );
  }

  it.each(['text', 'muted', ...Object.keys(TINT_NAMES_BY_TEXT_NAME)])(
    'gives %s a contrast of at least 4.5 on every background',
    (textName) => {
      expect(getMinContrast(palette[textName])).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(Object.entries(TINT_NAMES_BY_TEXT_NAME))(
    'gives %s a contrast of at least 4.5 on the tint of %s',
    (textName, tintName) => {
      const tint = getTint(palette[tintName]);

      expect(getMinContrast(palette[textName], tint)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
