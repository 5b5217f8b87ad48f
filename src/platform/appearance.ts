import { Appearance as NativeAppearance } from 'react-native'

export type ThemeChoice = 'light' | 'dark' | 'system'

export interface Appearance {
  /** Applies to what the system draws for the app, such as the date picker and the share sheet. */
  setTheme(theme: ThemeChoice): void
}

export const appearance: Appearance = {
  setTheme: (theme) => NativeAppearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
}
