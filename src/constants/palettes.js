// The camera, the comparison and badges on photos look the same in both schemes.
const mediaColors = { media: '#000000', onMedia: '#FFFFFF' };

export const palettes = {
  light: {
    ...mediaColors,
    page: '#F7F5FB',
    card: '#FFFFFF',
    inset: '#F1EEF8',
    border: '#E6E1F2',
    text: '#1B1633',
    muted: '#5D5877',
    primary: '#5B3CC4',
    onPrimary: '#FFFFFF',
    pro: '#824E00',
    proGraphic: '#F0A020',
    danger: '#AB1F30',
    success: '#096558',
    menstrual: '#E0456B',
    follicular: '#14A08A',
    ovulatory: '#D4820A',
    luteal: '#4C7FE8',
    menstrualText: '#AD1F4C',
    follicularText: '#096A5B',
    ovulatoryText: '#8A5200',
    lutealText: '#2A57B8',
    protein: '#5B3CC4',
    carbs: '#B04FC4',
    fat: '#DE7050',
    scrim: '#1B163380',
    shadow: '#1B16331F',
  },
  dark: {
    ...mediaColors,
    page: '#110F22',
    card: '#1C1934',
    inset: '#272345',
    border: '#302B52',
    text: '#F3F0FC',
    muted: '#ABA5C8',
    primary: '#B4A0FF',
    onPrimary: '#1B1240',
    pro: '#F6C064',
    proGraphic: '#F6C064',
    danger: '#FF8D98',
    success: '#4FD6BD',
    menstrual: '#FF7396',
    follicular: '#3ECBB1',
    ovulatory: '#F6B548',
    luteal: '#7CA5FF',
    menstrualText: '#FF9AB3',
    follicularText: '#6BDFC9',
    ovulatoryText: '#F9CA7A',
    lutealText: '#A3C0FF',
    protein: '#B4A0FF',
    carbs: '#DE93EE',
    fat: '#FFA488',
    scrim: '#000000A6',
    shadow: '#00000066',
  },
};

/** Returns the six-digit hex `color` with an `opacity` from 0 to 1. */
export function applyOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

/** Returns the background on which `color` is shown as an icon or as text. */
export function getTint(color) {
  return applyOpacity(color, 0.13);
}
