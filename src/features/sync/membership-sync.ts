import { eq } from 'drizzle-orm'
import { isEqual } from 'es-toolkit'

import type { Executor } from '@/db/database'
import { truncateWriteAheadLog } from '@/db/open-database'
import { drafts, memberships, type Membership } from '@/db/schema'
import { replaceRows } from '@/db/sql-helpers'
import { hasPermission, hasStoreAccess } from '@/features/businesses/permissions'
import type { DocumentDraft } from '@/features/documents/document-draft'
import { DOCUMENT_RULES, getLedgerPermission } from '@/features/documents/document-rules'
import { deleteBusinessImages } from '@/features/images/image-repository'

import { resetBusinessData } from './rebase'
import { recordServerTime } from './server-clock'
import type { SyncContext } from './sync-context'

/** Stores the user's active memberships, and deletes the data of each one that has ended. */
export async function refreshMemberships(context: SyncContext): Promise<Membership[]> {
  const response = await context.api.request('post', '/sync/memberships', {
    body: { deviceId: context.deviceId },
  })
  const activeBusinessIds = new Set(response.memberships.map((membership) => membership.businessId))

  const hasChanged = await context.database.runTransaction(async (transaction) => {
    await recordServerTime(transaction, response.serverTime, context.getTime())
    const stored = await transaction.select().from(memberships).orderBy(memberships.businessId)
    if (isEqual(stored, response.memberships)) return false

    for (const { businessId } of stored) {
      if (!activeBusinessIds.has(businessId)) {
        await resetBusinessData(transaction, context.userId, businessId)
        await deleteBusinessImages(transaction, businessId)
      }
    }
    await transaction.delete(memberships)
    await replaceRows(transaction, memberships, response.memberships)
    await deleteForbiddenDrafts(transaction, response.memberships)
    return true
  })
  if (hasChanged) {
    context.notifyChange('data')
    await truncateWriteAheadLog(context.database)
  }
  return response.memberships
}

/** A draft copies purchase prices and bills, so it goes when the user can no longer save it. */
async function deleteForbiddenDrafts(
  transaction: Executor,
  activeMemberships: readonly Membership[],
): Promise<void> {
  for (const draft of await transaction.select().from(drafts)) {
    const { ledgerType } = DOCUMENT_RULES[(draft.content as DocumentDraft).type]
    const canSave = activeMemberships.some(
      (membership) =>
        membership.businessId === draft.businessId &&
        hasStoreAccess(membership, draft.storeId) &&
        hasPermission(membership, getLedgerPermission(ledgerType, 'create')),
    )
    if (!canSave) await transaction.delete(drafts).where(eq(drafts.id, draft.id))
  }
}
