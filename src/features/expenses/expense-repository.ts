import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm'

import { matchesDatePage, orderNewestFirst, type DateCursor } from '@/db/date-paging'
import { expenseCategories, expenses, type Expense } from '@/db/schema'
import { containsText, isOneOf, sumIntegers } from '@/db/sql-helpers'
import type { ServiceContext } from '@/features/businesses/service-context'
import type { DateRange } from '@/lib/date-ranges'
import { createPage, PAGE_SIZE, type Page } from '@/lib/paging'

const TAX_PAISE = sql`${expenses.cgstPaise} + ${expenses.sgstPaise} + ${expenses.igstPaise}`
const HAS_CATEGORY = eq(expenseCategories.id, expenses.categoryId)

export interface ExpenseFilter {
  storeIds: readonly string[]
  range: DateRange
  categoryId?: string | null
  /** Matches the category, note or bill number. */
  searchText?: string
}

export interface ExpenseSummary {
  expense: Expense
  /** Null until the category has reached this phone. */
  categoryName: string | null
}

export interface ExpenseTotals {
  /** What was paid, including tax. */
  amountPaise: number
  inputCreditPaise: number
}

/** Newest first. */
export async function listExpensePage(
  context: ServiceContext,
  filter: ExpenseFilter,
  cursor: DateCursor | null,
): Promise<Page<ExpenseSummary, DateCursor>> {
  const rows = await context.database
    .select({ expense: expenses, categoryName: expenseCategories.name })
    .from(expenses)
    .leftJoin(expenseCategories, HAS_CATEGORY)
    .where(matchesFilter(context, filter, cursor))
    .orderBy(...orderNewestFirst(expenses))
    .limit(PAGE_SIZE)
  return createPage(rows, ({ expense }) => expense)
}

export async function getExpenseTotals(
  context: ServiceContext,
  filter: ExpenseFilter,
): Promise<ExpenseTotals> {
  const [totals] = await context.reportDatabase
    .select({
      amountPaise: sumIntegers(expenses.amountPaise),
      inputCreditPaise: sumIntegers(TAX_PAISE, eq(expenses.hasInputCredit, true)),
    })
    .from(expenses)
    .leftJoin(expenseCategories, HAS_CATEGORY)
    .where(matchesFilter(context, filter, null))
  return totals!
}

function matchesFilter(
  context: ServiceContext,
  { storeIds, range, categoryId, searchText }: ExpenseFilter,
  cursor: DateCursor | null,
): SQL | undefined {
  const searchedColumns = [expenseCategories.name, expenses.note, expenses.billNumber]
  return and(
    eq(expenses.businessId, context.businessId),
    matchesDatePage(expenses, range, cursor),
    isOneOf(expenses.storeId, storeIds),
    isNull(expenses.cancelledAt),
    categoryId ? eq(expenses.categoryId, categoryId) : undefined,
    searchText
      ? or(...searchedColumns.map((column) => containsText(column, searchText)))
      : undefined,
  )
}
