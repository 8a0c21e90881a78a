import {Appearance} from 'react-native';

export const appearance = {
  /** @param {'system' | 'light' | 'dark'} scheme */
  setColorScheme: scheme =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
