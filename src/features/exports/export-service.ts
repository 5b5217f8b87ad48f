import { eq } from 'drizzle-orm'
import { chunk, sumBy } from 'es-toolkit'

import * as schema from '@/db/schema'
import { requirePermission } from '@/features/businesses/permissions'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { loadRecords, requireRecord } from '@/features/sync/record-repository'
import { translate } from '@/i18n/translate'
import type { ProgressCallback } from '@/lib/progress'
import { createStreamedWorkbookFile } from '@/lib/streamed-workbook'
import type { WorkbookCell } from '@/lib/workbook'
import type { SharedFile } from '@/platform/file-sharing'

import { loadItemSheets } from './item-sheets'
import { loadPartySheets } from './party-sheets'
import type { NamesById } from './record-columns'
import { loadRecordSheets } from './record-sheets'
import { listRecordIds, type SheetSource } from './sheet-source'

const RECORDS_PER_BATCH = 200

/** Returns one workbook with every record of the business that is on this phone. */
export async function exportBusiness(
  context: ServiceContext,
  reportProgress?: ProgressCallback,
): Promise<SharedFile> {
  requirePermission(context.membership, 'manage_business')
  const business = await requireRecord(context.reportDatabase, 'business', context.businessId)
  const sources = await loadSheetSources(context)
  const totalCount = sumBy(sources, ({ recordIds }) => recordIds.length)
  let exportedCount = 0

  async function* readRowBatches(source: SheetSource<unknown>): AsyncGenerator<WorkbookCell[][]> {
    for (const recordIds of chunk(source.recordIds, RECORDS_PER_BATCH)) {
      const rows = await source.loadRows(recordIds)
      yield rows.map((row) => source.columns.map((column) => column.getCell(row)))
      exportedCount += recordIds.length
      await reportProgress?.(exportedCount / totalCount)
    }
  }

  return createStreamedWorkbookFile(
    `${business.name} ${getToday(context)}`,
    sources.map((source) => ({
      name: translate(source.nameKey),
      columns: source.columns,
      rowBatches: readRowBatches(source),
    })),
  )
}

async function loadSheetSources(context: ServiceContext): Promise<SheetSource<unknown>[]> {
  const storeIds = await listRecordIds(context, 'store')
  const stores = await loadRecords(context.reportDatabase, 'store', storeIds)
  const namesById = await loadNames(context)
  const items = await loadItemSheets(context, stores)
  const parties = await loadPartySheets(context, stores, namesById)
  const otherSheets = await loadRecordSheets(context, namesById)
  return [items.active, parties.active, ...otherSheets, items.deleted, parties.deleted]
}

/** The name or number of each record that another can refer to. */
async function loadNames({ reportDatabase, businessId }: ServiceContext): Promise<NamesById> {
  const { stores, items, parties, partyGroups, expenseCategories, staffNames, documents } = schema
  const sources = [
    ...[stores, items, parties, partyGroups, expenseCategories].map((table) => ({
      table,
      id: table.id,
      name: table.name,
    })),
    { table: staffNames, id: staffNames.userId, name: staffNames.name },
    { table: documents, id: documents.id, name: documents.number },
  ]
  const namesById = new Map<string, string>()
  for (const { table, id, name } of sources) {
    const rows = await reportDatabase
      .select({ id, name })
      .from(table)
      .where(eq(table.businessId, businessId))
    for (const row of rows) namesById.set(row.id, row.name)
  }
  return namesById
}
