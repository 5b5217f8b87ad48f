/** The sheets of every record type except items and parties. */
import { eq, getTableColumns, sql } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

import {
  documentCharges,
  documentLines,
  ledgerEntries,
  payments,
  stockEntryLines,
} from '@/db/schema'
import { isOneOf } from '@/db/sql-helpers'
import type { ServiceContext } from '@/features/businesses/service-context'
import { RECORD_TABLES } from '@/features/sync/records'
import { translate, type TranslationKey } from '@/i18n/translate'

import {
  formatFlag,
  listTableColumns,
  type ExportColumn,
  type ExportedTable,
  type NamesById,
  type PlainRecordType,
} from './record-columns'
import { listRecordIds, type SheetSource } from './sheet-source'

interface ChildSheet {
  nameKey: TranslationKey
  parentId: SQLiteColumn
}

/** Each record type in the workbook's order, with the sheets of its child tables. */
const CHILD_SHEETS: Record<PlainRecordType, ChildSheet[]> = {
  document: [
    { nameKey: 'exports.sheets.documentLines', parentId: documentLines.documentId },
    { nameKey: 'exports.sheets.documentCharges', parentId: documentCharges.documentId },
  ],
  payment: [],
  allocation: [],
  opening_balance: [],
  expense: [],
  stock_entry: [
    { nameKey: 'exports.sheets.stockEntryLines', parentId: stockEntryLines.stockEntryId },
  ],
  reminder: [],
  business: [],
  store: [],
  staff_name: [],
  number_series: [],
  party_group: [],
  expense_category: [],
}

export async function loadRecordSheets(
  context: ServiceContext,
  namesById: NamesById,
): Promise<SheetSource[]> {
  const sheets: SheetSource[] = []
  for (const [recordType, children] of Object.entries(CHILD_SHEETS)) {
    const sheet = await loadRecordSheet(context, recordType as PlainRecordType, namesById)
    sheets.push(
      recordType === 'payment' ? addCountedColumn(context, sheet) : sheet,
      ...children.map((child) => createChildSheet(context, child, sheet.recordIds, namesById)),
    )
  }
  return sheets
}

async function loadRecordSheet(
  context: ServiceContext,
  recordType: PlainRecordType,
  namesById: NamesById,
): Promise<SheetSource> {
  const table = RECORD_TABLES[recordType]
  return {
    nameKey: `exports.sheets.${recordType}`,
    columns: listTableColumns(table, namesById),
    recordIds: await listRecordIds(context, recordType),
    loadRows: (ids) =>
      context.reportDatabase.select().from(table).where(isOneOf(table.id, ids)).orderBy(table.id),
  }
}

function createChildSheet(
  context: ServiceContext,
  { nameKey, parentId }: ChildSheet,
  parentIds: readonly string[],
  namesById: NamesById,
): SheetSource {
  return {
    nameKey,
    columns: listTableColumns(parentId.table as ExportedTable, namesById),
    recordIds: parentIds,
    loadRows: (ids) =>
      context.reportDatabase
        .select()
        .from(parentId.table)
        .where(isOneOf(parentId, ids))
        .orderBy(parentId, sql`position`),
  }
}

/** The payment of an edited or cancelled walk-in bill stops counting without being cancelled. */
function addCountedColumn(context: ServiceContext, sheet: SheetSource): SheetSource {
  const column: ExportColumn = {
    header: translate('exports.isCounted'),
    format: 'text',
    getCell: (row) => formatFlag(row.ledgerRole !== null),
  }
  return {
    ...sheet,
    columns: [column, ...sheet.columns],
    loadRows: (ids) =>
      context.reportDatabase
        .select({ ...getTableColumns(payments), ledgerRole: ledgerEntries.role })
        .from(payments)
        .leftJoin(ledgerEntries, eq(ledgerEntries.id, payments.id))
        .where(isOneOf(payments.id, ids))
        .orderBy(payments.id),
  }
}
