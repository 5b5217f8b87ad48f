import { useContext, useEffect, useEffectEvent, useRef, type ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'

import { SectionExpansionContext } from './collapsible-section'
import type { RegisteredField } from './field-registry'
import { FieldRegistryContext } from './field-scope'

/** Long enough for validation to finish and a collapsed section to be laid out. */
const REVEAL_DELAY_MS = 100

export interface FieldFrameProps {
  label: string
  /** Screen readers still read it. */
  isLabelHidden?: boolean
  hint?: string
  error?: string
  /** When this increases and the field has an error, the first such field scrolls into view. */
  submitCount?: number
  /** This field's share of a row. */
  flex?: number
}

/** The label, hint and error around any control. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  submitCount = 0,
  flex,
  inputRef,
  children,
}: FieldFrameProps & Pick<RegisteredField, 'inputRef'> & { children: ReactNode }): ReactNode {
  const registry = useContext(FieldRegistryContext)
  const setSectionExpanded = useContext(SectionExpansionContext)
  const frameRef = useRef<View>(null)
  const hasError = error !== undefined

  useEffect(() => {
    if (hasError) setSectionExpanded?.(true)
    return registry?.registerField({ frameRef, inputRef, hasError })
  }, [registry, inputRef, hasError, setSectionExpanded, submitCount])

  const revealError = useEffectEvent(() => hasError && registry?.revealFirstError())
  useEffect(() => {
    if (submitCount === 0) return
    const timer = setTimeout(() => revealError(), REVEAL_DELAY_MS)
    return () => clearTimeout(timer)
  }, [submitCount])

  return (
    <View ref={frameRef} collapsable={false} style={{ gap: 6, flex }}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {hasError && (
        <Text role="alert" aria-live="polite" variant="caption" color="destructive">
          {error}
        </Text>
      )}
      {!hasError && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </View>
  )
}
