import { and, eq, gt, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { matchesDatePage, orderNewestFirst, type DateCursor } from '@/db/date-paging'
import {
  allocations,
  appliedAllocations,
  documents,
  ledgerEntries,
  parties,
  payments,
  type Party,
  type Payment,
  type PaymentDirection,
  type PaymentMode,
} from '@/db/schema'
import { containsText, isOneOf, sumIntegers } from '@/db/sql-helpers'
import { requireBusinessRecord } from '@/features/businesses/business-record'
import type { ServiceContext } from '@/features/businesses/service-context'
import { isVisibleLedger } from '@/features/parties/party-visibility'
import { findRecord } from '@/features/sync/record-repository'
import type { DateRange } from '@/lib/date-ranges'
import { createPage, PAGE_SIZE, type Page } from '@/lib/paging'

import { findLedgerEntry, OLDEST_FIRST } from './ledger-repository'
import { selectLedgerRows, type LedgerRow } from './ledger-rows'

export interface PaymentFilter {
  storeIds: readonly string[]
  range: DateRange
  direction?: PaymentDirection | null
  mode?: PaymentMode | null
  /** Matches the party's name or the reference. */
  searchText?: string
}

export interface PaymentSummary {
  payment: Payment
  partyName: string | null
  walkInDocumentNumber: string | null
  /** Null for a cancelled payment. */
  unallocatedPaise: number | null
}

export interface PaymentTotals {
  inPaise: number
  outPaise: number
}

export interface SettledRow extends LedgerRow {
  appliedPaise: number
}

export interface PaymentDetail {
  payment: Payment
  party: Party | null
  isCancelled: boolean
  unallocatedPaise: number
  settledRows: SettledRow[]
}

/** Newest first. It omits the payments that a walk-in bill's edit or cancellation replaced. */
export async function listPaymentPage(
  context: ServiceContext,
  filter: PaymentFilter,
  cursor: DateCursor | null,
): Promise<Page<PaymentSummary, DateCursor>> {
  const rows = await context.database
    .select({
      payment: payments,
      partyName: parties.name,
      walkInDocumentNumber: documents.number,
      unallocatedPaise: ledgerEntries.remainingPaise,
    })
    .from(payments)
    .leftJoin(ledgerEntries, eq(ledgerEntries.id, payments.id))
    .leftJoin(parties, eq(parties.id, payments.partyId))
    .leftJoin(documents, eq(documents.id, payments.walkInDocumentId))
    .where(
      and(
        matchesFilter(context, filter, cursor),
        or(isNotNull(ledgerEntries.id), isNull(payments.walkInDocumentId)),
      ),
    )
    .orderBy(...orderNewestFirst(payments))
    .limit(PAGE_SIZE)
  return createPage(rows, ({ payment }) => payment)
}

export async function getPaymentTotals(
  context: ServiceContext,
  filter: PaymentFilter,
): Promise<PaymentTotals> {
  const [totals] = await context.reportDatabase
    .select({
      inPaise: sumIntegers(payments.amountPaise, eq(payments.direction, 'in')),
      outPaise: sumIntegers(payments.amountPaise, eq(payments.direction, 'out')),
    })
    .from(payments)
    .innerJoin(ledgerEntries, eq(ledgerEntries.id, payments.id))
    .where(matchesFilter(context, filter, null))
  return totals!
}

export async function loadPaymentDetail(
  context: ServiceContext,
  paymentId: string,
): Promise<PaymentDetail> {
  const { database, businessId } = context
  const payment = await requireBusinessRecord(database, businessId, 'payment', paymentId)
  const entry = await findLedgerEntry(database, paymentId)
  return {
    payment,
    party: payment.partyId === null ? null : await findRecord(database, 'party', payment.partyId),
    isCancelled: entry === null,
    unallocatedPaise: entry?.remainingPaise ?? 0,
    settledRows: await listSettledRows(context, paymentId),
  }
}

/** The entries that the payment or document `entryId` settles, or is settled by. */
export async function listSettledRows(
  { database }: { database: Executor },
  entryId: string,
): Promise<SettledRow[]> {
  const { creditId, debitId } = allocations
  const otherId = sql<string>`iif(${creditId} = ${entryId}, ${debitId}, ${creditId})`
  const shares = await database
    .select({ otherId, appliedPaise: sumIntegers(appliedAllocations.appliedPaise) })
    .from(allocations)
    .innerJoin(appliedAllocations, eq(appliedAllocations.allocationId, allocations.id))
    .where(
      and(or(eq(creditId, entryId), eq(debitId, entryId)), gt(appliedAllocations.appliedPaise, 0)),
    )
    .groupBy(creditId, debitId)
  const appliedById = new Map(shares.map((share) => [share.otherId, share.appliedPaise]))
  const rows = await selectLedgerRows(database, {
    where: isOneOf(ledgerEntries.id, appliedById.keys()),
    orderBy: OLDEST_FIRST,
  })
  return rows.map((row) => ({ ...row, appliedPaise: appliedById.get(row.id)! }))
}

function matchesFilter(
  context: ServiceContext,
  { storeIds, range, direction, mode, searchText }: PaymentFilter,
  cursor: DateCursor | null,
): SQL | undefined {
  return and(
    eq(payments.businessId, context.businessId),
    matchesDatePage(payments, range, cursor),
    isOneOf(payments.storeId, storeIds),
    isVisibleLedger(context.membership, payments.ledgerType),
    direction ? eq(payments.direction, direction) : undefined,
    mode ? eq(payments.mode, mode) : undefined,
    searchText ? matchesSearch(searchText) : undefined,
  )
}

function matchesSearch(searchText: string): SQL | undefined {
  const partyIds = sql`SELECT id FROM ${parties} WHERE ${containsText(parties.name, searchText)}`
  return or(sql`${payments.partyId} IN (${partyIds})`, containsText(payments.reference, searchText))
}
