import { sql, type SQL } from 'drizzle-orm'

import { isInScope, selectName, type ReportScope } from './report-sql'

/** One row per payment that counts: a cancelled or superseded one has no ledger entry. */
export function selectPayments(scope: ReportScope): SQL {
  return sql`
    SELECT 'payment' AS recordType, payment.id AS recordId, payment.date, payment.direction,
      payment.party_id AS partyId, ${selectName('parties', sql`payment.party_id`)} AS party,
      payment.mode, payment.reference, payment.amount_paise AS amountPaise,
      iif(payment.direction = 'in', payment.amount_paise, 0) AS receivedPaise,
      iif(payment.direction = 'out', payment.amount_paise, 0) AS paidPaise,
      payment.amount_paise - entry.remaining_paise AS allocatedPaise
    FROM payments payment CROSS JOIN ledger_entries entry ON entry.id = payment.id
    WHERE ${isInScope('payment', scope)}`
}

/** One row per expense. Its cost leaves out GST that the business claims as input credit. */
export function selectExpenses(scope: ReportScope): SQL {
  return sql`
    SELECT 'expense' AS recordType, id AS recordId, date, store_id AS storeId, mode, note,
      category_id AS categoryId, ${selectName('expense_categories', sql`category_id`)} AS category,
      taxable_paise AS taxablePaise, cgst_paise + sgst_paise + igst_paise AS taxPaise,
      amount_paise AS paidPaise, iif(has_input_credit, taxable_paise, amount_paise) AS costPaise
    FROM expenses
    WHERE ${isInScope('expenses', scope)} AND cancelled_at IS NULL`
}

/** One row per payment or expense. */
export function selectMoneyMovements(scope: ReportScope): SQL {
  return sql`
    SELECT date, mode, receivedPaise, paidPaise, 0 AS expensesPaise FROM (${selectPayments(scope)})
    UNION ALL
    SELECT date, mode, 0, 0, paidPaise FROM (${selectExpenses(scope)})`
}
