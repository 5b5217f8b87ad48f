import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Column, Row } from '@/components/layout/flex'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useTranslate } from '@/i18n/use-translate'
import { createStyles } from '@/theme/theme'
import { darkColors, lightColors, radius, spacing, type Colors } from '@/theme/tokens'

import { useDeviceSettings } from './use-device-settings'

const THEME_OPTIONS = [
  { theme: 'light', palettes: [lightColors] },
  { theme: 'dark', palettes: [darkColors] },
  { theme: 'system', palettes: [lightColors, darkColors] },
] as const

export function ThemePicker(): ReactNode {
  const t = useTranslate()
  const styles = useStyles()
  const [settings, updateSettings] = useDeviceSettings()
  return (
    <Row
      role="radiogroup"
      aria-label={t('settings.theme.title')}
      gap="md"
      align="flex-start"
      style={styles.picker}
    >
      {THEME_OPTIONS.map(({ theme, palettes }) => {
        const isSelected = theme === settings.theme
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            onPress={() => updateSettings({ theme })}
            style={styles.option}
          >
            <View style={[styles.frame, isSelected && styles.selectedFrame]}>
              {palettes.map((colors) => (
                <ThemeThumbnail key={colors.background} colors={colors} />
              ))}
            </View>
            <Row gap="xs" justify="center">
              {isSelected && <Icon name="checkmark-circle" size={16} color="primary" />}
              <Text variant="label" color={isSelected ? 'primary' : 'mutedForeground'}>
                {t(`settings.theme.${theme}`)}
              </Text>
            </Row>
          </Touchable>
        )
      })}
    </Row>
  )
}

function ThemeThumbnail({ colors }: { colors: Colors }): ReactNode {
  const styles = useStyles()
  return (
    <Column flex={1} gap="xs" style={{ padding: spacing.sm, backgroundColor: colors.background }}>
      <View style={[styles.line, { width: '50%', backgroundColor: colors.foreground }]} />
      <View style={[styles.line, { width: '80%', backgroundColor: colors.border }]} />
      <View style={[styles.button, { backgroundColor: colors.primary }]} />
    </Column>
  )
}

const useStyles = createStyles((colors) => ({
  picker: { padding: spacing.lg, paddingBottom: spacing.md },
  option: { flex: 1, gap: spacing.sm },
  frame: {
    height: 60,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radius.field,
    borderColor: colors.border,
  },
  selectedFrame: { borderColor: colors.primary },
  line: { height: 5, borderRadius: radius.pill },
  button: { height: 12, marginTop: 'auto', borderRadius: 4 },
}))
