import { StatusBar } from 'expo-status-bar'
import { useRef, type PropsWithChildren, type ReactNode } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { FieldScope } from '@/components/form/field-scope'
import { Column, Row } from '@/components/layout/flex'
import { Chip } from '@/components/ui/chip'
import { Icon } from '@/components/ui/icon'
import { Logo } from '@/components/ui/logo'
import { Text } from '@/components/ui/text'
import { useDeviceSettings } from '@/features/settings/components/use-device-settings'
import { getLanguage } from '@/i18n/translate'
import { useTranslate } from '@/i18n/use-translate'
import { createStyles } from '@/theme/theme'
import { fontFamilies, radius, spacing } from '@/theme/tokens'

/** On a shorter screen the benefits would push the sign-in buttons out of view. */
const MIN_HEIGHT_FOR_BENEFITS = 740

const BENEFITS = [
  { id: 'offline', icon: 'cloud-offline-outline' },
  { id: 'printing', icon: 'print-outline' },
  { id: 'stores', icon: 'storefront-outline' },
] as const

/** The navy introduction, with `children` in a panel at the bottom. */
export function SignInLayout({ children }: PropsWithChildren): ReactNode {
  const t = useTranslate()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const scrollRef = useRef<ScrollView>(null)
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible)
  const [, updateSettings] = useDeviceSettings()
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <FieldScope scrollRef={scrollRef} style={styles.content}>
          <View style={styles.language}>
            <Chip
              icon="language-outline"
              label={t('auth.otherLanguage')}
              onPress={() => updateSettings({ language: getLanguage() === 'hi' ? 'en' : 'hi' })}
            />
          </View>
          <View style={styles.introduction}>{!isKeyboardVisible && <Introduction />}</View>
          <Column gap="md" style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
            {children}
          </Column>
        </FieldScope>
      </ScrollView>
    </KeyboardAvoidingView>
  )
}

function Introduction(): ReactNode {
  const t = useTranslate()
  const styles = useStyles()
  const showsBenefits = useWindowDimensions().height >= MIN_HEIGHT_FOR_BENEFITS
  return (
    <>
      <Logo size={64} />
      <Text role="heading" variant="display" color="onNavigation" style={styles.name}>
        {t('common.appName')}
      </Text>
      <Text variant="title" color="onNavigationMuted" style={styles.tagline}>
        {t('auth.tagline')}
      </Text>
      {showsBenefits && (
        <Column gap="md" style={styles.benefits}>
          {BENEFITS.map(({ id, icon }) => (
            <Row key={id} gap="md">
              <Icon name={icon} size={20} color="onNavigationMuted" />
              <Text color="onNavigationMuted">{t(`auth.benefits.${id}`)}</Text>
            </Row>
          ))}
        </Column>
      )}
    </>
  )
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.navigationBackground },
  content: { flexGrow: 1 },
  language: { alignItems: 'flex-end', paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.xxl,
  },
  name: { marginTop: spacing.sm },
  tagline: { fontFamily: fontFamilies.regular },
  benefits: { marginTop: spacing.xxl },
  panel: {
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
}))
