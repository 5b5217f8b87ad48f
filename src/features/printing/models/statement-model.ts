import { compact, sumBy } from 'es-toolkit'

import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import {
  loadPartyStatement,
  type PartyStatement,
  type StatementRow,
} from '@/features/parties/party-statement'
import { getLedgerRowTitle } from '@/features/payments/ledger-rows'
import { requireRecord } from '@/features/sync/record-repository'
import { formatDate, formatPeriod } from '@/i18n/date-format'
import { translate } from '@/i18n/translate'
import { ALL_TIME, type DateRange } from '@/lib/date-ranges'
import { formatAmount } from '@/lib/number-format'

import { buildUpiRequest, describeParty, loadBaseModel } from './base-model'
import {
  buildFields,
  buildTable,
  type PrintModel,
  type PrintTable,
  type PrintTotal,
} from './print-model'

export async function loadStatementModel(
  context: ServiceContext,
  partyId: string,
  range: DateRange,
  storeIds: readonly string[],
): Promise<PrintModel> {
  const business = await requireRecord(context.database, 'business', context.businessId)
  const statement = await loadPartyStatement(context, partyId, range, storeIds)
  const title = translate('printing.statement.title')
  return {
    ...(await loadBaseModel(context.database, business)),
    title,
    fileTitle: `${title} ${statement.party.name}`,
    date: formatDate(getToday(context)),
    recipientHeading: translate('printing.statement.account'),
    recipient: describeParty(statement.party),
    fields: buildFields([
      ['common.period.title', formatPeriod(range.from === ALL_TIME.from ? 'allTime' : range)],
      [
        'printing.statement.opening',
        statement.openingBalancePaise !== 0 && formatBalance(statement.openingBalancePaise),
      ],
    ]),
    table: statement.rows.length > 0 ? buildEntryTable(statement.rows) : null,
    footnotes: [translate('printing.statement.legend')],
    totals: listTotals(statement),
    // The closing balance of a past period may have been paid since.
    upi:
      range.to >= getToday(context)
        ? buildUpiRequest(business, statement.closingBalancePaise)
        : null,
  }
}

/** A positive balance, which the party owes, is a debit in the business's books. */
function formatBalance(balancePaise: number): string {
  if (balancePaise === 0) return formatAmount(0)
  return `${formatAmount(Math.abs(balancePaise))} ${balancePaise > 0 ? 'Dr' : 'Cr'}`
}

function getDebitPaise(row: StatementRow): number {
  return Math.max(row.balanceChangePaise, 0)
}

function getCreditPaise(row: StatementRow): number {
  return Math.max(-row.balanceChangePaise, 0)
}

function formatUnlessZero(amountPaise: number): string {
  return amountPaise === 0 ? '' : formatAmount(amountPaise)
}

function describeEntry(row: StatementRow): string {
  return compact([getLedgerRowTitle(row), row.paymentReference]).join(', ')
}

function buildEntryTable(rows: StatementRow[]): PrintTable {
  return buildTable(
    rows,
    [
      { label: translate('common.date'), kind: 'code', formatCell: (row) => formatDate(row.date) },
      {
        label: translate('printing.statement.particulars'),
        kind: 'text',
        formatCell: describeEntry,
      },
      {
        label: translate('printing.statement.debit'),
        kind: 'numeric',
        formatCell: (row) => formatUnlessZero(getDebitPaise(row)),
      },
      {
        label: translate('printing.statement.credit'),
        kind: 'numeric',
        formatCell: (row) => formatUnlessZero(getCreditPaise(row)),
      },
      {
        label: translate('printing.balance'),
        kind: 'numeric',
        formatCell: (row) => formatBalance(row.balancePaise),
      },
    ],
    (row) => [
      { label: describeEntry(row), value: '' },
      { label: formatDate(row.date), value: formatBalance(row.balanceChangePaise) },
    ],
  )
}

function listTotals({ rows, closingBalancePaise }: PartyStatement): PrintTotal[] {
  return [
    ...buildFields([
      ['printing.statement.debit', formatAmount(sumBy(rows, getDebitPaise))],
      ['printing.statement.credit', formatAmount(sumBy(rows, getCreditPaise))],
    ]),
    {
      label: translate('printing.statement.closing'),
      value: `₹${formatBalance(closingBalancePaise)}`,
      emphasis: 'total',
    },
  ]
}
