import type { ReactNode } from 'react'

import { QueryView } from '@/components/data/query-view'
import type { TradeDocument } from '@/db/schema'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'

import { PaperView } from './paper-view'
import { loadDocumentModel } from '../models/document-model'

export function DocumentPreview({ document }: { document: TradeDocument }): ReactNode {
  const t = useTranslate()
  const query = useLocalQuery(['documentModel', document], (context) =>
    loadDocumentModel(context.database, document),
  )
  return (
    <QueryView query={query}>
      {(model) => <PaperView model={model} title={t('printing.preview')} />}
    </QueryView>
  )
}
