import { and, between, eq, isNull, lt, sql } from 'drizzle-orm'
import { range } from 'es-toolkit'

import { documents, ledgerEntries, payments, type PaymentMode } from '@/db/schema'
import { isOneOf, sumIntegers } from '@/db/sql-helpers'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { listDocumentTypes } from '@/features/documents/document-rules'
import { LEDGER_SIGN } from '@/features/documents/document-sql'
import { IS_OPEN_ENTRY } from '@/features/payments/ledger-repository'
import type { DateRange } from '@/lib/date-ranges'
import { addDaysToDate, countDaysBetween, type BusinessDate } from '@/lib/dates'

const DUE_SOON_DAY_COUNT = 7

export interface DailySales {
  date: BusinessDate
  /** Invoices less returns and notes, with tax, as the Bills list totals them. */
  totalPaise: number
}

export interface DueTotals {
  overdueSalesPaise: number
  /** Includes purchase bills that are already overdue. */
  purchasesDueSoonPaise: number
}

/** Returns one entry per day of `dateRange`, days without sales included. */
export async function listDailySales(
  context: ServiceContext,
  storeIds: readonly string[],
  dateRange: DateRange,
): Promise<DailySales[]> {
  const rows = await context.reportDatabase
    .select({
      date: documents.date,
      totalPaise: sumIntegers(sql`${LEDGER_SIGN} * ${documents.grandTotalPaise}`),
    })
    .from(documents)
    .where(
      and(
        eq(documents.businessId, context.businessId),
        between(documents.date, dateRange.from, dateRange.to),
        isOneOf(documents.storeId, storeIds),
        isOneOf(documents.type, listDocumentTypes('sales')),
        isNull(documents.cancelledAt),
      ),
    )
    .groupBy(documents.date)
  const totalsByDate = new Map(rows.map((row) => [row.date, row.totalPaise]))
  return range(countDaysBetween(dateRange.from, dateRange.to) + 1)
    .map((dayIndex) => addDaysToDate(dateRange.from, dayIndex))
    .map((date) => ({ date, totalPaise: totalsByDate.get(date) ?? 0 }))
}

export async function getDueTotals(
  context: ServiceContext,
  storeIds: readonly string[],
): Promise<DueTotals> {
  const { remainingPaise, sourceType, dueDate } = ledgerEntries
  const today = getToday(context)
  const [totals] = await context.reportDatabase
    .select({
      overdueSalesPaise: sumIntegers(
        remainingPaise,
        and(eq(sourceType, 'invoice'), lt(dueDate, today)),
      ),
      purchasesDueSoonPaise: sumIntegers(
        remainingPaise,
        and(eq(sourceType, 'purchase_bill'), lt(dueDate, addDaysToDate(today, DUE_SOON_DAY_COUNT))),
      ),
    })
    .from(ledgerEntries)
    .where(
      and(
        IS_OPEN_ENTRY,
        eq(ledgerEntries.businessId, context.businessId),
        isOneOf(ledgerEntries.storeId, storeIds),
      ),
    )
  return totals!
}

/** What the signed-in user received today less what they refunded, for the modes that they used. */
export function listOwnCollection(
  context: ServiceContext,
  storeIds: readonly string[],
): Promise<{ mode: PaymentMode; amountPaise: number }[]> {
  return context.reportDatabase
    .select({
      mode: payments.mode,
      amountPaise: sumIntegers(sql`-${ledgerEntries.balanceChangePaise}`),
    })
    .from(payments)
    .innerJoin(ledgerEntries, eq(ledgerEntries.id, payments.id))
    .where(
      and(
        eq(payments.businessId, context.businessId),
        eq(payments.date, getToday(context)),
        isOneOf(payments.storeId, storeIds),
        eq(payments.ledgerType, 'sales'),
        eq(payments.createdBy, context.userId),
      ),
    )
    .groupBy(payments.mode)
}
