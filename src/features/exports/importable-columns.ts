/** Columns of the item and party sheets, whose headers the importer recognises. */
import type { Store } from '@/db/schema'
import { createWorkbookColumn, type ImportColumn } from '@/features/imports/columns'
import type { WorkbookCell } from '@/lib/workbook'

import type { ExportColumn } from './record-columns'

export type ColumnLabel = Pick<ImportColumn, 'labelKey' | 'format'>

export function createColumn<Row>(
  label: ColumnLabel,
  getCell: (row: Row) => WorkbookCell,
): ExportColumn<Row> {
  return { ...createWorkbookColumn(label), getCell }
}

/** One column per store, such as `Opening stock (Main)`. */
export function createStoreColumns<Row>(
  label: ColumnLabel,
  stores: readonly Store[],
  getCell: (row: Row, storeId: string) => WorkbookCell,
): ExportColumn<Row>[] {
  const { header, format } = createWorkbookColumn(label)
  return stores.map((store) => ({
    header: `${header} (${store.name})`,
    format,
    getCell: (row) => getCell(row, store.id),
  }))
}
