/** What sales and purchase reports, or several reports of one topic, have in common. */
import { sql, type SQL } from 'drizzle-orm'

import type { DocumentType } from '@/db/schema'
import { sumIntegers } from '@/db/sql-helpers'

import type { ReportOption } from '../report-types'
import { selectDocuments, selectLines } from '../sources/document-rows'
import { selectName, type ReportScope } from '../sources/report-sql'

export const NEWEST_FIRST = sql`date DESC, recordId DESC`
export const OLDEST_LINE_FIRST = sql`date, recordId, position`
export const BY_ITEM_NAME = sql`item COLLATE NOCASE, recordId`

export const STORE_NAME = selectName('stores', sql`storeId`)
export const PARTY_NAME = selectName('parties', sql`partyId`)
export const ITEM_NAME = selectName('items', sql`itemId`)

export const IDLE_PERIODS: readonly { option: ReportOption; dayCount: number }[] = [
  { option: 'days30', dayCount: 30 },
  { option: 'days60', dayCount: 60 },
  { option: 'days90', dayCount: 90 },
]

export function sumBills(amount: SQL): SQL {
  return sumIntegers(amount, sql`sign > 0`)
}

export function sumCredits(amount: SQL): SQL {
  return sumIntegers(amount, sql`sign < 0`)
}

export function selectRegister(scope: ReportScope, types: readonly DocumentType[]): SQL {
  return sql`
    SELECT *, ${STORE_NAME} AS store, party AS customer, party AS supplier,
      totalPaise - duePaise AS settledPaise
    FROM (${selectDocuments(scope, types)})`
}

/** One row per item and unit. Lines with no item share one row, which has no quantities. */
export function selectItemTotals(scope: ReportScope, types: readonly DocumentType[]): SQL {
  const unit = sql`iif(itemId IS NULL, NULL, unit)`
  const quantity = sql`iif(itemId IS NULL, NULL, quantityMilli)`
  return sql`
    SELECT 'item' AS recordType, itemId AS recordId, ${ITEM_NAME} AS item, ${unit} AS unit,
      itemId IS NOT NULL AS itemCount,
      sum(${quantity} * (sign > 0)) AS billedMilli, ${sumBills(sql`taxablePaise`)} AS billedPaise,
      sum(${quantity} * (sign < 0)) AS returnedMilli,
      ${sumCredits(sql`taxablePaise`)} AS returnedPaise
    FROM (${selectLines(scope, types)})
    GROUP BY itemId, ${unit}`
}
