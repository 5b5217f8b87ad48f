/** The actions of Sync > Not saved. */
import type { Executor } from '@/db/database'
import type { RejectedChange } from '@/db/schema'
import type { DeviceContext } from '@/features/businesses/service-context'
import { assignDocumentNumber } from '@/features/numbering/number-assignment'
import { RuleError } from '@/lib/rule-error'

import { findMembership } from './membership-repository'
import { enqueueChange } from './outbox-repository'
import { applyServerStates, loadServerCopies, retainServerCopies } from './rebase'
import { loadRecordsByKey } from './record-repository'
import { deleteRejectedChanges, listRejectedChanges } from './rejected-change-repository'

export async function retryRejectedChanges(context: DeviceContext): Promise<void> {
  await context.database.runTransaction(async (transaction) =>
    requeueChanges(transaction, context.userId, await listRejectedChanges(transaction)),
  )
  context.notifyChange('outbox')
}

/** Gives a document whose number was taken the next one, queues it again and returns that number. */
export async function renumberRejectedDocument(
  context: DeviceContext,
  changeId: string,
): Promise<string> {
  const newNumber = await context.database.runTransaction(async (transaction) => {
    const [change, ...dependents] = await listWithDependents(transaction, changeId)
    if (change?.reason !== 'duplicate_number' || !change.document) {
      throw new RuleError('errors.notFound')
    }
    const { id, businessId, storeId, type, date } = change.document
    const membership = await findMembership(transaction, businessId)
    if (!membership) throw new RuleError('errors.forbidden')

    const storeContext = { ...context, businessId, storeId, membership }
    const number = await assignDocumentNumber(storeContext, transaction, type, date)
    const patches = change.patches.map((patch) =>
      patch.id === id ? { ...patch, values: { ...patch.values, number } } : patch,
    )
    const renumbered = { ...change, patches, summary: { ...change.summary, name: number } }
    await requeueChanges(transaction, context.userId, [renumbered, ...dependents])
    return number
  })
  context.notifyChange('outbox')
  return newNumber
}

export async function discardRejectedChange(
  context: DeviceContext,
  changeId: string,
): Promise<void> {
  await context.database.runTransaction(async (transaction) =>
    deleteRejectedChanges(transaction, await listWithDependents(transaction, changeId)),
  )
  context.notifyChange('data')
}

/** The change `changeId`, then the later ones that cannot apply without a record that it creates. */
async function listWithDependents(executor: Executor, changeId: string): Promise<RejectedChange[]> {
  const selected: RejectedChange[] = []
  const createdIds = new Set<string>()
  for (const change of await listRejectedChanges(executor)) {
    const isDependent = change.patches.some(
      (patch) => !patch.isCreation && createdIds.has(patch.id),
    )
    if (change.id !== changeId && !isDependent) continue
    selected.push(change)
    for (const patch of change.patches) if (patch.isCreation) createdIds.add(patch.id)
  }
  return selected
}

/** Each change keeps its id, timestamp and position in the outbox. */
async function requeueChanges(
  transaction: Executor,
  userId: string,
  changes: readonly RejectedChange[],
): Promise<void> {
  const keys = changes.flatMap((change) => change.patches)
  await retainServerCopies(transaction, keys, await loadRecordsByKey(transaction, keys))
  await deleteRejectedChanges(transaction, changes)
  for (const change of changes) await enqueueChange(transaction, change)
  await applyServerStates(transaction, userId, await loadServerCopies(transaction, keys))
}
