import { sql } from 'drizzle-orm'

import type { Report } from '../report-types'
import { NEWEST_FIRST, selectRegister } from './shared-definitions'
import { SALES_CREDIT_TYPES, selectDocuments } from '../sources/document-rows'
import { calculateBps, isInScope, selectStaffName, toBusinessDate } from '../sources/report-sql'

export const salesRegister: Report = {
  id: 'sales-register',
  period: 'month',
  partyFilter: 'optional',
  columns: [
    'date',
    'number',
    'store',
    'customer',
    'taxablePaise',
    'taxPaise',
    'roundOffPaise',
    'totalPaise',
    'settledPaise',
    'duePaise',
  ],
  headline: ['totalPaise', 'taxPaise', 'duePaise'],
  layout: {
    section: ['date'],
    title: 'customer',
    subtitle: ['number', 'store'],
    value: 'totalPaise',
    valueDetail: 'duePaise',
    details: [],
  },
  order: NEWEST_FIRST,
  buildQuery: (scope) => selectRegister(scope, ['invoice']),
}

export const salesReturnsRegister: Report = {
  id: 'sales-returns-register',
  period: 'month',
  partyFilter: 'optional',
  columns: [
    'date',
    'number',
    'type',
    'customer',
    'originalNumber',
    'taxablePaise',
    'taxPaise',
    'totalPaise',
  ],
  headline: ['totalPaise', 'taxablePaise', 'taxPaise'],
  layout: {
    section: ['date'],
    title: 'customer',
    subtitle: ['number', 'type'],
    value: 'totalPaise',
    details: ['originalNumber', 'taxPaise'],
  },
  order: NEWEST_FIRST,
  buildQuery: (scope) => selectRegister(scope, SALES_CREDIT_TYPES),
}

export const discountsGiven: Report = {
  id: 'discounts-given',
  period: 'month',
  columns: [
    'date',
    'number',
    'customer',
    'staff',
    'beforeDiscountPaise',
    'lineDiscountPaise',
    'billDiscountPaise',
    'discountPaise',
    'discountBps',
  ],
  headline: ['discountPaise', 'lineDiscountPaise', 'billDiscountPaise'],
  layout: {
    section: ['date'],
    title: 'customer',
    subtitle: ['number', 'staff'],
    value: 'discountPaise',
    details: ['beforeDiscountPaise', 'discountBps'],
  },
  order: NEWEST_FIRST,
  // A discount comes off the price as it was entered, which can include tax.
  buildQuery: (scope) => sql`
    SELECT *, ${calculateBps(sql`discountPaise`, sql`beforeDiscountPaise`)} AS discountBps,
      ${selectStaffName(scope, sql`createdBy`)} AS staff
    FROM (
      SELECT recordType, recordId, date, number, party AS customer, createdBy,
        sum(line_discount_paise) AS lineDiscountPaise,
        sum(bill_discount_paise) AS billDiscountPaise,
        sum(line_discount_paise + bill_discount_paise) AS discountPaise,
        sum(line_discount_paise + bill_discount_paise + taxable_paise
          + iif(price_includes_tax, cgst_paise + sgst_paise + igst_paise, 0)) AS beforeDiscountPaise
      FROM (${selectDocuments(scope, ['invoice'])})
      CROSS JOIN document_lines ON document_id = recordId
      GROUP BY date, recordId)
    WHERE discountPaise > 0`,
}

export const cancelledDocuments: Report = {
  id: 'cancelled-documents',
  period: 'month',
  columns: ['date', 'number', 'type', 'party', 'totalPaise', 'creator', 'lastChangeDate', 'reason'],
  headline: ['totalPaise', 'billCount'],
  layout: { section: ['date'], title: 'party', subtitle: ['number', 'type'], value: 'totalPaise' },
  order: NEWEST_FIRST,
  buildQuery: (scope) => sql`
    SELECT 'document' AS recordType, id AS recordId, date, number, type, party_name AS party,
      grand_total_paise AS totalPaise, 1 AS billCount, cancel_reason AS reason,
      ${selectStaffName(scope, sql`documents.created_by`)} AS creator,
      ${toBusinessDate(sql`updated_at`)} AS lastChangeDate
    FROM documents
    WHERE ${isInScope('documents', scope)} AND cancelled_at IS NOT NULL`,
}
