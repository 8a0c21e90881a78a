import {containsThai} from '../Services/names';

// File names on Android and PostScript names on iOS.
const SERIF = 'Fraunces-SemiBold';
const REGULAR = 'Anuphan-Regular';
const SEMI_BOLD = 'Anuphan-SemiBold';

const SYSTEM_WEIGHTS = {[SERIF]: '700', [SEMI_BOLD]: '600', [REGULAR]: '400'};
// Cyrillic and Han letters, which neither Fraunces nor Anuphan has.
const SYSTEM_LETTER = /[\u0400-\u04FF\u4E00-\u9FFF]/;
const SCRIPTS_BY_LANGUAGE = {
  en: 'latin',
  th: 'thai',
  zh: 'system',
  ru: 'system',
  de: 'latin',
};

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
    // A fallback per glyph would lose the weight, and mix two faces in one line.
    system: {fontWeight: SYSTEM_WEIGHTS[fontFamily], fontSize, lineHeight},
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

/** As in the system's own text styles, large text grows less than body text does. */
export const MAX_FONT_SCALES = {
  display: 1.2,
  title: 1.3,
  heading: 1.5,
  metric: 1.4,
  metricLarge: 1.2,
};

/** Returns 'latin', 'thai' or 'system'. The letters of `text` override the interface `language`. */
export function getScript(text, language) {
  if (containsThai(text)) {
    return 'thai';
  }
  return SYSTEM_LETTER.test(text) ? 'system' : SCRIPTS_BY_LANGUAGE[language];
}

export function getInputFont(language) {
  const {fontFamily} = TEXT_VARIANTS.body[SCRIPTS_BY_LANGUAGE[language]];
  return {fontFamily, fontSize: 16};
}
