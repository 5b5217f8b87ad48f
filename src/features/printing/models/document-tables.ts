import { compact, groupBy } from 'es-toolkit'

import type { DocumentCharge, DocumentLine, TradeDocument } from '@/db/schema'
import { getLocalTaxName } from '@/features/gst/states'
import { getTaxPaise, getTotalPaise, sumTaxAmounts } from '@/features/gst/tax-amounts'
import { formatUnitQuantity } from '@/features/items/units'
import { translate } from '@/i18n/translate'
import { formatAmount, formatMoney, formatPercent, formatQuantity } from '@/lib/number-format'

import {
  buildTable,
  type ColumnDefinition,
  type PrintColumn,
  type ReceiptField,
  type PrintTable,
} from './print-model'

interface TaxHead {
  name: string
  amountField: 'cgstPaise' | 'sgstPaise' | 'igstPaise'
  /** This head's fraction of the GST rate. */
  rateShare: number
}

/** Returns the heads under which `document` charges tax: none, IGST, or CGST with SGST or UTGST. */
export function listTaxHeads(document: TradeDocument): TaxHead[] {
  if (getTaxPaise(document) === 0) return []
  if (document.igstPaise > 0) return [{ name: 'IGST', amountField: 'igstPaise', rateShare: 1 }]
  return [
    { name: 'CGST', amountField: 'cgstPaise', rateShare: 0.5 },
    { name: getLocalTaxName(document.placeOfSupply), amountField: 'sgstPaise', rateShare: 0.5 },
  ]
}

/** Half of 0.25% needs three decimals, one more than basis points have. */
function formatHeadRate(head: TaxHead, taxRateBps: number): string {
  return `${formatQuantity(taxRateBps * head.rateShare * 10)}%`
}

type LineColumn =
  'item' | 'hsnSac' | 'quantity' | 'rate' | 'discount' | 'taxRate' | 'taxable' | 'tax' | 'amount'

interface LineCells extends Record<LineColumn, string> {
  /** True when `amount` has tax that `rate` lacks. */
  isTaxAdded: boolean
}

function hasInclusiveRate(document: TradeDocument, line: DocumentLine): boolean {
  return document.isGst && line.priceIncludesTax && line.taxRateBps > 0
}

function formatTaxCells(
  row: DocumentLine | DocumentCharge,
): Pick<LineCells, 'taxRate' | 'taxable' | 'tax' | 'amount'> {
  return {
    taxRate: formatPercent(row.taxRateBps),
    taxable: formatAmount(row.taxablePaise),
    tax: formatAmount(getTaxPaise(row)),
    amount: formatAmount(getTotalPaise(row)),
  }
}

function formatLineCells(document: TradeDocument, line: DocumentLine): LineCells {
  const discountPaise = line.lineDiscountPaise + line.billDiscountPaise
  return {
    item: line.description,
    hsnSac: line.hsnSac ?? '',
    quantity: formatUnitQuantity(line.quantityMilli, line.unit),
    rate: formatAmount(line.ratePaise) + (hasInclusiveRate(document, line) ? '*' : ''),
    discount: discountPaise > 0 ? formatAmount(discountPaise) : '',
    isTaxAdded: !line.priceIncludesTax && getTaxPaise(line) > 0,
    ...formatTaxCells(line),
  }
}

function formatChargeCells(charge: DocumentCharge): LineCells {
  return {
    item: charge.label,
    hsnSac: '',
    quantity: '',
    rate: '',
    discount: '',
    isTaxAdded: false,
    ...formatTaxCells(charge),
  }
}

function buildLineReceiptRows(cells: LineCells, isGst: boolean): ReceiptField[] {
  const details = compact([
    cells.hsnSac && `HSN ${cells.hsnSac}`,
    isGst &&
      translate(cells.isTaxAdded ? 'printing.addedTax' : 'items.gstRate', { rate: cells.taxRate }),
    cells.discount && `${translate('printing.column.discount')} ${cells.discount}`,
  ])
  const labels = compact([
    cells.item,
    details.join(', '),
    cells.quantity && `${cells.quantity} x ${cells.rate}`,
  ])
  return labels.map((label, index) => ({
    label,
    value: index === labels.length - 1 ? cells.amount : '',
    isBold: index === 0,
  }))
}

export function buildLineTable(document: TradeDocument): PrintTable {
  const { isGst } = document
  const rows = [
    ...document.lines.map((line) => formatLineCells(document, line)),
    ...document.charges.map(formatChargeCells),
  ]
  const hasDiscount = rows.some((row) => row.discount !== '')

  function defineColumn(
    name: LineColumn,
    options?: Partial<PrintColumn>,
  ): ColumnDefinition<LineCells> {
    const label = translate(`printing.column.${name}`)
    return { label, kind: 'numeric', formatCell: (row) => row[name], ...options }
  }
  return buildTable(
    rows,
    [
      { label: '#', kind: 'code', isPaperOnly: true, formatCell: (_, index) => String(index + 1) },
      defineColumn('item', { kind: 'text' }),
      rows.some((row) => row.hsnSac !== '') &&
        defineColumn('hsnSac', { kind: 'code', isPaperOnly: hasDiscount }),
      defineColumn('quantity'),
      defineColumn('rate'),
      hasDiscount && defineColumn('discount'),
      isGst && defineColumn('taxRate'),
      isGst && defineColumn('taxable'),
      isGst && defineColumn('tax', { isPaperOnly: true }),
      defineColumn('amount', { isPaperOnly: isGst }),
    ],
    (row) => buildLineReceiptRows(row, isGst),
  )
}

export function listLineFootnotes(document: TradeDocument): string[] {
  return compact([
    document.lines.some((line) => hasInclusiveRate(document, line)) &&
      translate('printing.inclusiveRateNote'),
    document.billDiscountPaise > 0 &&
      translate('printing.billDiscountNote', { amount: formatMoney(document.billDiscountPaise) }),
  ])
}

/** One row for each GST rate, with the rate and amount of each head (CGST Rule 46(l) and (m)). */
export function buildTaxSummary(document: TradeDocument): PrintTable | null {
  const heads = listTaxHeads(document)
  if (heads.length === 0) return null
  const partsByRate = groupBy([...document.lines, ...document.charges], (part) => part.taxRateBps)
  const rows = Object.entries(partsByRate).map(([taxRateBps, parts]) => ({
    taxRateBps: Number(taxRateBps),
    ...sumTaxAmounts(parts),
  }))
  type RateRow = (typeof rows)[number]

  function defineColumn(
    label: string,
    formatCell: (row: RateRow) => string,
  ): ColumnDefinition<RateRow> {
    return { label, kind: 'numeric', formatCell }
  }
  function buildReceiptRows(row: RateRow): ReceiptField[] {
    if (row.taxRateBps === 0) return []
    return heads.map((head) => ({
      label: translate('printing.taxOnValue', {
        tax: `${head.name} ${formatHeadRate(head, row.taxRateBps)}`,
        amount: formatAmount(row.taxablePaise),
      }),
      value: formatAmount(row[head.amountField]),
    }))
  }
  return buildTable(
    rows,
    [
      {
        label: translate('printing.column.taxRate'),
        kind: 'code',
        formatCell: (row) => formatPercent(row.taxRateBps),
      },
      defineColumn(translate('printing.column.taxable'), (row) => formatAmount(row.taxablePaise)),
      ...heads.flatMap((head) => [
        defineColumn(`${head.name} %`, (row) => formatHeadRate(head, row.taxRateBps)),
        defineColumn(head.name, (row) => formatAmount(row[head.amountField])),
      ]),
    ],
    buildReceiptRows,
  )
}
