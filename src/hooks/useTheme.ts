import { createContext, use } from 'react';

import { DARK_THEME, type Theme } from '@/constants/theme';

export const ThemeContext = createContext<Theme>(DARK_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}
