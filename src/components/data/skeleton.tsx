import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Column, Row } from '@/components/layout/flex'
import { RowCard } from '@/components/ui/card'
import { useTranslate } from '@/i18n/use-translate'
import { createStyles } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

const TITLE_WIDTHS = ['70%', '50%', '80%', '60%', '45%'] as const

export function Skeleton(): ReactNode {
  const t = useTranslate()
  const styles = useStyles()
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <RowCard>
        {TITLE_WIDTHS.map((width) => (
          <Row key={width} gap="md" style={styles.row}>
            <View style={styles.tile} />
            <Column flex={1} gap="sm">
              <View style={[styles.line, { width }]} />
              <View style={[styles.line, { width: '30%' }]} />
            </Column>
          </Row>
        ))}
      </RowCard>
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  skeleton: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  tile: { width: 40, height: 40, borderRadius: radius.field, backgroundColor: colors.muted },
  line: { height: 10, borderRadius: radius.pill, backgroundColor: colors.muted },
}))
