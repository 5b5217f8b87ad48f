import { and, between, desc, eq, isNull, or, sql, type SQL } from 'drizzle-orm'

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

export interface ExpenseRow {
  expense: Expense
  /** Null until the category has reached this phone. */
  categoryName: string | null
}

export interface ExpenseTotals {
  /** What was paid, including tax. */
  amountPaise: number
  inputCreditPaise: number
}

export type ExpenseCursor = Pick<Expense, 'date' | 'id'>

/** Newest first. */
export async function listExpensePage(
  context: ServiceContext,
  filter: ExpenseFilter,
  cursor: ExpenseCursor | null,
): Promise<Page<ExpenseRow, ExpenseCursor>> {
  const range = { from: filter.range.from, to: cursor?.date ?? filter.range.to }
  const rows = await context.database
    .select({ expense: expenses, categoryName: expenseCategories.name })
    .from(expenses)
    .leftJoin(expenseCategories, HAS_CATEGORY)
    .where(
      and(
        matchesFilter(context, { ...filter, range }),
        cursor
          ? sql`(${expenses.date}, ${expenses.id}) < (${cursor.date}, ${cursor.id})`
          : undefined,
      ),
    )
    .orderBy(desc(expenses.date), desc(expenses.id))
    .limit(PAGE_SIZE)
  return createPage(rows, ({ expense }) => ({ date: expense.date, id: expense.id }))
}

export async function getExpenseTotals(
  context: ServiceContext,
  filter: ExpenseFilter,
): Promise<ExpenseTotals> {
  const [totals] = await context.database
    .select({
      amountPaise: sumIntegers(expenses.amountPaise),
      inputCreditPaise: sumIntegers(TAX_PAISE, eq(expenses.hasInputCredit, true)),
    })
    .from(expenses)
    .leftJoin(expenseCategories, HAS_CATEGORY)
    .where(matchesFilter(context, filter))
  return totals!
}

function matchesFilter(
  context: ServiceContext,
  { storeIds, range, categoryId, searchText }: ExpenseFilter,
): SQL | undefined {
  const searchedColumns = [expenseCategories.name, expenses.note, expenses.billNumber]
  return and(
    eq(expenses.businessId, context.businessId),
    between(expenses.date, range.from, range.to),
    isOneOf(expenses.storeId, storeIds),
    isNull(expenses.cancelledAt),
    categoryId ? eq(expenses.categoryId, categoryId) : undefined,
    searchText
      ? or(...searchedColumns.map((column) => containsText(column, searchText)))
      : undefined,
  )
}
