import { and, eq, isNull, lt, ne, or, sql, type SQL } from 'drizzle-orm'

import { matchesNamePage, orderByName } from '@/db/name-paging'
import { ledgerEntries, parties, partyBalances, type LedgerType, type Party } from '@/db/schema'
import { containsText, isOneOf, sumIntegers } from '@/db/sql-helpers'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { isOpenPartyEntry } from '@/features/payments/ledger-repository'
import { createPage, PAGE_SIZE, type Page } from '@/lib/paging'
import { RuleError } from '@/lib/rule-error'

import type { BalanceSide } from './balance-side'
import { normalizePhoneSearch } from './party-phones'
import { canSeeSuppliers, isVisibleLedger, isVisibleParty } from './party-visibility'

export interface PartyCriteria {
  /** Matches the name, phone or GSTIN. */
  searchText?: string
  /** Customers for `sales`, suppliers for `purchase`. A party of type `both` matches either. */
  ledgerType?: LedgerType | null
  groupId?: string | null
}

export interface PartyFilter extends PartyCriteria {
  storeIds: readonly string[]
  balanceSide?: BalanceSide | null
  /** By default a deleted party stays listed until its balance is settled. */
  excludesDeleted?: boolean
}

export interface PartySummary {
  party: Party
  /** Positive when the party owes the business. */
  balancePaise: number
  /** What is left on sales bills past their due date. */
  overduePaise: number
}

export interface BalanceTotals {
  toCollectPaise: number
  toPayPaise: number
}

export type PartyCursor = Pick<Party, 'name' | 'id'>

export async function listPartyPage(
  context: ServiceContext,
  filter: PartyFilter,
  cursor: PartyCursor | null,
): Promise<Page<PartySummary, PartyCursor>> {
  const balance = selectBalance(context, filter.storeIds)
  const rows = await selectSummaries(
    context,
    filter.storeIds,
    and(
      matchesCriteria(filter),
      or(isNull(parties.deletedAt), filter.excludesDeleted ? undefined : sql`${balance} <> 0`),
      filter.balanceSide === 'toCollect' ? sql`${balance} > 0` : undefined,
      filter.balanceSide === 'toPay' ? sql`${balance} < 0` : undefined,
      matchesNamePage(parties, cursor),
    ),
  )
  return createPage(rows, ({ party }) => ({ name: party.name, id: party.id }))
}

/** Refuses a party of another business, and a supplier for a cashier. */
export async function requirePartySummary(
  context: ServiceContext,
  partyId: string,
  storeIds: readonly string[],
): Promise<PartySummary> {
  const [summary] = await selectSummaries(context, storeIds, eq(parties.id, partyId))
  if (!summary) throw new RuleError('errors.notFound')
  return summary
}

/** Each party is netted over `storeIds` first. Deleted parties count too. */
export async function getBalanceTotals(
  context: ServiceContext,
  storeIds: readonly string[],
  criteria: PartyCriteria = {},
): Promise<BalanceTotals> {
  const { database, businessId, membership } = context
  const partyCondition = and(isVisibleParty(membership), matchesCriteria(criteria))
  const balances = database
    .select({ paise: sumIntegers(partyBalances.balancePaise).as('paise') })
    .from(partyBalances)
    .$dynamic()
  // SQLite does not drop an unused join from an aggregate query.
  const net = (
    partyCondition ? balances.leftJoin(parties, eq(parties.id, partyBalances.partyId)) : balances
  )
    .where(
      and(
        eq(partyBalances.businessId, businessId),
        isOneOf(partyBalances.storeId, storeIds),
        isVisibleLedger(membership, partyBalances.ledgerType),
        partyCondition,
      ),
    )
    .groupBy(partyBalances.partyId)
    .as('net')
  const [totals] = await database
    .select({
      toCollectPaise: sumIntegers(net.paise, sql`${net.paise} > 0`),
      toPayPaise: sumIntegers(sql`-${net.paise}`, sql`${net.paise} < 0`),
    })
    .from(net)
  return canSeeSuppliers(membership) ? totals! : { ...totals!, toPayPaise: 0 }
}

function selectSummaries(
  context: ServiceContext,
  storeIds: readonly string[],
  condition: SQL | undefined,
): Promise<PartySummary[]> {
  const balance = selectBalance(context, storeIds)
  return context.database
    .select({
      party: parties,
      balancePaise: sql<number>`${balance}`,
      // An unallocated advance can leave more on overdue bills than the party owes.
      overduePaise: sql<number>`max(0, min(${balance}, ${selectOverdue(context, storeIds)}))`,
    })
    .from(parties)
    .where(
      and(
        eq(parties.businessId, context.businessId),
        isVisibleParty(context.membership),
        condition,
      ),
    )
    .orderBy(...orderByName(parties))
    .limit(PAGE_SIZE)
}

function selectBalance(context: ServiceContext, storeIds: readonly string[]): SQL {
  return sql`(
    SELECT ${sumIntegers(partyBalances.balancePaise)} FROM ${partyBalances}
    WHERE ${and(
      eq(partyBalances.partyId, parties.id),
      isOneOf(partyBalances.storeId, storeIds),
      isVisibleLedger(context.membership, partyBalances.ledgerType),
    )})`
}

function selectOverdue(context: ServiceContext, storeIds: readonly string[]): SQL {
  return sql`(
    SELECT ${sumIntegers(ledgerEntries.remainingPaise)} FROM ${ledgerEntries}
    WHERE ${and(
      isOpenPartyEntry(context.businessId, parties.id, storeIds),
      eq(ledgerEntries.role, 'debit'),
      eq(ledgerEntries.ledgerType, 'sales'),
      lt(ledgerEntries.dueDate, getToday(context)),
    )})`
}

function matchesCriteria({ searchText, ledgerType, groupId }: PartyCriteria): SQL | undefined {
  return and(
    searchText ? matchesSearch(searchText) : undefined,
    ledgerType === 'sales' ? ne(parties.type, 'supplier') : undefined,
    ledgerType === 'purchase' ? ne(parties.type, 'customer') : undefined,
    groupId ? eq(parties.groupId, groupId) : undefined,
  )
}

function matchesSearch(searchText: string): SQL | undefined {
  return or(
    containsText(parties.name, searchText),
    containsText(parties.phone, normalizePhoneSearch(searchText)),
    // A GSTIN starts with digits; letters alone would match parts of unrelated ones.
    /^\d\d[a-z]/i.test(searchText) ? containsText(parties.gstin, searchText) : undefined,
  )
}
