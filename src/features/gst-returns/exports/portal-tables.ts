/** How the portal arranges GSTR-1, in both its JSON and its workbook. Its wording is English. */
import { groupBy, sumBy } from 'es-toolkit'

import type { DocumentType, ZeroRateType } from '@/db/schema'
import { sumTaxAmounts } from '@/features/gst/tax-amounts'
import { SALES_CREDIT_TYPES } from '@/features/reports/sources/document-rows'
import { divideProduct, PAISE_PER_RUPEE } from '@/lib/money'

import type { Gstr1, HsnTotal, NumberRun } from '../gstr1'

const HSN_SPLIT_START_DATE = '2025-05-01'
const MAX_DESCRIPTION_LENGTH = 30

const NIL_SUPPLY_TYPES = [
  {
    code: 'INTRB2B',
    isInterState: 1,
    isRegistered: 1,
    name: 'Inter-State supplies to registered persons',
  },
  {
    code: 'INTRAB2B',
    isInterState: 0,
    isRegistered: 1,
    name: 'Intra-State supplies to registered persons',
  },
  {
    code: 'INTRB2C',
    isInterState: 1,
    isRegistered: 0,
    name: 'Inter-State supplies to unregistered persons',
  },
  {
    code: 'INTRAB2C',
    isInterState: 0,
    isRegistered: 0,
    name: 'Intra-State supplies to unregistered persons',
  },
]

const DOCUMENT_NATURES: { code: number; name: string; types: readonly DocumentType[] }[] = [
  { code: 1, name: 'Invoices for outward supply', types: ['invoice'] },
  { code: 5, name: 'Credit Note', types: SALES_CREDIT_TYPES },
  {
    code: 12,
    name: 'Delivery Challan in case other than by way of supply (excluding at S no. 9 to 11)',
    types: ['delivery_challan'],
  },
]

interface NilRow {
  code: string
  name: string
  nilRatedPaise: number
  exemptPaise: number
  nonGstPaise: number
}

export function toRupees(paise: number): number {
  return paise / PAISE_PER_RUPEE
}

export function toPercent(bps: number): number {
  return bps / 100
}

/** The portal takes two decimals. */
export function toPortalQuantity(quantityMilli: number): number {
  return divideProduct([quantityMilli], 10) / 100
}

export function truncateDescription(description: string): string {
  return [...description].slice(0, MAX_DESCRIPTION_LENGTH).join('').trim()
}

export function listNilRows({ nil }: Gstr1): NilRow[] {
  return NIL_SUPPLY_TYPES.flatMap(({ code, name, isInterState, isRegistered }) => {
    const totals = nil.filter(
      (total) => total.isInterState === isInterState && total.isRegistered === isRegistered,
    )
    if (totals.length === 0) return []
    const getPaise = (type: ZeroRateType): number =>
      totals.find((total) => total.zeroRateType === type)?.taxablePaise ?? 0
    return {
      code,
      name,
      nilRatedPaise: getPaise('nil_rated'),
      exemptPaise: getPaise('exempt'),
      nonGstPaise: getPaise('non_gst'),
    }
  })
}

/** Table 12 was one list before it was split by the buyer's registration. */
export function listHsnTables({
  hsn,
  range,
}: Gstr1): { key: string; sheetName: string; rows: HsnTotal[] }[] {
  if (range.to < HSN_SPLIT_START_DATE) {
    return [{ key: 'data', sheetName: 'hsn', rows: mergeHsnTotals(hsn) }]
  }
  return [
    { key: 'hsn_b2b', sheetName: 'hsn(b2b)', rows: hsn.filter((row) => row.isRegistered) },
    { key: 'hsn_b2c', sheetName: 'hsn(b2c)', rows: hsn.filter((row) => !row.isRegistered) },
  ]
}

function mergeHsnTotals(totals: readonly HsnTotal[]): HsnTotal[] {
  const groups = groupBy(totals, (total) => `${total.hsnSac}:${total.unitCode}:${total.taxRateBps}`)
  return Object.values(groups).map((group) => ({
    ...group[0]!,
    ...sumTaxAmounts(group),
    quantityMilli: sumBy(group, (total) => total.quantityMilli),
  }))
}

export function listDocumentNatures({
  numberRuns,
}: Gstr1): { code: number; name: string; runs: NumberRun[] }[] {
  return DOCUMENT_NATURES.map(({ code, name, types }) => ({
    code,
    name,
    runs: numberRuns.filter((run) => types.includes(run.type)),
  })).filter(({ runs }) => runs.length > 0)
}
