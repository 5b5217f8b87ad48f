import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Column } from '@/components/layout/flex'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { spacing } from '@/theme/tokens'

export const SectionExpansionContext = createContext<((isExpanded: boolean) => void) | null>(null)

interface CollapsibleSectionProps {
  title: string
  /** Names the fields inside. */
  summary: string
  isInitiallyExpanded?: boolean
}

/** Its fields stay mounted while it is collapsed, and one with an error expands it. */
export function CollapsibleSection({
  title,
  summary,
  isInitiallyExpanded = false,
  children,
}: PropsWithChildren<CollapsibleSectionProps>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded)
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Column flex={1}>
          <Text variant="bodyMedium">{title}</Text>
          <Text variant="caption">{summary}</Text>
        </Column>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="mutedForeground" />
      </Touchable>
      <View style={[styles.fields, !isExpanded && styles.hidden]}>
        <SectionExpansionContext value={setIsExpanded}>{children}</SectionExpansionContext>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  fields: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  hidden: { display: 'none' },
})
