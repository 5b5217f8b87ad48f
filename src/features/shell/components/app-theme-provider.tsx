import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { PropsWithChildren, ReactNode } from 'react'
import { useColorScheme } from 'react-native'

import { useDeviceSettings } from '@/features/settings/components/use-device-settings'
import { ColorSchemeContext, type ColorScheme } from '@/theme/theme'
import { darkColors, lightColors } from '@/theme/tokens'

const NAVIGATOR_THEMES: Record<ColorScheme, Theme> = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: lightColors.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: darkColors.background } },
}

export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const [{ theme }] = useDeviceSettings()
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const scheme = theme === 'system' ? systemScheme : theme
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={NAVIGATOR_THEMES[scheme]}>{children}</ThemeProvider>
    </ColorSchemeContext>
  )
}
