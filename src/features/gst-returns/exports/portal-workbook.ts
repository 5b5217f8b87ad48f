/** Lays a GSTR-1 out in the sheets and columns of the portal's Excel template. */
import { getStateName } from '@/features/gst/states'
import { getTotalPaise } from '@/features/gst/tax-amounts'
import unitCodes from '@/features/items/unit-codes.json'
import type { WorkbookCell, WorkbookColumn, WorkbookSheet } from '@/lib/workbook'

import type { DocumentRate, Gstr1, HsnTotal, RateTotal } from '../gstr1'
import {
  listDocumentNatures,
  listHsnTables,
  listNilRows,
  toPercent,
  toPortalQuantity,
  toRupees,
  truncateDescription,
} from './portal-tables'

type Column<Row> = [
  header: string,
  format: WorkbookColumn['format'],
  getCell: (row: Row) => WorkbookCell,
]

const RECIPIENT: Column<DocumentRate>[] = [
  ['GSTIN/UIN of Recipient', 'text', (row) => row.gstin],
  ['Receiver Name', 'text', (row) => row.customer],
]
const INVOICE: Column<DocumentRate>[] = [
  ['Invoice Number', 'text', (row) => row.number],
  ['Invoice date', 'date', (row) => row.date],
  ['Invoice Value', 'money', (row) => toRupees(row.documentValuePaise)],
]
const NOTE: Column<DocumentRate>[] = [
  ['Note Number', 'text', (row) => row.number],
  ['Note Date', 'date', (row) => row.date],
  ['Note Type', 'text', () => 'C'],
]
const NOTE_VALUE: Column<DocumentRate> = [
  'Note Value',
  'money',
  (row) => toRupees(row.documentValuePaise),
]
const PLACE_OF_SUPPLY: Column<{ placeOfSupply: string | null }> = [
  'Place Of Supply',
  'text',
  ({ placeOfSupply }) => placeOfSupply && `${placeOfSupply}-${getStateName(placeOfSupply)}`,
]
const RATE_AND_VALUE: Column<RateTotal>[] = [
  ['Rate', 'number', (row) => toPercent(row.taxRateBps)],
  ['Taxable Value', 'money', (row) => toRupees(row.taxablePaise)],
]
const REVERSE_CHARGE: Column<unknown> = ['Reverse Charge', 'text', () => 'N']
const APPLICABLE_RATE: Column<unknown> = ['Applicable % of Tax Rate', 'number', () => null]
const E_COMMERCE: Column<unknown> = ['E-Commerce GSTIN', 'text', () => null]
const CESS: Column<unknown> = ['Cess Amount', 'money', () => 0]

const HSN_COLUMNS: Column<HsnTotal>[] = [
  ['HSN', 'text', (row) => row.hsnSac],
  ['Description', 'text', (row) => truncateDescription(row.description)],
  ['UQC', 'text', (row) => formatUnitCode(row.unitCode)],
  ['Total Quantity', 'number', (row) => toPortalQuantity(row.quantityMilli)],
  ['Total Value', 'money', (row) => toRupees(getTotalPaise(row))],
  ...RATE_AND_VALUE,
  ['Integrated Tax Amount', 'money', (row) => toRupees(row.igstPaise)],
  ['Central Tax Amount', 'money', (row) => toRupees(row.cgstPaise)],
  ['State/UT Tax Amount', 'money', (row) => toRupees(row.sgstPaise)],
  CESS,
]

/** `BAG` → `BAG-BAGS`. A service's code stays `NA`. */
function formatUnitCode(unitCode: string): string {
  const unit = unitCodes.find(({ code, isServiceOnly }) => code === unitCode && !isServiceOnly)
  return unit ? `${unit.code}-${unit.name}` : unitCode
}

function buildSheet<Row>(
  name: string,
  rows: readonly Row[],
  columns: Column<NoInfer<Row>>[],
): WorkbookSheet {
  return {
    name,
    columns: columns.map(([header, format]) => ({ header, format })),
    rows: rows.map((row) => columns.map(([, , getCell]) => getCell(row))),
  }
}

function buildTaxedSheets({ b2b, b2cl, b2cs, cdnr, cdnur }: Gstr1): WorkbookSheet[] {
  const taxColumns = [APPLICABLE_RATE, ...RATE_AND_VALUE, CESS]
  return [
    buildSheet('b2b,sez,de', b2b, [
      ...RECIPIENT,
      ...INVOICE,
      PLACE_OF_SUPPLY,
      REVERSE_CHARGE,
      APPLICABLE_RATE,
      ['Invoice Type', 'text', () => 'Regular B2B'],
      E_COMMERCE,
      ...RATE_AND_VALUE,
      CESS,
    ]),
    buildSheet('b2cl', b2cl, [...INVOICE, PLACE_OF_SUPPLY, ...taxColumns, E_COMMERCE]),
    buildSheet('b2cs', b2cs, [
      ['Type', 'text', () => 'OE'],
      PLACE_OF_SUPPLY,
      ...taxColumns,
      E_COMMERCE,
    ]),
    buildSheet('cdnr', cdnr, [
      ...RECIPIENT,
      ...NOTE,
      PLACE_OF_SUPPLY,
      REVERSE_CHARGE,
      ['Note Supply Type', 'text', () => 'Regular B2B'],
      NOTE_VALUE,
      ...taxColumns,
    ]),
    buildSheet('cdnur', cdnur, [
      ['UR Type', 'text', () => 'B2CL'],
      ...NOTE,
      PLACE_OF_SUPPLY,
      NOTE_VALUE,
      ...taxColumns,
    ]),
  ]
}

function buildSummarySheets(gstr1: Gstr1): WorkbookSheet[] {
  const numberRuns = listDocumentNatures(gstr1).flatMap(({ name, runs }) =>
    runs.map((run) => ({ ...run, name })),
  )
  return [
    buildSheet('exemp', listNilRows(gstr1), [
      ['Description', 'text', (row) => row.name],
      ['Nil Rated Supplies', 'money', (row) => toRupees(row.nilRatedPaise)],
      [
        'Exempted(other than nil rated/non GST supply)',
        'money',
        (row) => toRupees(row.exemptPaise),
      ],
      ['Non-GST Supplies', 'money', (row) => toRupees(row.nonGstPaise)],
    ]),
    ...listHsnTables(gstr1).map(({ sheetName, rows }) => buildSheet(sheetName, rows, HSN_COLUMNS)),
    buildSheet('docs', numberRuns, [
      ['Nature of Document', 'text', (row) => row.name],
      ['Sr. No. From', 'text', (row) => row.firstNumber],
      ['Sr. No. To', 'text', (row) => row.lastNumber],
      ['Total Number', 'number', (row) => row.issuedCount],
      ['Cancelled', 'number', (row) => row.cancelledCount],
    ]),
  ]
}

/** Three title lines put the headers on row 4, as in the template. */
export function buildPortalSheets(gstin: string, gstr1: Gstr1): WorkbookSheet[] {
  const titleLines = ['GSTR-1', gstin, `${gstr1.range.from} to ${gstr1.range.to}`]
  return [...buildTaxedSheets(gstr1), ...buildSummarySheets(gstr1)].map((sheet) => ({
    ...sheet,
    titleLines,
  }))
}
