import { sumBy } from 'es-toolkit'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { DetailRow } from '@/components/data/detail-row'
import { Column, Row } from '@/components/layout/flex'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { calculateLineAmount } from '@/features/gst/document-totals'
import { listTaxHeads } from '@/features/gst/tax-heads'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoney } from '@/lib/number-format'

import { useEditorState } from './use-editor'

export function TotalsCard(): ReactNode {
  const t = useTranslate()
  const content = useEditorState((state) => state.content)
  const { lines, charges, billDiscountPaise, isGst } = content
  if (lines.length === 0) return null

  const showsSubtotal = !isGst || billDiscountPaise > 0 || charges.length > 0
  return (
    <Card gap="xs">
      {showsSubtotal && (
        <DetailRow
          label={t('editor.totals.items')}
          value={formatMoney(sumBy(lines, calculateLineAmount))}
        />
      )}
      {billDiscountPaise > 0 && (
        <DetailRow label={t('editor.discount.title')} value={formatMoney(-billDiscountPaise)} />
      )}
      {charges.map((charge) => (
        <DetailRow key={charge.id} label={charge.label} value={formatMoney(charge.taxablePaise)} />
      ))}
      {isGst && (
        <DetailRow label={t('editor.totals.taxable')} value={formatMoney(content.taxablePaise)} />
      )}
      {listTaxHeads(content, content.placeOfSupply).map(({ name, amountPaise }) => (
        <DetailRow key={name} label={name} value={formatMoney(amountPaise)} />
      ))}
      <DetailRow label={t('editor.roundOff.title')} value={formatMoney(content.roundOffPaise)} />
    </Card>
  )
}

/** The tax split and the grand total on one line. */
export function TotalSummary(): ReactNode {
  const t = useTranslate()
  const content = useEditorState((state) => state.content)
  const total = formatMoney(content.grandTotalPaise)
  const taxSplit = listTaxHeads(content, content.placeOfSupply)
    .map(({ name, amountPaise }) => `${name} ${formatMoney(amountPaise)}`)
    .join(' + ')
  return (
    <Row justify="flex-end" style={styles.summary}>
      <Text variant="caption" style={styles.taxSplit}>
        {taxSplit || t('editor.itemCount', { count: content.lines.length })}
      </Text>
      <Column accessible role="group" aria-label={`${t('common.total')}: ${total}`}>
        <Text variant="title" style={styles.total}>
          {total}
        </Text>
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({
  summary: { flexWrap: 'wrap', rowGap: 0 },
  taxSplit: { flexGrow: 1 },
  total: { fontSize: 24, lineHeight: 32 },
})
