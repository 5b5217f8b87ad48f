import { and, eq, sql } from 'drizzle-orm'

import { documents, ledgerEntries, parties, type Party } from '@/db/schema'
import { sumIntegers } from '@/db/sql-helpers'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { requirePartySummary } from '@/features/parties/party-repository'
import { isOpenPartyEntry, type PartyScope } from '@/features/payments/ledger-repository'
import type { BusinessDate } from '@/lib/dates'

/** An opening balance or a refund has no due date, and is due from its own date. */
const DUE_DATE = sql`coalesce(${ledgerEntries.dueDate}, ${ledgerEntries.date})`

export interface ReminderTarget extends PartyScope {
  /** Null for a reminder of the party's whole account. */
  documentId: string | null
}

/** What a reminder asks for. */
export interface AmountDue {
  amountPaise: number
  /** The earliest, when there are several. */
  dueDate: BusinessDate
  /** Empty when part of `amountPaise` is not from a bill. */
  billNumbers: string[]
  /** The party's balance. Null in the reminder of one bill, or when it equals `amountPaise`. */
  totalBalancePaise: number | null
}

export interface ReminderDetail {
  party: Party
  /** Null when there is nothing to collect. */
  due: AmountDue | null
}

export async function loadReminderDetail(
  context: ServiceContext,
  target: ReminderTarget,
): Promise<ReminderDetail> {
  const { partyId, documentId, storeIds } = target
  const { party, balancePaise } = await requirePartySummary(context, partyId, storeIds)
  const entries = await sumEarliestEntries(context, target)
  if (!entries || balancePaise <= 0) return { party, due: null }

  // An unallocated advance can leave more on the bills than the party owes.
  const amountPaise = Math.min(entries.remainingPaise, balancePaise)
  const numbers: (string | null)[] = JSON.parse(entries.numbersJson)
  const due: AmountDue = {
    amountPaise,
    dueDate: entries.dueDate,
    billNumbers: numbers.every((number) => number !== null) ? numbers : [],
    totalBalancePaise: documentId === null && balancePaise > amountPaise ? balancePaise : null,
  }
  return { party, due }
}

/** Sums the open entries that are due by today, or if there are none, those that are due next. */
async function sumEarliestEntries(
  context: ServiceContext,
  { partyId, documentId, storeIds }: ReminderTarget,
): Promise<{ remainingPaise: number; dueDate: BusinessDate; numbersJson: string } | undefined> {
  const collectionDate = sql`max(${DUE_DATE}, ${getToday(context)})`
  const [entries] = await context.database
    .select({
      remainingPaise: sumIntegers(ledgerEntries.remainingPaise),
      dueDate: sql<BusinessDate>`min(${DUE_DATE})`,
      numbersJson: sql<string>`json_group_array(${documents.number})`,
    })
    .from(ledgerEntries)
    .leftJoin(documents, eq(documents.id, ledgerEntries.id))
    .where(
      and(
        isOpenPartyEntry(context.businessId, partyId, storeIds),
        eq(ledgerEntries.role, 'debit'),
        eq(ledgerEntries.ledgerType, 'sales'),
        documentId === null ? undefined : eq(ledgerEntries.id, documentId),
      ),
    )
    .groupBy(collectionDate)
    .orderBy(collectionDate)
    .limit(1)
  return entries
}

/** The enclosing query must select from `parties` without an alias. */
export const LAST_REMINDER_TIME = sql<number | null>`(
  SELECT sent_at FROM reminders
  WHERE reminders.party_id = parties.id AND channel <> 'local' AND status <> 'failed'
  ORDER BY sent_at DESC LIMIT 1)`

export async function findLastReminderTime(
  context: ServiceContext,
  partyId: string,
): Promise<number | null> {
  const [row] = await context.database
    .select({ timeMs: LAST_REMINDER_TIME })
    .from(parties)
    .where(eq(parties.id, partyId))
  return row?.timeMs ?? null
}
