import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import { recordColumns, taxColumns } from './columns'
import type { PaymentMode } from './enums'

export const expenses = sqliteTable(
  'expenses',
  {
    ...recordColumns,
    storeId: text().notNull(),
    categoryId: text().notNull(),
    date: text().notNull(),
    mode: text().$type<PaymentMode>().notNull(),
    /** The amount paid: taxable value plus tax. */
    amountPaise: integer().notNull(),
    isGst: integer({ mode: 'boolean' }).notNull(),
    taxRateBps: integer().notNull(),
    ...taxColumns,
    hasInputCredit: integer({ mode: 'boolean' }).notNull(),
    supplierGstin: text(),
    billNumber: text(),
    note: text(),
    cancelledAt: integer(),
  },
  (table) => [index('expenses_by_date').on(table.businessId, table.date, table.id)],
)

export const expenseCategories = sqliteTable('expense_categories', {
  ...recordColumns,
  name: text().notNull(),
  deletedAt: integer(),
})

export type Expense = typeof expenses.$inferSelect
export type ExpenseCategory = typeof expenseCategories.$inferSelect
