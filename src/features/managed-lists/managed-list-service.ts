/** Party groups and expense categories: lists of names that other records refer to. */
import type { Permission } from '@/db/schema'
import { requirePermission } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'
import { commitChange } from '@/features/sync/change-service'

export type ListType = 'party_group' | 'expense_category'

export const LIST_PERMISSIONS: Record<ListType, Permission> = {
  party_group: 'manage_parties',
  expense_category: 'manage_expenses',
}

export async function createListEntry(
  context: ServiceContext,
  listType: ListType,
  name: string,
): Promise<string> {
  requirePermission(context.membership, LIST_PERMISSIONS[listType])
  const entryId = context.generateId()
  await commitChange(context, (change) =>
    change.createRecord(listType, entryId, { name, deletedAt: null }),
  )
  return entryId
}

export async function renameListEntry(
  context: ServiceContext,
  listType: ListType,
  entryId: string,
  name: string,
): Promise<void> {
  requirePermission(context.membership, LIST_PERMISSIONS[listType])
  await commitChange(context, (change) => change.updateRecord(listType, entryId, { name }))
}

/** Records that refer to the entry keep showing its name. */
export async function deleteListEntry(
  context: ServiceContext,
  listType: ListType,
  entryId: string,
): Promise<void> {
  requirePermission(context.membership, LIST_PERMISSIONS[listType])
  await commitChange(context, (change) =>
    change.updateRecord(listType, entryId, { deletedAt: context.getTime() }),
  )
}
