import { chunk, compact } from 'es-toolkit'

import type { Business } from '@/db/schema'
import { formatUnitPrice, isTaxAdded } from '@/features/items/item-format'
import { translate } from '@/i18n/translate'
import { html, type Html } from '@/lib/html'
import { formatMoneyShort } from '@/lib/number-format'
import { RuleError } from '@/lib/rule-error'

import type { PrintPage } from '../print-page'
import { encodeBarcode } from './barcode-bars'
import type { BarcodedItem } from './barcode-service'

export const LABELS_PER_SHEET = [24, 40, 65] as const
type LabelsPerSheet = (typeof LABELS_PER_SHEET)[number]

interface SheetLayout {
  columnCount: number
  widthMm: number
  heightMm: number
  columnGapMm: number
}

/** Avery L7159, L7654 and L7651, which other makers copy. Each grid is centred on the sheet. */
export const SHEET_LAYOUTS: Record<LabelsPerSheet, SheetLayout> = {
  24: { columnCount: 3, widthMm: 63.5, heightMm: 33.9, columnGapMm: 2.5 },
  40: { columnCount: 4, widthMm: 45.7, heightMm: 25.4, columnGapMm: 2.6 },
  65: { columnCount: 5, widthMm: 38.1, heightMm: 21.2, columnGapMm: 2.5 },
}

const A4_HEIGHT_MM = 297
const QUIET_ZONE_MODULES = 12
/** Retail scanners do not read narrower bars reliably. */
const MIN_MODULE_WIDTH_MM = 0.19

export interface LabelOptions {
  labelsPerSheet: LabelsPerSheet
  /** The labels already peeled off the first sheet. */
  skippedCount: number
  showsPrice: boolean
}

export function buildLabelPage(
  business: Business,
  rows: readonly { item: BarcodedItem; count: number }[],
  options: LabelOptions,
): PrintPage {
  const labels = [
    ...Array<Html>(options.skippedCount).fill(html`<div></div>`),
    ...rows.flatMap(({ item, count }) =>
      Array<Html>(count).fill(renderLabel(business, item, options)),
    ),
  ]
  const sheets = chunk(labels, options.labelsPerSheet)
  return {
    title: translate('printing.labels.title'),
    body: html`${sheets.map((sheetLabels) => html`<section>${sheetLabels}</section>`)}`,
    css: buildSheetCss(options.labelsPerSheet),
    marginMm: 0,
  }
}

function renderLabel(business: Business, item: BarcodedItem, options: LabelOptions): Html {
  return html`<figure>
    <strong>${item.name}</strong>
    ${renderBars(item, SHEET_LAYOUTS[options.labelsPerSheet].widthMm)}
    <p>${item.barcode}</p>
    ${options.showsPrice && html`<strong>${formatPrices(business, item)}</strong>`}
  </figure>`
}

function renderBars({ barcode, name }: BarcodedItem, labelWidthMm: number): Html {
  const bars = encodeBarcode(barcode)
  if (bars === null) throw new RuleError('printing.labels.invalidBarcode', { name })
  const moduleCount = bars.length + 2 * QUIET_ZONE_MODULES
  if (labelWidthMm / moduleCount < MIN_MODULE_WIDTH_MM)
    throw new RuleError('printing.labels.barcodeTooLong', { name })

  const path = Array.from(bars.matchAll(/1+/g), (bar) => `M${bar.index} 0v1h${bar[0].length}v-1z`)
  return html`<svg viewBox="-${QUIET_ZONE_MODULES} 0 ${moduleCount} 1" preserveAspectRatio="none">
    <path d="${path}" />
  </svg>`
}

function formatPrices(business: Business, item: BarcodedItem): string {
  const taxSuffix = isTaxAdded(item, business) ? ' + GST' : ''
  const salePrice = formatUnitPrice(item.salePricePaise, item.unit) + taxSuffix
  return compact([
    item.mrpPaise !== null && `MRP ${formatMoneyShort(item.mrpPaise)}`,
    item.salePricePaise > 0 && item.salePricePaise !== item.mrpPaise && salePrice,
  ]).join(' · ')
}

function buildSheetCss(labelsPerSheet: LabelsPerSheet): string {
  const { columnCount, widthMm, heightMm, columnGapMm } = SHEET_LAYOUTS[labelsPerSheet]
  const topMarginMm = (A4_HEIGHT_MM - (labelsPerSheet / columnCount) * heightMm) / 2
  return `
    section {
      display: grid; grid: auto-flow ${heightMm}mm / repeat(${columnCount}, ${widthMm}mm);
      justify-content: center; column-gap: ${columnGapMm}mm; width: 210mm; padding-top: ${topMarginMm}mm;
    }
    section + section { break-before: page; }
    figure {
      display: flex; flex-direction: column; padding: 1.5mm 0; overflow: hidden;
      font-size: ${heightMm / 9}mm; line-height: 1.35; color: #000; text-align: center;
    }
    svg { flex: 1; min-height: 0; }
    strong, p { flex: none; padding: 0 2mm; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
    p { margin-top: 0.3mm; font-size: 0.85em; }
  `
}
