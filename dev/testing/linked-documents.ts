/** Converts, returns and edits documents through the app's services. */
import type { DocumentType, TradeDocument } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'
import { buildDocumentContent } from '@/features/documents/document-content'
import type { CounterPayment, DocumentDraft } from '@/features/documents/document-draft'
import {
  createDocument,
  updateDocument,
  type Settlement,
} from '@/features/documents/document-service'
import { loadEditDraft, loadLinkedDraft } from '@/features/documents/draft-loaders'
import { loadDraftSource } from '@/features/documents/draft-source'

interface DraftChanges extends Partial<DocumentDraft> {
  /** The quantity of each line of the loaded draft, in order. 0 removes the line. */
  quantitiesMilli?: readonly number[]
  /** The rate of every line. */
  ratePaise?: number
}

/**
 * Saves a conversion, return or note of `source`. By default it takes everything that remains,
 * and a walk-in pays or is refunded in cash.
 */
export async function createLinkedDocument(
  context: ServiceContext,
  source: TradeDocument,
  type: DocumentType,
  { payments, creditPaise, ...changes }: DraftChanges & Settlement = {},
): Promise<TradeDocument> {
  const draft = applyChanges(await loadLinkedDraft(context, source.id, type), changes)
  const draftSource = await loadDraftSource(context.database, draft)
  const { grandTotalPaise } = buildDocumentContent(draft, source, draftSource)
  const defaultPayments: CounterPayment[] = draft.partyId
    ? []
    : [{ mode: 'cash', amountPaise: grandTotalPaise }]
  return createDocument(context, draft, { payments: payments ?? defaultPayments, creditPaise })
}

export async function editTestDocument(
  context: ServiceContext,
  document: Pick<TradeDocument, 'id'>,
  { payments, creditPaise, ...changes }: DraftChanges & Settlement,
): Promise<TradeDocument> {
  const draft = applyChanges(await loadEditDraft(context, document.id), changes)
  return updateDocument(context, draft, { payments, creditPaise })
}

function applyChanges(
  draft: DocumentDraft,
  { quantitiesMilli = [], ratePaise, ...fields }: DraftChanges,
): DocumentDraft {
  const lines = draft.lines
    .map((line, index) => ({
      ...line,
      quantityMilli: quantitiesMilli[index] ?? line.quantityMilli,
      ratePaise: ratePaise ?? line.ratePaise,
    }))
    .filter((line) => line.quantityMilli > 0)
  return { ...draft, lines, ...fields }
}
