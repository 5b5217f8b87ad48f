import { compact } from 'es-toolkit'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'

import { ListRow } from '@/components/data/list-row'
import { SwitchField } from '@/components/form/switch-field'
import { RowCard } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { DOCUMENT_RULES, isNoteType } from '@/features/documents/document-rules'
import { applyOriginalTerms } from '@/features/documents/return-totals'
import { getPartyBalance } from '@/features/payments/ledger-repository'
import { useLocalQuery } from '@/hooks/use-local-query'
import { formatDate } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'
import { spacing } from '@/theme/tokens'

import { canChangeParty } from '../editor-rules'
import { DraftPartyPicker, useNoPartyLabel } from './draft-party-picker'
import { ReferenceRow, RowAction } from './reference-row'
import { useDraftFields, useEditor } from './use-editor'

/** Who the document is for, and the other bills that it refers to. */
export function PartyCard(): ReactNode {
  const t = useTranslate()
  const { source } = useEditor().session
  const { type } = useDraftFields('type')
  return (
    <RowCard>
      <PartyRow />
      {source && (
        <ListRow
          leading={<IconTile icon="link-outline" />}
          title={t('editor.reference.source', { number: source.document.number })}
          subtitle={`${t(`common.documentType.${source.document.type}`)} · ${formatDate(source.document.date)}`}
        />
      )}
      {type === 'purchase_bill' && <ReferenceRow kind="supplier" />}
      {!source && DOCUMENT_RULES[type].ledgerRole === 'credit' && <ReferenceRow kind="original" />}
      {isNoteType(type) && <GoodsReturnedSwitch />}
    </RowCard>
  )
}

function PartyRow(): ReactNode {
  const t = useTranslate()
  const { session } = useEditor()
  const noPartyLabel = useNoPartyLabel()
  const { partyId, partyName, dueDate } = useDraftFields('partyId', 'partyName', 'dueDate')
  const [isOpen, setIsOpen] = useState(false)
  const { data: balancePaise = 0 } = useLocalQuery(
    ['storePartyBalance', partyId, session.storeId],
    async (context) => (partyId ? getPartyBalance(context, partyId, [session.storeId]) : 0),
  )

  const isEditable = canChangeParty(session)
  const balanceLabel = t(balancePaise > 0 ? 'common.toCollect' : 'common.toPay')
  const details = compact([
    balancePaise !== 0 && `${balanceLabel} ${formatMoneyShort(Math.abs(balancePaise))}`,
    dueDate && t('editor.party.due', { date: formatDate(dueDate, 'd MMM') }),
  ])
  return (
    <>
      <ListRow
        leading={partyName ? <IconTile name={partyName} /> : <IconTile icon="person-outline" />}
        title={partyName ?? noPartyLabel}
        subtitle={details.join(' · ')}
        trailing={
          isEditable && (
            <RowAction label={t(partyId ? 'editor.party.change' : 'editor.party.choose')} />
          )
        }
        onPress={isEditable ? () => setIsOpen(true) : undefined}
      />
      {isOpen && <DraftPartyPicker onClose={() => setIsOpen(false)} />}
    </>
  )
}

function GoodsReturnedSwitch(): ReactNode {
  const t = useTranslate()
  const {
    session: { source },
    updateDraft,
  } = useEditor()
  const { movesStock } = useDraftFields('movesStock')

  function setMovesStock(value: boolean): void {
    updateDraft((draft) => {
      const updated = { ...draft, movesStock: value }
      return source ? applyOriginalTerms(updated, source) : updated
    })
  }

  return (
    <View style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.xs }}>
      <SwitchField
        label={t('editor.reference.goodsReturned')}
        value={movesStock}
        onChange={setMovesStock}
      />
    </View>
  )
}
