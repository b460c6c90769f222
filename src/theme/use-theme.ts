import { createContext, useContext } from 'react';

import { type Theme, themes } from './themes';

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
