import { sql, type SQL } from 'drizzle-orm'

import { isInStores, selectName, type ReportScope } from './report-sql'

/** One row per allocation that takes effect. */
export const APPLIED_ALLOCATIONS = sql`
  SELECT credit_id AS creditId, debit_id AS debitId, applied_paise AS appliedPaise
  FROM allocations CROSS JOIN applied_allocations ON allocation_id = allocations.id`

/** One row per party, with its balance on the range's last day, worked back from today's. */
export function selectPartyBalances(scope: ReportScope): SQL {
  return sql`
    SELECT party_id AS partyId, sum(balance_paise) - (
        SELECT coalesce(sum(balance_change_paise), 0) FROM ledger_entries entry
        WHERE entry.party_id = balance.party_id AND entry.date > ${scope.range.to}
          AND ${isInStores('entry', scope)}
      ) AS netBalancePaise
    FROM party_balances balance
    WHERE ${isInStores('balance', scope)}
    GROUP BY party_id`
}

/**
 * One row per ledger entry that was not settled on the range's last day. What remained then is
 * what remains today, plus whatever later entries have settled.
 */
export function selectOpenEntries(scope: ReportScope): SQL {
  const isLater = sql`business_id = ${scope.businessId} AND date > ${scope.range.to}`
  return sql`
    WITH later AS (
      SELECT id FROM documents WHERE ${isLater}
      UNION ALL SELECT id FROM payments WHERE ${isLater}
      UNION ALL SELECT id FROM opening_balances WHERE ${isLater}
    ), unsettled AS (
      SELECT id, remaining_paise AS paise FROM ledger_entries
      WHERE business_id = ${scope.businessId} AND remaining_paise > 0
      UNION ALL
      SELECT debitId, appliedPaise FROM later CROSS JOIN (${APPLIED_ALLOCATIONS}) ON creditId = id
      UNION ALL
      SELECT creditId, appliedPaise FROM later CROSS JOIN (${APPLIED_ALLOCATIONS}) ON debitId = id
    )
    SELECT
      CASE entry.source_type
        WHEN 'opening_balance' THEN 'party' WHEN 'payment' THEN 'payment' ELSE 'document'
      END AS recordType,
      iif(entry.source_type = 'opening_balance', entry.party_id, entry.id) AS recordId,
      entry.id AS entryId, entry.source_type AS type, entry.ledger_type AS ledgerType, entry.role,
      (SELECT number FROM documents WHERE documents.id = entry.id) AS number,
      entry.party_id AS partyId, ${selectName('parties', sql`entry.party_id`)} AS party,
      entry.date, entry.due_date AS dueDate, entry.amount_paise AS amountPaise,
      sum(unsettled.paise) AS remainingPaise
    FROM unsettled CROSS JOIN ledger_entries entry ON entry.id = unsettled.id
    WHERE ${isInStores('entry', scope)} AND entry.date <= ${scope.range.to}
      AND entry.party_id IS NOT NULL
    GROUP BY entry.id`
}
