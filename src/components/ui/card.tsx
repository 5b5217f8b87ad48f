import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'

import { createStyles } from '@/theme/theme'
import { radius, shadows, spacing, type Spacing } from '@/theme/tokens'

/** A padded surface that stacks its children. */
export function Card({ gap = 'md', style, ...props }: ViewProps & { gap?: Spacing }): ReactNode {
  const styles = useStyles()
  return (
    <View style={[styles.card, { padding: spacing.lg, gap: spacing[gap] }, style]} {...props} />
  )
}

/** A surface for a few rows, with a hairline between them. Use `DataList` for a long list. */
export function RowCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  )
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />
}

const useStyles = createStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, boxShadow: shadows.card },
  divider: { height: 1, backgroundColor: colors.divider },
}))
