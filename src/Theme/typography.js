// File names on Android and PostScript names on iOS.
const SERIF = 'Fraunces-SemiBold';
const REGULAR = 'Anuphan-Regular';
const SEMI_BOLD = 'Anuphan-SemiBold';

function defineVariant(fontFamily, fontSize, lineHeight, thaiLineHeight) {
  const isSerif = fontFamily === SERIF;
  return {
    latin: {
      fontFamily,
      fontSize,
      lineHeight,
      letterSpacing: isSerif ? -0.3 : 0,
    },
    // Fraunces has no Thai glyphs, and stacked vowel and tone marks need taller lines.
    thai: {
      fontFamily: isSerif ? SEMI_BOLD : fontFamily,
      fontSize,
      lineHeight: thaiLineHeight,
    },
  };
}

export const TEXT_VARIANTS = {
  display: defineVariant(SERIF, 32, 38, 46),
  title: defineVariant(SERIF, 26, 32, 40),
  heading: defineVariant(SERIF, 20, 26, 32),
  subheading: defineVariant(SEMI_BOLD, 16, 22, 26),
  body: defineVariant(REGULAR, 15, 22, 25),
  label: defineVariant(SEMI_BOLD, 14, 20, 22),
  caption: defineVariant(REGULAR, 13, 18, 21),
  micro: defineVariant(SEMI_BOLD, 12, 16, 19),
  metric: defineVariant(SEMI_BOLD, 24, 30, 36),
  metricLarge: defineVariant(SEMI_BOLD, 48, 54, 72),
};

export const INPUT_FONT = {fontFamily: REGULAR, fontSize: 16};
