/** Derives a sheet's columns from a table's, so a field that is added later cannot be left out. */
import { getTableColumns, type Table } from 'drizzle-orm'
import { difference, memoize, partition } from 'es-toolkit'

import { formatState } from '@/features/gst/states'
import { translate, type TranslationKey } from '@/i18n/translate'
import { INDIA_UTC_OFFSET_MS } from '@/lib/dates'
import { MILLI_PER_UNIT, PAISE_PER_RUPEE } from '@/lib/money'
import type { WorkbookCell, WorkbookColumn } from '@/lib/workbook'

const BPS_PER_PERCENT = 100

/** Sync bookkeeping and references to images. */
const INTERNAL_FIELDS = [
  'businessId',
  'syncedAt',
  'position',
  'userId',
  'revisionId',
  'walkInRevisionId',
  'logoImageHash',
  'signatureImageHash',
] as const

/** The translation key prefix of each enumeration. A sheet gives its own for `type`. */
const ENUM_PREFIXES: Record<string, string> = {
  businessRegistrationType: 'businesses.registrationType',
  channel: 'exports.channel',
  defaultTemplateId: 'printing.template',
  direction: 'exports.direction',
  documentType: 'common.documentType',
  ledgerType: 'exports.ledgerType',
  mode: 'common.paymentMode',
  registrationType: 'businesses.registrationType',
  status: 'exports.status',
  templateId: 'printing.template',
  zeroRateType: 'items.zeroRateType',
}

/** These show the name or number of the record that they refer to. */
const NAMED_REFERENCES = [
  'storeId',
  'destinationStoreId',
  'categoryId',
  'createdBy',
  'documentId',
  'sourceDocumentId',
  'walkInDocumentId',
  'creditId',
  'debitId',
]

/** Names of parties and items are not unique, so a reference to one shows both id and name. */
const NAME_COLUMNS = {
  partyId: { copiedField: 'partyName', labelKey: 'exports.columns.partyName' },
  itemId: { copiedField: 'description', labelKey: 'imports.columns.itemName' },
} as const

type LabelledField<Key = TranslationKey> = Key extends `exports.columns.${infer Field}`
  ? Field
  : never
type KnownField = LabelledField | (typeof INTERNAL_FIELDS)[number]

export type ExportRow = Record<string, unknown>
export type NamesById = ReadonlyMap<string, string>

export interface ExportColumn<Row = ExportRow> extends WorkbookColumn {
  getCell(row: Row): WorkbookCell
}

/** A table with a field that has no `exports.columns` label fails type checking here. */
export function listTableColumns<Source extends Table>(
  table: Source & (keyof Source['$inferSelect'] extends KnownField ? unknown : never),
  namesById: NamesById,
  typePrefix?: string,
): ExportColumn[] {
  const allFields = difference(Object.keys(getTableColumns(table)), INTERNAL_FIELDS)
  const fields = partition(allFields, (field) => !isTrailingField(field)).flat() as LabelledField[]
  const nameColumns = Object.entries(NAME_COLUMNS)
    .filter(
      ([field, { copiedField }]) => allFields.includes(field) && !allFields.includes(copiedField),
    )
    .map(([field, { labelKey }]): ExportColumn => ({
      header: translate(labelKey),
      format: 'text',
      getCell: (row) => namesById.get(String(row[field])) ?? null,
    }))
  const fieldColumns = fields.map((field): ExportColumn => {
    const [format, convertValue] = chooseConversion(field, namesById, typePrefix)
    return {
      header: translate(`exports.columns.${field}`),
      format,
      getCell: (row) => (row[field] === null ? null : convertValue(row[field] as never)),
    }
  })
  return [...nameColumns, ...fieldColumns]
}

export function formatFlag(value: boolean): string {
  return translate(value ? 'exports.yes' : 'exports.no')
}

/** Ids and audit fields come after the columns that a person reads. */
function isTrailingField(field: string): boolean {
  return /^(id|partyId|itemId|sourceLineId|stockEntryId|createdBy|createdAt|updatedAt)$/.test(field)
}

/** The schema names each field after its unit. */
function chooseConversion(
  field: string,
  namesById: NamesById,
  typePrefix?: string,
): [WorkbookColumn['format'], (value: never) => WorkbookCell] {
  const enumPrefix = field === 'type' ? typePrefix : ENUM_PREFIXES[field]
  if (enumPrefix) {
    return [
      'text',
      memoize((value: string) => translate(`${enumPrefix}.${value}` as TranslationKey)),
    ]
  }
  if (NAMED_REFERENCES.includes(field)) return ['text', (id: string) => namesById.get(id) ?? id]
  if (field.endsWith('Paise')) return ['money', (paise: number) => paise / PAISE_PER_RUPEE]
  if (field.endsWith('Milli')) return ['number', (milli: number) => milli / MILLI_PER_UNIT]
  if (field.endsWith('Bps')) return ['number', (bps: number) => bps / BPS_PER_PERCENT]
  if (field.endsWith('At')) return ['text', formatInstant]
  if (/^date$|Date$|Through$/.test(field)) return ['date', String]
  if (/stateCode$|placeOfSupply/i.test(field)) return ['text', formatState]
  if (/^(is|has)[A-Z]|IncludesTax$/.test(field)) return ['text', memoize(formatFlag)]
  return ['text', String]
}

/** `2027-01-08 14:30`, in India. */
function formatInstant(timeMs: number): string {
  return new Date(timeMs + INDIA_UTC_OFFSET_MS).toISOString().slice(0, 16).replace('T', ' ')
}
