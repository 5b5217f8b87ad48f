import { SplashScreen } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { EmptyState } from '@/components/data/empty-state'
import { useTranslate } from '@/i18n/use-translate'
import { createStyles } from '@/theme/theme'

export type CrashScope = 'startup' | 'screen'

interface CrashScreenProps {
  scope: CrashScope
  onRecover(): void
}

/** Uses neither the session nor a navigator, since either may be what failed. */
export function CrashScreen({ scope, onRecover }: CrashScreenProps): ReactNode {
  const t = useTranslate()
  const styles = useStyles()
  useEffect(() => void SplashScreen.hideAsync(), [])
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          tone="destructive"
          title={t(`settings.crash.${scope}.title`)}
          message={t(`settings.crash.${scope}.message`)}
          action={{ label: t(`settings.crash.${scope}.action`), onPress: onRecover }}
        />
      </ScrollView>
    </SafeAreaView>
  )
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}))
