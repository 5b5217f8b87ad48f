import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { Row } from '@/components/layout/flex'
import { Text } from '@/components/ui/text'
import { useTranslate } from '@/i18n/use-translate'
import { useColors } from '@/theme/theme'

/** As tall as the button that it replaces. */
export function SignInProgress(): ReactNode {
  const t = useTranslate()
  return (
    <Row justify="center" style={styles.row}>
      <ActivityIndicator aria-hidden color={useColors().primary} />
      <Text color="mutedForeground" aria-live="polite">
        {t('auth.signingIn')}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({ row: { minHeight: 52 } })
