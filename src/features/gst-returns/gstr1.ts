/** The figures of one GSTR-1, in paise and in no file format. */
import { sql } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import type { DocumentType, ZeroRateType } from '@/db/schema'
import type { TaxAmounts } from '@/features/gst/tax-amounts'
import type { ReportScope } from '@/features/reports/sources/report-sql'
import type { DateRange } from '@/lib/date-ranges'
import type { BusinessDate } from '@/lib/dates'

import { DOCUMENT_SECTIONS, type DocumentSection } from './sources/gst-documents'
import {
  NUMBER_RUN_ORDER,
  selectDocumentRates,
  selectNumberRuns,
  selectSupplyTotals,
} from './sources/gstr1-rows'
import { HSN_ORDER, selectHsnTotals } from './sources/hsn-rows'

export interface RateTotal extends TaxAmounts {
  taxRateBps: number
}

export interface DocumentRate extends RateTotal {
  returnSection: DocumentSection
  recordId: string
  gstin: string | null
  customer: string | null
  number: string
  date: BusinessDate
  placeOfSupply: string
  /** The grand total, including lines at other rates. */
  documentValuePaise: number
}

export interface SupplyTotal extends RateTotal {
  /** Null when the rate is 0. */
  placeOfSupply: string | null
  /** Null unless the rate is 0. */
  zeroRateType: ZeroRateType | null
  isRegistered: 0 | 1
  isInterState: 0 | 1
}

export interface HsnTotal extends RateTotal {
  isRegistered: 0 | 1
  hsnSac: string | null
  description: string
  unitCode: string
  quantityMilli: number
}

export interface NumberRun {
  type: DocumentType
  firstNumber: string
  lastNumber: string
  issuedCount: number
  cancelledCount: number
}

export interface Gstr1 extends Record<DocumentSection, DocumentRate[]> {
  range: DateRange
  b2cs: SupplyTotal[]
  nil: SupplyTotal[]
  hsn: HsnTotal[]
  numberRuns: NumberRun[]
}

export async function loadGstr1(executor: Executor, scope: ReportScope): Promise<Gstr1> {
  const documentRates = await executor.selectRows<DocumentRate>(
    sql`${selectDocumentRates(scope, DOCUMENT_SECTIONS)} ORDER BY date, number, taxRateBps`,
  )
  const supplyTotals = await executor.selectRows<SupplyTotal>(selectSupplyTotals(scope))
  const listSection = (section: DocumentSection): DocumentRate[] =>
    documentRates.filter((row) => row.returnSection === section)
  return {
    range: scope.range,
    b2b: listSection('b2b'),
    b2cl: listSection('b2cl'),
    cdnr: listSection('cdnr'),
    cdnur: listSection('cdnur'),
    b2cs: supplyTotals.filter((total) => total.taxRateBps > 0),
    nil: supplyTotals.filter((total) => total.taxRateBps === 0),
    hsn: await executor.selectRows(sql`${selectHsnTotals(scope)} ORDER BY ${HSN_ORDER}`),
    numberRuns: await executor.selectRows(
      sql`${selectNumberRuns(scope)} ORDER BY ${NUMBER_RUN_ORDER}`,
    ),
  }
}
