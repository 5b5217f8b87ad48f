import { compact } from 'es-toolkit'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'

import { ListRow } from '@/components/data/list-row'
import { SwitchField } from '@/components/form/switch-field'
import { RowCard } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { getNoPartyLabel } from '@/features/documents/components/document-labels'
import { DOCUMENT_RULES, isNoteType } from '@/features/documents/document-rules'
import { applyOriginalTerms } from '@/features/documents/return-totals'
import { formatBalance } from '@/features/parties/party-labels'
import { requirePartySummary, type PartySummary } from '@/features/parties/party-repository'
import { useLocalQuery } from '@/hooks/use-local-query'
import { formatDate } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import { spacing } from '@/theme/tokens'

import { canChangeParty } from '../editor-rules'
import { DraftPartyPicker } from './draft-party-picker'
import { ReferenceRow } from './reference-row'
import { RowAction } from './row-action'
import { useDraftFields, useEditor, useLedgerType } from './use-editor'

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
  const noPartyLabel = getNoPartyLabel(useLedgerType())
  const { partyId, partyName } = useDraftFields('partyId', 'partyName')
  const [isOpen, setIsOpen] = useState(false)
  const { data: summary } = useLocalQuery(
    ['draftPartySummary', partyId, session.storeId],
    async (context) =>
      partyId === null ? null : requirePartySummary(context, partyId, [session.storeId]),
  )

  const isEditable = canChangeParty(session)
  return (
    <>
      <ListRow
        leading={partyName ? <IconTile name={partyName} /> : <IconTile icon="person-outline" />}
        title={partyName ?? noPartyLabel}
        subtitle={summary?.party.id === partyId && <PartyTerms summary={summary} />}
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

function PartyTerms({ summary }: { summary: PartySummary }): ReactNode {
  const t = useTranslate()
  const { dueDate } = useDraftFields('dueDate')
  const { membership } = useWorkspace()
  const terms = compact([
    summary.balancePaise !== 0 && formatBalance(membership, summary),
    dueDate && t('editor.party.due', { date: formatDate(dueDate, 'd MMM') }),
  ])
  // No-break spaces let the text wrap only between its parts.
  const text = terms.map((term) => term.replaceAll(' ', '\u00a0')).join(' · ')
  return text !== '' && <Text variant="caption">{text}</Text>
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
