/**
 * SQL expressions for lists and reports. They refer to `documents` and `document_lines` by name,
 * so the enclosing query must select from those tables without an alias.
 */
import { sql, type SQL } from 'drizzle-orm'

import type { BusinessDate } from '@/lib/dates'

import { DOCUMENT_RULES, DOCUMENT_TYPES, type DocumentRules, type LinkKind } from './document-rules'

/** `partial` and `paid` describe a balance; the converted statuses, an offer, order or challan. */
export type DocumentStatus =
  'open' | 'partial' | 'paid' | 'partlyConverted' | 'converted' | 'cancelled'

function buildTypeList(isIncluded: (rules: DocumentRules) => boolean): SQL {
  const types = DOCUMENT_TYPES.filter((type) => isIncluded(DOCUMENT_RULES[type]))
  return sql.raw(`(${types.map((type) => `'${type}'`).join(', ')})`)
}

const BILL_TYPES = buildTypeList((rules) => rules.ledgerRole === 'debit')
const RETURN_TYPES = buildTypeList((rules) => rules.ledgerRole === 'credit')
const STOCK_TYPES = buildTypeList((rules) => rules.stockDirection !== 0)

/** 1 for an invoice or purchase bill, −1 for a return or note, and 0 for any other type. */
export const LEDGER_SIGN = sql<number>`(CASE
  WHEN documents.type IN ${BILL_TYPES} THEN 1
  WHEN documents.type IN ${RETURN_TYPES} THEN -1
  ELSE 0 END)`

/** What is still to be paid or refunded. 0 for a cancelled document or a type with no balance. */
export const BALANCE_PAISE = sql<number>`coalesce((
  SELECT entry.remaining_paise FROM ledger_entries entry WHERE entry.id = documents.id), 0)`

// An invoice line made from a challan, or the reverse, is both billed and delivered already.
const IS_FULFILLED_LINE = sql`document_lines.source_line_id IS NOT NULL AND EXISTS (
  SELECT 1 FROM documents source
  WHERE source.id = documents.source_document_id AND source.type IN ${STOCK_TYPES})`

const TAKES_QUANTITY: Record<LinkKind, SQL> = {
  conversion: sql`linked.type NOT IN ${RETURN_TYPES}`,
  // A note that moves no stock and has another rate adjusts the price, not the quantity.
  return: sql`linked.type IN ${RETURN_TYPES}
    AND (linked_line.stock_change_milli <> 0 OR linked_line.rate_paise = document_lines.rate_paise)`,
}

/**
 * The quantity of a line that live links of `kind`, other than `excludedId`, have not taken.
 * Negative when offline phones took too much.
 */
export function buildRemainingQuantity(
  kind: LinkKind,
  excludedId: string | null = null,
): SQL<number> {
  const remainingMilli = sql<number>`(document_lines.quantity_milli - coalesce((
    SELECT sum(linked_line.quantity_milli)
    FROM documents linked
    JOIN document_lines linked_line ON linked_line.document_id = linked.id
    WHERE linked.source_document_id = documents.id AND linked.cancelled_at IS NULL
      AND linked.id IS NOT ${excludedId} AND linked_line.source_line_id = document_lines.id
      AND ${TAKES_QUANTITY[kind]}), 0))`
  return kind === 'return' ? remainingMilli : sql`iif(${IS_FULFILLED_LINE}, 0, ${remainingMilli})`
}

export const PENDING_QUANTITY_MILLI = buildRemainingQuantity('conversion')
export const RETURNABLE_QUANTITY_MILLI = buildRemainingQuantity('return')

export const DOCUMENT_STATUS = sql<DocumentStatus>`(CASE
  WHEN documents.cancelled_at IS NOT NULL THEN 'cancelled'
  WHEN ${LEDGER_SIGN} <> 0 THEN
    CASE ${BALANCE_PAISE}
      WHEN 0 THEN 'paid' WHEN documents.grand_total_paise THEN 'open' ELSE 'partial' END
  WHEN NOT EXISTS (
    SELECT 1 FROM document_lines
    WHERE document_lines.document_id = documents.id AND ${PENDING_QUANTITY_MILLI} > 0)
    THEN 'converted'
  WHEN EXISTS (
    SELECT 1 FROM documents linked
    WHERE linked.source_document_id = documents.id AND linked.cancelled_at IS NULL)
    THEN 'partlyConverted'
  ELSE 'open' END)`

/** The total of a bill's live returns and notes. */
export const RETURNED_PAISE = sql<number>`coalesce((
  SELECT sum(linked.grand_total_paise) FROM documents linked
  WHERE linked.source_document_id = documents.id AND linked.cancelled_at IS NULL
    AND linked.type IN ${RETURN_TYPES}), 0)`

/** True for a bill with a balance whose due date is before `today`. */
export function isOverdueOn(today: BusinessDate): SQL {
  return sql`EXISTS (
    SELECT 1 FROM ledger_entries entry
    WHERE entry.id = documents.id AND entry.remaining_paise > 0 AND entry.due_date < ${today})`
}
