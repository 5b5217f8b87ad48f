import { sql } from 'drizzle-orm'

import { sumIntegers } from '@/db/sql-helpers'
import { loadPartyStatement, type StatementRow } from '@/features/parties/party-statement'
import { getLedgerRowTitle } from '@/features/payments/ledger-rows'
import { translate } from '@/i18n/translate'

import type { Report, ReportRow } from '../report-types'
import { selectPartyBalances } from '../sources/balance-rows'
import { SALES_TYPES, selectDocuments } from '../sources/document-rows'
import { selectPayments } from '../sources/money-rows'
import { isInScope } from '../sources/report-sql'

function describeSource(row: StatementRow): ReportRow {
  switch (row.sourceType) {
    case 'opening_balance':
      return { entry: getLedgerRowTitle(row) }
    case 'payment':
      return { recordType: 'payment', entry: getLedgerRowTitle(row), number: row.paymentReference }
    default:
      return {
        recordType: 'document',
        entry: translate(`common.documentType.${row.sourceType}`),
        number: row.number,
      }
  }
}

function convertStatementRow(row: StatementRow): ReportRow {
  return {
    ...describeSource(row),
    recordId: row.id,
    date: row.date,
    debitPaise: Math.max(row.balanceChangePaise, 0),
    creditPaise: Math.max(-row.balanceChangePaise, 0),
    amountPaise: row.balanceChangePaise,
    netBalancePaise: row.balanceChangePaise,
    balancePaise: row.balancePaise,
  }
}

export const partyStatement: Report = {
  id: 'party-statement',
  period: 'fiscalYear',
  partyFilter: 'required',
  columns: ['date', 'entry', 'number', 'debitPaise', 'creditPaise', 'balancePaise'],
  headline: ['netBalancePaise', 'debitPaise', 'creditPaise'],
  layout: {
    section: ['date'],
    title: 'entry',
    subtitle: ['number'],
    value: 'amountPaise',
    valueDetail: 'balancePaise',
    details: [],
  },
  hasFixedOrder: true,
  order: sql`rowIndex`,
  async loadRows(context, { party, range, storeIds }) {
    if (party === null) return []
    const statement = await loadPartyStatement(context, party.id, range, storeIds)
    const rows = statement.rows.map(convertStatementRow)
    const balancePaise = statement.openingBalancePaise
    if (balancePaise === 0) return rows
    const entry = translate('reports.entryTypes.brought_forward')
    return [{ date: range.from, entry, balancePaise, netBalancePaise: balancePaise }, ...rows]
  },
}

export const partyBalances: Report = {
  id: 'party-balances',
  period: 'fiscalYear',
  columns: [
    'party',
    'phone',
    'openingBalancePaise',
    'debitPaise',
    'creditPaise',
    'toCollectPaise',
    'toPayPaise',
  ],
  headline: ['toCollectPaise', 'toPayPaise', 'partyCount'],
  layout: {
    title: 'party',
    subtitle: ['phone'],
    value: 'netBalancePaise',
    details: ['openingBalancePaise', 'debitPaise', 'creditPaise'],
  },
  order: sql`abs(netBalancePaise) DESC, recordId`,
  buildQuery: (scope) => sql`
    SELECT 'party' AS recordType, partyId AS recordId, name AS party, phone, 1 AS partyCount,
      netBalancePaise - debitPaise + creditPaise AS openingBalancePaise, debitPaise, creditPaise,
      netBalancePaise, max(netBalancePaise, 0) AS toCollectPaise,
      max(-netBalancePaise, 0) AS toPayPaise
    FROM (
      SELECT partyId, netBalancePaise,
        ${sumIntegers(sql`max(balance_change_paise, 0)`)} AS debitPaise,
        ${sumIntegers(sql`max(-balance_change_paise, 0)`)} AS creditPaise
      FROM (${selectPartyBalances(scope)})
      LEFT JOIN ledger_entries entry ON party_id = partyId AND ${isInScope('entry', scope)}
      GROUP BY partyId)
    LEFT JOIN parties ON id = partyId
    WHERE netBalancePaise <> 0 OR debitPaise > 0 OR creditPaise > 0`,
}

export const partyGroupSummary: Report = {
  id: 'party-group-summary',
  period: 'month',
  columns: ['groupName', 'partyCount', 'netSalesPaise', 'receivedPaise', 'netBalancePaise'],
  headline: ['netSalesPaise', 'partyCount', 'receivedPaise'],
  layout: { title: 'groupName', value: 'netSalesPaise' },
  chart: { kind: 'rowShares', column: 'netSalesPaise' },
  order: sql`netSalesPaise DESC, groupId`,
  buildQuery: (scope) => sql`
    WITH figures (partyId, partyCount, netSalesPaise, receivedPaise, netBalancePaise) AS (
      SELECT id, 1, 0, 0, 0 FROM parties
      WHERE business_id = ${scope.businessId} AND deleted_at IS NULL
      UNION ALL
      SELECT partyId, 0, sign * taxablePaise, 0, 0 FROM (${selectDocuments(scope, SALES_TYPES)})
      UNION ALL
      SELECT partyId, 0, 0, receivedPaise, 0 FROM (${selectPayments(scope)})
      UNION ALL
      SELECT partyId, 0, 0, 0, netBalancePaise FROM (${selectPartyBalances(scope)})
    )
    SELECT party_groups.id AS groupId, party_groups.name AS groupName,
      sum(partyCount) AS partyCount, sum(netSalesPaise) AS netSalesPaise,
      sum(receivedPaise) AS receivedPaise, sum(netBalancePaise) AS netBalancePaise
    FROM figures
    LEFT JOIN parties ON parties.id = partyId
    LEFT JOIN party_groups ON party_groups.id = parties.group_id AND party_groups.deleted_at IS NULL
    GROUP BY party_groups.id`,
}
