import {createContext} from 'react';
import {LIGHT_THEME} from '../Theme/themes';

export const ThemeContext = createContext(LIGHT_THEME);
