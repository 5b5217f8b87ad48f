import { sumBy } from 'es-toolkit'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Row } from '@/components/layout/flex'
import { Text } from '@/components/ui/text'
import type { PaymentDirection } from '@/db/schema'
import type { TranslationKey } from '@/i18n/translate'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'
import { useColors } from '@/theme/theme'
import { radius, spacing, TONES, type Tone } from '@/theme/tokens'

import type { TenderResult } from '../tenders'

interface TenderOutcomeProps {
  result: TenderResult
  direction: PaymentDirection
  hasParty: boolean
}

interface Outcome {
  labelKey: TranslationKey
  amountPaise: number
  tone: Tone
}

function describeOutcome({ result, direction, hasParty }: TenderOutcomeProps): Outcome {
  const { payments, excessPaise, unpaidPaise, changePaise } = result
  if (excessPaise > 0)
    return { labelKey: 'editor.payment.excess', amountPaise: excessPaise, tone: 'destructive' }
  if (unpaidPaise > 0) {
    const labelKey = hasParty ? 'editor.payment.onCredit' : 'editor.payment.unpaid'
    return { labelKey, amountPaise: unpaidPaise, tone: 'warning' }
  }
  if (changePaise > 0)
    return {
      labelKey: `editor.payment.change.${direction}`,
      amountPaise: changePaise,
      tone: 'inflow',
    }
  const amountPaise = sumBy(payments, (payment) => payment.amountPaise)
  return { labelKey: 'editor.payment.settled', amountPaise, tone: 'inflow' }
}

/** The change to return, or what is left unpaid. */
export function TenderOutcome(props: TenderOutcomeProps): ReactNode {
  const t = useTranslate()
  const { labelKey, amountPaise, tone } = describeOutcome(props)
  const { text, background } = TONES[tone]
  const backgroundColor = useColors()[background]
  const amount = formatMoneyShort(amountPaise)
  return (
    <Row
      accessible
      role="group"
      aria-label={`${t(labelKey)}: ${amount}`}
      aria-live="polite"
      justify="space-between"
      style={[styles.outcome, { backgroundColor }]}
    >
      <Text variant="bodyMedium" color={text}>
        {t(labelKey)}
      </Text>
      <Text variant="title" color={text} style={styles.amount}>
        {amount}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  outcome: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
  amount: { flexShrink: 0 },
})
