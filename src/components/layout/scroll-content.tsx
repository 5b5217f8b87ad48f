import { useRef, type ReactNode } from 'react'
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { FieldScope } from '@/components/form/field-scope'
import { spacing } from '@/theme/tokens'

/** A screen's scrolling body, with the standard margins and gap. */
export function ScrollContent({ children, ...props }: ScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets()
  const scrollRef = useRef<ScrollView>(null)
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...props}
    >
      <FieldScope
        scrollRef={scrollRef}
        style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {children}
      </FieldScope>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
})
