import { DEFAULT_ITEM_FIELDS, type ItemFields } from '@/features/items/item-service'
import { describeError } from '@/i18n/describe-error'
import { RuleError } from '@/lib/rule-error'

import { readImportTable } from './import-table'
import { ITEM_COLUMNS, type ItemValues } from './item-columns'
import { mergeItemFields } from './item-values'
import { parseRows } from './row-parser'

interface ItemFileRow extends Omit<ItemFields, 'taxRateBps'> {
  /** Null when the file gives no rate. */
  taxRateBps: number | null
  openingQuantityMilli: number
  purchasePriceIncludesTax: boolean
}

interface ItemFile {
  rows: ItemFileRow[]
  /** `rowNumber` is null when the whole file is refused. */
  errors: { rowNumber: number | null; message: string }[]
}

/** Reads an XLSX or CSV file with its detected columns. It needs no screen or database. */
export async function parseItemFile(bytes: Uint8Array, fileName: string): Promise<ItemFile> {
  try {
    const layout = { kind: 'items', columns: ITEM_COLUMNS } as const
    const table = await readImportTable({ bytes, fileName }, layout)
    const { rows, faults } = await parseRows<ItemValues>(table, ITEM_COLUMNS)
    return { rows: rows.map(({ values }) => buildFileRow(values)), errors: faults }
  } catch (error) {
    if (!(error instanceof RuleError)) throw error
    return { rows: [], errors: [{ rowNumber: null, message: describeError(error) }] }
  }
}

function buildFileRow(values: ItemValues): ItemFileRow {
  return {
    ...mergeItemFields(DEFAULT_ITEM_FIELDS, values),
    taxRateBps: values.tax?.taxRateBps ?? null,
    openingQuantityMilli: values.openingQuantityMilli ?? 0,
    purchasePriceIncludesTax: values.purchasePriceIncludesTax ?? false,
  }
}
