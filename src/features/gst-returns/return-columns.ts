import { formatState } from '@/features/gst/states'
import {
  AMOUNT,
  COUNT,
  DATE,
  defineCodeColumn,
  defineFlagColumn,
  TEXT,
} from '@/features/reports/column-formats'
import type { ColumnFormat } from '@/features/reports/report-types'

/** The columns that only GST reports have. */
export const RETURN_COLUMN_FORMATS = {
  description: TEXT,
  filingProblem: defineCodeColumn((problem) => `gstReports.problems.${problem}`),
  firstNumber: TEXT,
  gstin: TEXT,
  hsnSac: { ...TEXT, nullKey: 'gstReports.missingHsn' },
  isInterState: defineFlagColumn('gstReports.states.other', 'gstReports.states.same'),
  isRegistered: defineFlagColumn('gstReports.buyers.registered', 'gstReports.buyers.unregistered'),
  lastNumber: TEXT,
  numberRange: TEXT,
  placeOfSupply: { ...TEXT, formatCode: formatState },
  returnLine: defineCodeColumn((line) => `gstReports.lines.${line}`),
  returnSection: defineCodeColumn((section) => `gstReports.sections.${section}`),
  series: TEXT,
  supplierBillDate: DATE,
  unitCode: TEXT,
  untaxedKind: defineCodeColumn((kind) => `gstReports.untaxedKinds.${kind}`),

  billValuePaise: AMOUNT,
  cashTaxPaise: AMOUNT,
  cgstPaise: AMOUNT,
  expenseTaxPaise: AMOUNT,
  igstPaise: AMOUNT,
  inputCreditPaise: AMOUNT,
  outputTaxPaise: { ...AMOUNT, barColor: 'tax' },
  purchaseTaxPaise: AMOUNT,
  purchaseTaxablePaise: AMOUNT,
  remainingCreditPaise: AMOUNT,
  sgstPaise: AMOUNT,

  cancelledCount: COUNT,
  documentCount: { kind: 'count' },
  issuedCount: COUNT,
} satisfies Record<string, ColumnFormat>
