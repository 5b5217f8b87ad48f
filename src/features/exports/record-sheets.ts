/** The sheets of every record type except items and parties. */
import { eq, getTableColumns, sql } from 'drizzle-orm'
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'

import * as schema from '@/db/schema'
import { isOneOf } from '@/db/sql-helpers'
import type { ServiceContext } from '@/features/businesses/service-context'
import { RECORD_TABLES } from '@/features/sync/records'
import { translate, type TranslationKey } from '@/i18n/translate'

import { formatFlag, listTableColumns, type ExportColumn, type NamesById } from './record-columns'
import { listRecordIds, type SheetSource } from './sheet-source'

type PlainRecordType = Exclude<schema.RecordType, 'item' | 'party'>

/** The return type requires a sheet for a record type that is added later. */
export async function loadRecordSheets(
  context: ServiceContext,
  names: NamesById,
): Promise<Record<PlainRecordType, SheetSource[]>> {
  const database = context.reportDatabase

  async function loadSheet(
    recordType: PlainRecordType,
    columns: ExportColumn[],
  ): Promise<SheetSource> {
    const table: SQLiteTable & { id: SQLiteColumn } = RECORD_TABLES[recordType]
    return {
      nameKey: `exports.sheets.${recordType}`,
      columns,
      recordIds: await listRecordIds(context, recordType),
      loadRows: (ids) =>
        database.select().from(table).where(isOneOf(table.id, ids)).orderBy(table.id),
    }
  }

  function createChildSheet(
    { recordIds }: SheetSource,
    nameKey: TranslationKey,
    parentId: SQLiteColumn,
    columns: ExportColumn[],
  ): SheetSource {
    return {
      nameKey,
      columns,
      recordIds,
      loadRows: (ids) =>
        database
          .select()
          .from(parentId.table)
          .where(isOneOf(parentId, ids))
          .orderBy(parentId, sql`position`),
    }
  }

  const { documentLines, documentCharges, stockEntryLines } = schema
  const documents = await loadSheet(
    'document',
    listTableColumns(schema.documents, names, 'common.documentType'),
  )
  const stockEntries = await loadSheet(
    'stock_entry',
    listTableColumns(schema.stockEntries, names, 'stock.entryType'),
  )
  const payments = await loadSheet('payment', listTableColumns(schema.payments, names))
  return {
    document: [
      documents,
      createChildSheet(
        documents,
        'exports.sheets.documentLines',
        documentLines.documentId,
        listTableColumns(documentLines, names),
      ),
      createChildSheet(
        documents,
        'exports.sheets.documentCharges',
        documentCharges.documentId,
        listTableColumns(documentCharges, names),
      ),
    ],
    payment: [addCountedColumn(context, payments)],
    allocation: [await loadSheet('allocation', listTableColumns(schema.allocations, names))],
    opening_balance: [
      await loadSheet('opening_balance', listTableColumns(schema.openingBalances, names)),
    ],
    expense: [await loadSheet('expense', listTableColumns(schema.expenses, names))],
    stock_entry: [
      stockEntries,
      createChildSheet(
        stockEntries,
        'exports.sheets.stockEntryLines',
        stockEntryLines.stockEntryId,
        listTableColumns(stockEntryLines, names),
      ),
    ],
    reminder: [await loadSheet('reminder', listTableColumns(schema.reminders, names))],
    business: [await loadSheet('business', listTableColumns(schema.businesses, names))],
    store: [await loadSheet('store', listTableColumns(schema.stores, names))],
    staff_name: [await loadSheet('staff_name', listTableColumns(schema.staffNames, names))],
    number_series: [await loadSheet('number_series', listTableColumns(schema.numberSeries, names))],
    party_group: [await loadSheet('party_group', listTableColumns(schema.partyGroups, names))],
    expense_category: [
      await loadSheet('expense_category', listTableColumns(schema.expenseCategories, names)),
    ],
  }
}

/** The payment of an edited or cancelled walk-in bill stops counting without being cancelled. */
function addCountedColumn(context: ServiceContext, sheet: SheetSource): SheetSource {
  const { payments, ledgerEntries } = schema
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
