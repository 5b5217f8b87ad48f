import { keyBy } from 'es-toolkit'

import type { Store } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'
import { formatUnitQuantity } from '@/features/items/units'
import { formatTransferNumber } from '@/features/stock/transfer-number'
import { findRecord, loadRecords, requireRecord } from '@/features/sync/record-repository'
import { formatDate } from '@/i18n/date-format'
import { translate } from '@/i18n/translate'
import { RuleError } from '@/lib/rule-error'

import { describeParty, loadBaseModel } from './base-model'
import { buildFields, buildTable, type PrintModel } from './print-model'

export async function loadTransferModel(
  { database }: ServiceContext,
  entryId: string,
): Promise<PrintModel> {
  const entry = await requireRecord(database, 'stock_entry', entryId)
  const business = await requireRecord(database, 'business', entry.businessId)
  const source = await findRecord(database, 'store', entry.storeId)
  const destination = await findRecord(database, 'store', entry.destinationStoreId!)
  const items = await loadRecords(
    database,
    'item',
    entry.lines.map((line) => line.itemId),
  )
  const itemsById = keyBy(items, (item) => item.id)
  const rows = entry.lines.map(({ itemId, quantityMilli }) => {
    const item = itemsById[itemId]
    // The server can reject an item and still accept its transfer.
    if (!item) throw new RuleError('errors.notFound')
    const { name, hsnSac, unit } = item
    return { name, hsnSac, quantity: formatUnitQuantity(quantityMilli, unit) }
  })
  const number = formatTransferNumber(entryId)
  return {
    ...(await loadBaseModel(database, business)),
    title: translate('printing.transfer.title'),
    fileTitle: number,
    number,
    date: formatDate(entry.date),
    isCancelled: entry.cancelledAt !== null,
    recipientHeading: translate('printing.transfer.destination'),
    recipient: describeParty({ name: getStoreName(destination), address: destination?.address }),
    fields: buildFields([['printing.transfer.source', getStoreName(source)]]),
    table: buildTable(
      rows,
      [
        { label: translate('printing.column.item'), kind: 'text', formatCell: (row) => row.name },
        {
          label: translate('printing.column.hsnSac'),
          kind: 'code',
          formatCell: (row) => row.hsnSac ?? '',
        },
        {
          label: translate('printing.column.quantity'),
          kind: 'numeric',
          formatCell: (row) => row.quantity,
        },
      ],
      (row) => [{ label: row.name, value: row.quantity }],
    ),
    totals: [
      {
        label: translate('printing.transfer.itemCount'),
        value: String(rows.length),
        emphasis: 'total',
      },
    ],
    remarks: buildFields([['printing.notes', entry.note]]),
  }
}

/** `store` is null when the member has no access to that end of the transfer. */
function getStoreName(store: Store | null): string {
  return store?.name ?? translate('printing.transfer.otherStore')
}
