import { compact } from 'es-toolkit'
import type { ReactNode } from 'react'

import { EmptyState } from '@/components/data/empty-state'
import { RowCard } from '@/components/ui/card'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'

import { isLinkedReturn } from '../editor-rules'
import { loadLastRates, loadStockQuantities } from '../suggestion-repository'
import { LineRow } from './line-row'
import {
  useDocumentContext,
  useDraftFields,
  useEditor,
  useEditorState,
  useLedgerType,
} from './use-editor'

/** Renders when a line is added or removed. Each row subscribes to its own line. */
export function LineList(): ReactNode {
  const t = useTranslate()
  const context = useDocumentContext()
  const { session } = useEditor()
  const ledgerType = useLedgerType()
  const { partyId } = useDraftFields('partyId')
  const lineIds = useEditorState(({ draft }) => draft.lines.map((line) => line.id))
  const itemIds = useEditorState(({ draft }) => draft.lines.map((line) => line.itemId))
  const { data: stockQuantities } = useLocalQuery(
    ['stockQuantities', context.storeId, itemIds],
    () => loadStockQuantities(context, compact(itemIds)),
  )
  const ratePartyId = session.savedDocument || isLinkedReturn(session) ? null : partyId
  const { data: lastRates } = useLocalQuery(['lastRates', ratePartyId, ledgerType], async () =>
    ratePartyId === null ? null : loadLastRates(context, ratePartyId, ledgerType),
  )

  if (lineIds.length === 0) {
    return (
      <EmptyState
        icon="basket-outline"
        title={t('editor.items.emptyTitle')}
        message={isLinkedReturn(session) ? undefined : t('editor.items.emptyMessage')}
      />
    )
  }
  return (
    <RowCard>
      {lineIds.map((lineId, index) => {
        const itemId = itemIds[index]
        return (
          <LineRow
            key={lineId}
            lineId={lineId}
            stockMilli={itemId ? stockQuantities?.[itemId] : undefined}
            lastRate={itemId ? lastRates?.[itemId] : undefined}
          />
        )
      })}
    </RowCard>
  )
}
