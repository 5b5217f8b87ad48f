import { and, count, eq, isNull, or } from 'drizzle-orm'

import { orderByName } from '@/db/name-paging'
import { expenses, parties } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'
import { RECORD_TABLES } from '@/features/sync/records'

import type { ListType } from './managed-list-service'

const REFERRING_RECORDS = {
  party_group: { table: parties, entryId: parties.groupId, removedAt: parties.deletedAt },
  expense_category: {
    table: expenses,
    entryId: expenses.categoryId,
    removedAt: expenses.cancelledAt,
  },
}

export interface ListEntry {
  id: string
  name: string
}

export interface CountedListEntry extends ListEntry {
  /** The parties in the group, or the expenses in the category. */
  usageCount: number
}

/** The entries that are not deleted, and `selectedId` even if it is, by name. */
export function loadListEntries(
  context: ServiceContext,
  listType: ListType,
  selectedId: string | null = null,
): Promise<ListEntry[]> {
  const table = RECORD_TABLES[listType]
  return context.database
    .select({ id: table.id, name: table.name })
    .from(table)
    .where(
      and(
        eq(table.businessId, context.businessId),
        or(isNull(table.deletedAt), selectedId ? eq(table.id, selectedId) : undefined),
      ),
    )
    .orderBy(...orderByName(table))
}

export async function loadCountedListEntries(
  context: ServiceContext,
  listType: ListType,
): Promise<CountedListEntry[]> {
  const { table, entryId, removedAt } = REFERRING_RECORDS[listType]
  const usages = await context.reportDatabase
    .select({ entryId, usageCount: count() })
    .from(table)
    .where(and(eq(table.businessId, context.businessId), isNull(removedAt)))
    .groupBy(entryId)
  const countsById = new Map(usages.map((usage) => [usage.entryId, usage.usageCount]))
  const entries = await loadListEntries(context, listType)
  return entries.map((entry) => ({ ...entry, usageCount: countsById.get(entry.id) ?? 0 }))
}
