import { darkColors, lightColors } from '@ashore/common/styles/colors.js';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const themes = {
  light: { name: 'light', isDark: false, colors: lightColors },
  dark: { name: 'dark', isDark: true, colors: darkColors },
};

export const ThemeContext = createContext(themes.light);

/** Returns `{name, isDark, colors}`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * Returns a hook that yields the style sheet for the current theme.
 *
 * @example const useStyles = createThemedStyles(({ colors }) => ({ row: { color: colors.text } }));
 */
export function createThemedStyles(buildStyles) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().name];
  };
}
