import type { ReactNode } from 'react'

import type { TradeDocument } from '@/db/schema'
import { useSession } from '@/features/auth/components/use-session'

import { PrintButton } from './print-button'
import { ShareButton } from './share-button'
import { listCopyLabels } from '../models/document-headings'
import { loadDocumentModel } from '../models/document-model'

interface DocumentButtonProps {
  document: TradeDocument
  grow?: number
}

interface PrintDocumentButtonProps extends DocumentButtonProps {
  /** Set when `document` has just been saved: `print` if the user chose Save and print. */
  afterSave?: 'view' | 'print'
}

export function ShareDocumentButton({ document, grow }: DocumentButtonProps): ReactNode {
  const { database } = useSession().context
  return <ShareButton grow={grow} loadModel={() => loadDocumentModel(database, document)} />
}

export function PrintDocumentButton({
  document,
  grow,
  afterSave,
}: PrintDocumentButtonProps): ReactNode {
  const { database } = useSession().context
  const isNewSale = afterSave !== undefined && document.type === 'invoice'
  return (
    <PrintButton
      grow={grow}
      loadModel={() => loadDocumentModel(database, document)}
      hasCopies={listCopyLabels(document).length > 1}
      shouldPrintOnMount={({ printsAfterSale }) =>
        afterSave === 'print' || (isNewSale && printsAfterSale)
      }
    />
  )
}
