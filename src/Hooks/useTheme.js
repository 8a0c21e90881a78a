import {useColorScheme} from 'react-native';
import {DARK_THEME, LIGHT_THEME} from '../Theme/themes';

export function useTheme() {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
