import { DEFAULT_ITEM_FIELDS, type ItemFields } from '@/features/items/item-service'
import { SERVICE_UNIT } from '@/features/items/units'
import { describeError } from '@/i18n/describe-error'
import { RuleError } from '@/lib/rule-error'

import { readImportTable } from './import-table'
import { ITEM_COLUMNS, type ItemValues } from './item-columns'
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

/** Lays a row over `base`. What the row lacks keeps its value from `base`. */
export function mergeItemFields(base: Omit<ItemFields, 'name'>, values: ItemValues): ItemFields {
  const { id, tax, openingQuantityMilli, purchasePriceIncludesTax, ...columns } = values
  const fields = { ...base, ...columns, ...tax }
  const goodsUnit = fields.unit === SERVICE_UNIT ? DEFAULT_ITEM_FIELDS.unit : fields.unit
  const unit = fields.isService ? SERVICE_UNIT : goodsUnit
  if (id !== undefined) return { ...fields, unit }
  // Other programs export 0 for a price that was never entered.
  return {
    ...fields,
    unit,
    mrpPaise: values.mrpPaise || base.mrpPaise,
    purchasePricePaise: values.purchasePricePaise || base.purchasePricePaise,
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
