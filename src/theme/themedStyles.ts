import { clsx } from 'clsx';
import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

export const ColorsContext = createContext<Colors>(lightColors);

/** The palette of the system appearance. `App` provides it, so that only one listener exists. */
export function useSystemColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Builds a style sheet for each palette, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useColors() === darkColors ? darkStyles : lightStyles;
  };
}

/** Selects entries of `styles` by name or by condition: `'card', { muted: isDayOff }`. */
export function selectStyles<Styles, Name extends keyof Styles & string>(
  styles: Styles,
  baseName: Name,
  conditions: Partial<Record<keyof Styles, boolean>>,
): Styles[Name][] {
  return clsx(baseName, conditions)
    .split(' ')
    .map((name) => styles[name as Name]);
}
