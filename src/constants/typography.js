export const fontAssets = {
  'Lato-Bold': require('../../assets/fonts/Lato-Bold.ttf'),
  'Lato-Regular': require('../../assets/fonts/Lato-Regular.ttf'),
  'Montserrat-Bold': require('../../assets/fonts/Montserrat-Bold.ttf'),
  'Montserrat-SemiBold': require('../../assets/fonts/Montserrat-SemiBold.ttf'),
};

export const typography = {
  display: { fontFamily: 'Montserrat-Bold', fontSize: 38, lineHeight: 46, letterSpacing: -1 },
  figure: { fontFamily: 'Montserrat-Bold', fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: 'Montserrat-Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  section: { fontFamily: 'Montserrat-Bold', fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  row: { fontFamily: 'Montserrat-SemiBold', fontSize: 15, lineHeight: 20 },
  lead: { fontFamily: 'Lato-Regular', fontSize: 17, lineHeight: 24 },
  body: { fontFamily: 'Lato-Regular', fontSize: 15, lineHeight: 21 },
  label: { fontFamily: 'Lato-Bold', fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: 'Lato-Regular', fontSize: 13, lineHeight: 18 },
  small: { fontFamily: 'Lato-Regular', fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: 'Lato-Bold', fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: 'Lato-Bold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};

export const MAX_FONT_SCALE = 2;

/** The limit for text inside a graphic of fixed size: the dial, a calendar cell, a chart, a tab. */
export const GRAPHIC_MAX_FONT_SCALE = 1.25;
