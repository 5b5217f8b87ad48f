import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SearchField } from '@/components/form/search-field'
import { useTranslate } from '@/i18n/use-translate'
import { spacing } from '@/theme/tokens'

const TYPING_DELAY_MS = 200

interface BillSearchFieldProps {
  initialText: string
  /** Called when typing pauses, because a search can read every bill. */
  onSearch(text: string): void
}

export function BillSearchField({ initialText, onSearch }: BillSearchFieldProps): ReactNode {
  const t = useTranslate()
  const [text, setText] = useState(initialText)
  const submitSearch = useEffectEvent(onSearch)
  useEffect(() => {
    const timer = setTimeout(() => submitSearch(text), TYPING_DELAY_MS)
    return () => clearTimeout(timer)
  }, [text])

  return (
    <View style={styles.frame}>
      <SearchField
        autoFocus
        placeholder={t('documents.list.search')}
        value={text}
        onChangeText={setText}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
