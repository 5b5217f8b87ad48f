import { and, desc, eq, isNull, ne } from 'drizzle-orm'

import { documents, drafts, type LedgerType } from '@/db/schema'
import { isOneOf, replaceRows } from '@/db/sql-helpers'
import type { ServiceContext } from '@/features/businesses/service-context'
import type { DocumentDraft } from '@/features/documents/document-draft'
import { DOCUMENT_RULES } from '@/features/documents/document-rules'

export interface StoredDraft {
  draft: DocumentDraft
  storeId: string
  updatedAt: number
}

const STORED_DRAFT_COLUMNS = {
  draft: drafts.content,
  storeId: drafts.storeId,
  updatedAt: drafts.updatedAt,
}

/** A null `routeKey` puts `draft` on hold. A draft without lines is not worth restoring. */
export function storeDraft(
  context: ServiceContext,
  draft: DocumentDraft,
  routeKey: string | null,
): Promise<void> {
  if (draft.lines.length === 0) return deleteDraft(context, draft.id)
  const { businessId, storeId } = context
  return replaceRows(context.database, drafts, [
    { id: draft.id, businessId, storeId, routeKey, content: draft, updatedAt: context.getTime() },
  ])
}

/** Makes the route `routeKey` open the draft `draftId`. Its earlier draft goes on hold. */
export function assignDraftRoute(
  context: ServiceContext,
  draftId: string,
  routeKey: string,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await transaction.update(drafts).set({ routeKey: null }).where(eq(drafts.routeKey, routeKey))
    await transaction.update(drafts).set({ routeKey }).where(eq(drafts.id, draftId))
  })
}

export async function deleteDraft(context: ServiceContext, draftId: string): Promise<void> {
  await context.database.delete(drafts).where(eq(drafts.id, draftId))
}

export async function findRouteDraft(
  context: ServiceContext,
  routeKey: string,
): Promise<StoredDraft | null> {
  const [row] = await context.database
    .select(STORED_DRAFT_COLUMNS)
    .from(drafts)
    .where(eq(drafts.routeKey, routeKey))
  return (row as StoredDraft | undefined) ?? null
}

export interface HeldDraftFilter {
  storeIds: readonly string[]
  ledgerType: LedgerType
  openDraftId: string
}

/**
 * Lists the drafts of new documents, newest first. One that was open when the app stopped counts as
 * held, so it can be found without repeating its route.
 */
export async function listHeldDrafts(
  context: ServiceContext,
  { storeIds, ledgerType, openDraftId }: HeldDraftFilter,
): Promise<StoredDraft[]> {
  const rows = await context.database
    .select(STORED_DRAFT_COLUMNS)
    .from(drafts)
    .leftJoin(documents, eq(documents.id, drafts.id))
    .where(and(isOneOf(drafts.storeId, storeIds), ne(drafts.id, openDraftId), isNull(documents.id)))
    .orderBy(desc(drafts.updatedAt))
  return (rows as StoredDraft[]).filter(
    ({ draft }) => DOCUMENT_RULES[draft.type].ledgerType === ledgerType,
  )
}
