import type { ServiceContext } from '@/features/businesses/service-context'
import { getLedgerRowTitle } from '@/features/payments/ledger-rows'
import { loadPaymentDetail } from '@/features/payments/payment-repository'
import { requireRecord } from '@/features/sync/record-repository'
import { formatDate } from '@/i18n/date-format'
import { translate } from '@/i18n/translate'
import { formatAmount, formatMoney } from '@/lib/number-format'

import { formatAmountInWords } from './amount-in-words'
import { describeParty, getNoPartyName, loadBaseModel } from './base-model'
import { buildFields, buildTable, type PrintModel } from './print-model'

export async function loadPaymentModel(
  context: ServiceContext,
  paymentId: string,
): Promise<PrintModel> {
  const { payment, party, isCancelled, unallocatedPaise, settledRows } = await loadPaymentDetail(
    context,
    paymentId,
  )
  const business = await requireRecord(context.database, 'business', payment.businessId)
  const title = translate(`printing.payment.title.${payment.direction}`)
  const recipient = describeParty(party ?? { name: getNoPartyName(payment.ledgerType) })
  const rows = [
    ...settledRows.map((row) => ({
      label: getLedgerRowTitle(row),
      value: formatAmount(row.appliedPaise),
    })),
    ...buildFields([
      ['printing.payment.advance', unallocatedPaise > 0 && formatAmount(unallocatedPaise)],
    ]),
  ]
  const table = buildTable(
    rows,
    [
      {
        label: translate('printing.payment.against'),
        kind: 'text',
        formatCell: (row) => row.label,
      },
      { label: translate('common.amount'), kind: 'numeric', formatCell: (row) => row.value },
    ],
    (row) => [row],
  )
  return {
    ...(await loadBaseModel(context.database, business)),
    title,
    fileTitle: `${title} ${payment.date} ${recipient.name}`,
    date: formatDate(payment.date),
    isCancelled,
    recipientHeading: translate(`printing.payment.party.${payment.direction}`),
    recipient,
    fields: buildFields([
      ['printing.payment.mode', translate(`common.paymentMode.${payment.mode}`)],
      ['printing.payment.reference', payment.reference],
    ]),
    table: rows.length > 0 ? table : null,
    totals: [
      {
        label: translate(`printing.payment.total.${payment.direction}`),
        value: formatMoney(payment.amountPaise),
        emphasis: 'total',
      },
    ],
    amountInWords: formatAmountInWords(payment.amountPaise),
  }
}
