import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStyles } from '@/theme/theme'
import { spacing } from '@/theme/tokens'

import { Row } from './flex'

interface FooterProps {
  /** Buttons, side by side. Give each a `grow`. */
  children: ReactNode
  /** A line above the buttons. */
  summary?: ReactNode
}

export function Footer({ children, summary }: FooterProps): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
      {summary}
      <Row align="stretch">{children}</Row>
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}))
