/** Derives a sheet's columns from a table's, so a field that is added later cannot be left out. */
import { getTableColumns, type Table } from 'drizzle-orm'
import { difference, memoize, partition } from 'es-toolkit'

import {
  documents,
  type documentCharges,
  type documentLines,
  type RecordType,
  type stockEntryLines,
} from '@/db/schema'
import { formatState } from '@/features/gst/states'
import type { RECORD_TABLES } from '@/features/sync/records'
import { translate, type TranslationKey } from '@/i18n/translate'
import { INDIA_UTC_OFFSET_MS } from '@/lib/dates'
import { MILLI_PER_UNIT, PAISE_PER_RUPEE } from '@/lib/money'
import type { WorkbookCell, WorkbookColumn } from '@/lib/workbook'

const BPS_PER_PERCENT = 100

/** Items and parties have their own columns, which the importer can read back. */
export type PlainRecordType = Exclude<RecordType, 'item' | 'party'>

export type ExportedTable =
  | (typeof RECORD_TABLES)[PlainRecordType]
  | typeof documentLines
  | typeof documentCharges
  | typeof stockEntryLines

type TableField<Source = ExportedTable> = Source extends Table
  ? keyof Source['$inferSelect']
  : never

/** Type checking fails when one of these has no label in `exports.columns`. */
type ExportedField = Exclude<TableField, (typeof INTERNAL_FIELDS)[number]>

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

/** Ids and audit fields come after the columns that a person reads. */
const TRAILING_FIELDS: ExportedField[] = [
  'id',
  'partyId',
  'itemId',
  'sourceLineId',
  'stockEntryId',
  'createdBy',
  'createdAt',
  'updatedAt',
]

/** The translation key prefix of each enumeration. */
const ENUM_PREFIXES: Partial<Record<ExportedField, string>> = {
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
const NAMED_REFERENCES: ExportedField[] = [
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
const NAME_COLUMNS = [
  { idField: 'partyId', nameField: 'partyName', labelKey: 'exports.columns.partyName' },
  { idField: 'itemId', nameField: 'description', labelKey: 'imports.columns.itemName' },
] as const

export type ExportRow = Record<string, unknown>
export type NamesById = ReadonlyMap<string, string>

export interface ExportColumn<Row = ExportRow> extends WorkbookColumn {
  getCell(row: Row): WorkbookCell
}

export function listTableColumns(table: ExportedTable, namesById: NamesById): ExportColumn[] {
  const fields = difference(Object.keys(getTableColumns(table)), INTERNAL_FIELDS) as ExportedField[]
  const nameColumns = NAME_COLUMNS.filter(
    ({ idField, nameField }) => fields.includes(idField) && !fields.includes(nameField),
  ).map(({ idField, labelKey }): ExportColumn => ({
    header: translate(labelKey),
    format: 'text',
    getCell: (row) => namesById.get(String(row[idField])) ?? null,
  }))
  const [trailingFields, leadingFields] = partition(fields, (field) =>
    TRAILING_FIELDS.includes(field),
  )
  const fieldColumns = [...leadingFields, ...trailingFields].map((field): ExportColumn => {
    const [format, convertValue] = chooseConversion(table, field, namesById)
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

function getEnumPrefix(table: ExportedTable, field: ExportedField): string | undefined {
  if (field !== 'type') return ENUM_PREFIXES[field]
  return table === documents ? 'common.documentType' : 'stock.entryType'
}

/** The schema names each field after its unit. */
function chooseConversion(
  table: ExportedTable,
  field: ExportedField,
  namesById: NamesById,
): [WorkbookColumn['format'], (value: never) => WorkbookCell] {
  const enumPrefix = getEnumPrefix(table, field)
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
