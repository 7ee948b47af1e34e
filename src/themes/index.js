import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';
import { fonts, typography } from './typography';

/** @typedef {'info' | 'neutral' | 'success' | 'warning' | 'danger'} Tone */
/** @typedef {ReturnType<typeof createTheme>} Theme */

const GRID_POINTS = 4;

const createTheme = (colors, isDark) => ({
  isDark,
  colors,
  tones: {
    info: { color: colors.primary, surface: colors.surface },
    neutral: { color: colors.mutedText, surface: colors.surface },
    success: { color: colors.success, surface: colors.successSurface },
    warning: { color: colors.warning, surface: colors.warningSurface },
    danger: { color: colors.danger, surface: colors.dangerSurface },
  },
  fonts,
  typography,
  spacing: (steps) => steps * GRID_POINTS,
  radii: { control: 8, card: 12, sheet: 20, pill: 999 },
  sizes: { control: 56, touchTarget: 48 },
  opacities: { pressed: 0.65, disabled: 0.45 },
});

const lightTheme = createTheme(lightColors, false);
const darkTheme = createTheme(darkColors, true);

// Style sheets by theme and factory, so that every row of a list shares one.
const styleCaches = new Map([
  [lightTheme, new WeakMap()],
  [darkTheme, new WeakMap()],
]);

const ThemeContext = createContext(lightTheme);

/**
 * Provides the theme of the system's color scheme. One subscription serves every component, so
 * they all change in the same render.
 * @param {{ children: import('react').ReactNode }} props
 */
export const ThemeProvider = ({ children }) => (
  <ThemeContext value={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
    {children}
  </ThemeContext>
);

/**
 * Returns the current theme.
 * @returns {Theme}
 */
export const useTheme = () => useContext(ThemeContext);

/**
 * Returns the style sheet that `createStyles` builds from the current theme.
 * @template Styles
 * @param {(theme: Theme) => Styles} createStyles A module-level function.
 * @returns {Styles}
 */
export const useStyles = (createStyles) => {
  const theme = useTheme();
  const cache = styleCaches.get(theme);
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(theme));
  return cache.get(createStyles);
};
