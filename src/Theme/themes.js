import {DARK_COLORS, LIGHT_COLORS} from './colors';

const DARK_OUTLINE = {borderWidth: 1, borderColor: DARK_COLORS.border};

export const LIGHT_THEME = {
  isDark: false,
  colors: LIGHT_COLORS,
  shadows: {
    card: {boxShadow: '0px 2px 10px #0D3D4A12'},
    floating: {boxShadow: '0px 6px 20px #0D3D4A26'},
  },
};

export const DARK_THEME = {
  isDark: true,
  colors: DARK_COLORS,
  shadows: {
    card: DARK_OUTLINE,
    floating: {...DARK_OUTLINE, boxShadow: '0px 6px 20px #00000059'},
  },
};
