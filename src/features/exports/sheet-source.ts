import { and, eq, type SQL } from 'drizzle-orm'

import type { RecordType } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'
import { RECORD_TABLES } from '@/features/sync/records'
import type { TranslationKey } from '@/i18n/translate'

import type { ExportColumn, ExportRow } from './record-columns'

export interface SheetSource<Row = ExportRow> {
  nameKey: TranslationKey
  columns: readonly ExportColumn<Row>[]
  /** Listed before any row is read, so a sync during the export repeats no row. */
  recordIds: readonly string[]
  loadRows(recordIds: string[]): Promise<Row[]>
}

export async function listRecordIds(
  context: ServiceContext,
  recordType: RecordType,
  filter?: SQL,
): Promise<string[]> {
  const table = RECORD_TABLES[recordType]
  const rows = await context.reportDatabase
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.businessId, context.businessId), filter))
    .orderBy(table.id)
  return rows.map(({ id }) => id)
}
