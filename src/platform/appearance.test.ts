import { expect, jest, test } from '@jest/globals'
import { Appearance } from 'react-native'

import { appearance, type ThemeChoice } from './appearance'

test.each<[ThemeChoice, string]>([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the theme %s sets the color scheme %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme')

  appearance.setTheme(theme)

  expect(setColorScheme).toHaveBeenLastCalledWith(expected)
})
