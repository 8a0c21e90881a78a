import {useLayoutEffect} from 'react';
import {useColorScheme} from 'react-native';
import {useSelector} from 'react-redux';
import {ThemeContext} from '../../Context/ThemeContext';
import {useAdapters} from '../../Hooks/useAdapters';
import {selectThemeSetting} from '../../Reducers/appearanceSlice';
import {DARK_THEME, LIGHT_THEME} from '../../Theme/themes';

/** Applies the theme setting to our components and to the system's keyboard, pickers and dialogs. */
export function ThemeProvider({children}) {
  const {appearance} = useAdapters();
  const setting = useSelector(selectThemeSetting);
  const systemScheme = useColorScheme();
  const scheme = setting === 'system' ? systemScheme : setting;

  useLayoutEffect(() => {
    appearance.setColorScheme(setting);
  }, [appearance, setting]);

  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}
