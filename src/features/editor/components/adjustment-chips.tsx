import { useState, type ReactNode } from 'react'

import { Chip, ChipRow } from '@/components/ui/chip'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import type { BillDiscount, DraftCharge } from '@/features/documents/document-draft'
import { MAX_CHARGE_COUNT } from '@/features/documents/document-rules'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort, formatPercent } from '@/lib/number-format'

import { createCharge } from '../draft-edits'
import { isLinkedReturn } from '../editor-rules'
import { ChargeSheet } from './charge-sheet'
import { DiscountSheet } from './discount-sheet'
import { NotesSheet } from './notes-sheet'
import { RoundOffSheet } from './round-off-sheet'
import { useDraftFields, useEditor, useEditorState, useLedgerType } from './use-editor'

/** Returns an empty string for no discount. */
function formatDiscount(discount: BillDiscount): string {
  if (discount.kind === 'percent') return formatPercent(discount.bps)
  return discount.amountPaise > 0 ? formatMoneyShort(discount.amountPaise) : ''
}

/** The bill discount, charges, round-off and notes. A chip with a value is filled. */
export function AdjustmentChips(): ReactNode {
  const t = useTranslate()
  const { generateId } = useServiceContext()
  const { session, state } = useEditor()
  const isPurchase = useLedgerType() === 'purchase'
  const hasLines = useEditorState(({ draft }) => draft.lines.length > 0)
  const draft = useDraftFields('billDiscount', 'charges', 'notes', 'roundOffOverridePaise')
  const [openSheet, setOpenSheet] = useState<'discount' | 'roundOff' | 'notes' | null>(null)
  const [openCharge, setOpenCharge] = useState<DraftCharge | null>(null)
  if (!hasLines) return null

  const canEditTerms = !isLinkedReturn(session)
  const discount = formatDiscount(draft.billDiscount)
  const closeSheet = (): void => setOpenSheet(null)
  return (
    <ChipRow wraps>
      {canEditTerms && (
        <Chip
          icon="pricetag-outline"
          label={`${t('editor.discount.title')} ${discount}`.trim()}
          isSelected={discount !== ''}
          onPress={() => setOpenSheet('discount')}
        />
      )}
      {draft.charges.map((charge) => (
        <Chip
          key={charge.id}
          isSelected
          label={`${charge.label} ${formatMoneyShort(charge.amountPaise)}`}
          onPress={() => setOpenCharge(charge)}
        />
      ))}
      {canEditTerms && draft.charges.length < MAX_CHARGE_COUNT && (
        <Chip
          icon="add-circle-outline"
          label={t('editor.charges.title')}
          onPress={() => setOpenCharge(createCharge(generateId(), state.getState().draft.lines))}
        />
      )}
      {canEditTerms && isPurchase && (
        <Chip
          icon="calculator-outline"
          label={t('editor.roundOff.title')}
          isSelected={draft.roundOffOverridePaise !== null}
          onPress={() => setOpenSheet('roundOff')}
        />
      )}
      <Chip
        icon="create-outline"
        label={t('editor.notes')}
        isSelected={draft.notes !== null}
        onPress={() => setOpenSheet('notes')}
      />
      {openSheet === 'discount' && <DiscountSheet onClose={closeSheet} />}
      {openSheet === 'roundOff' && <RoundOffSheet onClose={closeSheet} />}
      {openSheet === 'notes' && <NotesSheet onClose={closeSheet} />}
      {openCharge && <ChargeSheet charge={openCharge} onClose={() => setOpenCharge(null)} />}
    </ChipRow>
  )
}
