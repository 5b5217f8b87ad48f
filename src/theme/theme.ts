import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'

import { darkColors, lightColors, type Colors } from './tokens'

export type ColorScheme = 'light' | 'dark'

export const ColorSchemeContext = createContext<ColorScheme>('light')

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext)
}

export function useColors(): Colors {
  return useThemeScheme() === 'dark' ? darkColors : lightColors
}

/** Builds both themes' style sheets once, and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  }
  return function useStyles() {
    return sheets[useThemeScheme()]
  }
}
