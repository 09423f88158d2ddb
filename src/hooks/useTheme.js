import { createContext, useContext } from 'react';
import { colorsByClassName, colorsFor, DEFAULT_ACCENT } from '../styles';

export function buildTheme(scheme, accent) {
  const colors = colorsFor(scheme, accent);
  return { scheme, accent, dark: scheme !== 'light', colors, tones: colorsByClassName(colors) };
}

export const ThemeContext = createContext(buildTheme('light', DEFAULT_ACCENT));

// Raw colours, for the props that take no class.
export function useTheme() {
  return useContext(ThemeContext);
}

export default useTheme;
