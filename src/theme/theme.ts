import { createContext, useContext } from 'react';
import type { Direction, Language } from '../i18n/language';
import type { Palette } from './palette';

export interface Theme {
  colors: Palette;
  isDark: boolean;
  language: Language;
  direction: Direction;
  /** The user's text size; 1 is the default. */
  fontScale: number;
  /** Side-by-side content should stack. */
  isLargeText: boolean;
  isMotionReduced: boolean;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) {
    throw new Error('useTheme requires a ThemeProvider');
  }
  return theme;
}
