/** The layout of a thermal receipt, before it becomes printer text or a bitmap. */
import { compact } from 'es-toolkit'

import { translate } from '@/i18n/translate'

import type { PrintField, PrintModel, ReceiptField } from '../models/print-model'
import type { PaperWidthMm } from '../printer-settings'

export interface TextRow {
  kind: 'text'
  text: string
  /** Aligned to the right edge. */
  value: string
  isCentered?: boolean
  isBold?: boolean
  isLarge?: boolean
}

export type ReceiptRow =
  TextRow | { kind: 'rule' } | { kind: 'logo'; uri: string } | { kind: 'qr'; content: string }

type TextStyle = Pick<TextRow, 'isBold' | 'isLarge'>

const RULE: ReceiptRow = { kind: 'rule' }
const BOLD: TextStyle = { isBold: true }
const HEADLINE: TextStyle = { isBold: true, isLarge: true }

function createLine(text: string, style?: TextStyle): TextRow {
  return { kind: 'text', text, value: '', ...style }
}

function createCenteredLine(text: string, style?: TextStyle): TextRow {
  return { ...createLine(text, style), isCentered: true }
}

function createFieldLine({ label, value }: PrintField, style?: TextStyle): TextRow {
  return { ...createLine(label, style), value }
}

function createFieldLines(fields: readonly ReceiptField[] = []): TextRow[] {
  return fields.map((field) => createFieldLine(field, { isBold: field.isBold }))
}

/** Puts a rule between the sections that have rows. */
function joinSections(sections: (ReceiptRow | null | false | '')[][]): ReceiptRow[] {
  return sections
    .map(compact)
    .filter((rows) => rows.length > 0)
    .flatMap((rows, index) => (index === 0 ? rows : [RULE, ...rows]))
}

export function buildReceiptRows(model: PrintModel): ReceiptRow[] {
  const { issuer, recipient, upi } = model
  const [copyLabel = null] = model.copyLabels
  return joinSections([
    [
      model.logoUri && { kind: 'logo', uri: model.logoUri },
      createCenteredLine(issuer.name, HEADLINE),
      ...issuer.details.map((detail) => createCenteredLine(detail)),
    ],
    [
      createCenteredLine(model.title.toUpperCase(), BOLD),
      model.isCancelled && createCenteredLine(translate('printing.cancelled'), HEADLINE),
      copyLabel && createCenteredLine(copyLabel),
      model.declaration && createCenteredLine(model.declaration),
      createFieldLine({ label: model.number ?? translate('common.date'), value: model.date }),
      ...createFieldLines(model.fields),
    ],
    [
      createLine(`${model.recipientHeading}: ${recipient.name}`, BOLD),
      ...recipient.details.map((detail) => createLine(detail)),
    ],
    [
      ...createFieldLines(model.table?.receiptRows),
      ...model.footnotes.map((footnote) => createLine(footnote)),
    ],
    [
      ...model.totals.map(({ emphasis, ...field }) =>
        createFieldLine(field, { isBold: emphasis !== undefined, isLarge: emphasis === 'total' }),
      ),
      model.amountInWords &&
        createLine(translate('printing.totalInWords', { words: model.amountInWords })),
    ],
    createFieldLines(model.taxSummary?.receiptRows),
    upi ? [{ kind: 'qr', content: upi.uri }, createCenteredLine(upi.caption)] : [],
    model.remarks.flatMap(({ label, value }) => [
      createLine(label, BOLD),
      ...value.split('\n').map((line) => createLine(line)),
    ]),
    [createLine(''), createCenteredLine(translate('printing.signatory'))],
  ])
}

/** The rules show whether the paper width is right, and the QR code whether bitmaps print. */
export function buildTestRows(businessName: string, paperWidthMm: PaperWidthMm): ReceiptRow[] {
  return joinSections([
    [
      createCenteredLine(businessName, HEADLINE),
      createCenteredLine(translate('printing.printers.testPrint')),
    ],
    [
      createFieldLine({
        label: translate('printing.printers.paperWidth'),
        value: translate('printing.printers.millimetres', { width: paperWidthMm }),
      }),
    ],
    [{ kind: 'qr', content: translate('common.appName') }],
  ])
}
