/** Describes what differs between two revisions of a document, in the user's words. */
import type { Schemas } from '@/api/types'
import { formatState } from '@/features/gst/states'
import { formatUnitQuantity } from '@/features/items/units'
import { formatDate } from '@/i18n/date-format'
import { translate, type TranslationKey } from '@/i18n/translate'
import { formatMoneyShort, formatPercent } from '@/lib/number-format'

export type DocumentFields = Schemas['DocumentRevision']['document']
type Line = DocumentFields['lines'][number]
type Charge = DocumentFields['charges'][number]

export interface FieldChange {
  label: string
  /** Null for something that was added. */
  before: string | null
  /** Null for something that was removed. */
  after: string | null
}

type Field<Source> = [labelKey: TranslationKey, formatValue: (source: Source) => string | null]

interface PartFormat<Part> {
  getName(part: Part): string
  formatAmount(part: Part): string
  fields: Field<Part>[]
}

const formatOptionalDate = (date: string | null): string | null => date && formatDate(date)

const HEADER_FIELDS: Field<DocumentFields>[] = [
  ['history.fields.party', (document) => document.partyName],
  ['gst.gstin', (document) => document.partyGstin],
  ['common.address', (document) => document.partyAddress],
  ['common.phone', (document) => document.partyPhone],
  ['common.date', (document) => formatDate(document.date)],
  ['history.fields.dueDate', (document) => formatOptionalDate(document.dueDate)],
  ['history.fields.placeOfSupply', (document) => formatState(document.placeOfSupply)],
  [
    'history.fields.tax',
    ({ isGst }) => translate(isGst ? 'history.withGst' : 'history.withoutGst'),
  ],
  ['history.fields.originalNumber', (document) => document.originalNumber],
  ['history.fields.originalDate', (document) => formatOptionalDate(document.originalDate)],
  ['history.fields.supplierBillNumber', (document) => document.supplierBillNumber],
  ['history.fields.supplierBillDate', (document) => formatOptionalDate(document.supplierBillDate)],
  ['history.fields.notes', (document) => document.notes],
  ['printing.template.label', ({ templateId }) => translate(`printing.template.${templateId}`)],
]

const TOTAL_FIELDS: Field<DocumentFields>[] = [
  ['history.fields.billDiscount', (document) => formatMoneyShort(document.billDiscountPaise)],
  ['common.total', (document) => formatMoneyShort(document.grandTotalPaise)],
]

function formatRate({ ratePaise, priceIncludesTax }: Line): string {
  const amount = formatMoneyShort(ratePaise)
  return priceIncludesTax ? translate('history.rateWithTax', { amount }) : amount
}

const LINE_FORMAT: PartFormat<Line> = {
  getName: (line) => line.description,
  formatAmount: (line) =>
    `${formatUnitQuantity(line.quantityMilli, line.unit)} × ${formatRate(line)}`,
  fields: [
    ['common.name', (line) => line.description],
    ['history.fields.quantity', (line) => formatUnitQuantity(line.quantityMilli, line.unit)],
    ['history.fields.rate', formatRate],
    ['history.fields.discount', (line) => formatPercent(line.discountBps)],
    ['gst.taxRate', (line) => formatPercent(line.taxRateBps)],
    ['history.fields.hsnSac', (line) => line.hsnSac],
  ],
}

const CHARGE_FORMAT: PartFormat<Charge> = {
  getName: (charge) => charge.label,
  formatAmount: (charge) => formatMoneyShort(charge.taxablePaise),
  fields: [
    ['common.name', (charge) => charge.label],
    ['common.amount', (charge) => formatMoneyShort(charge.taxablePaise)],
    ['gst.taxRate', (charge) => formatPercent(charge.taxRateBps)],
  ],
}

function compareFields<Source>(
  fields: Field<Source>[],
  before: Source,
  after: Source,
): FieldChange[] {
  return fields
    .map(([labelKey, formatValue]) => ({
      label: translate(labelKey),
      before: formatValue(before),
      after: formatValue(after),
    }))
    .filter((change) => change.before !== change.after)
}

function compareParts<Part extends { id: string }>(
  { getName, formatAmount, fields }: PartFormat<Part>,
  oldParts: readonly Part[],
  newParts: readonly Part[],
): FieldChange[] {
  const describePart = (part: Part): string => `${getName(part)}, ${formatAmount(part)}`
  const removals = oldParts
    .filter((oldPart) => !newParts.some(({ id }) => id === oldPart.id))
    .map((part) => ({
      label: translate('history.removed'),
      before: describePart(part),
      after: null,
    }))
  const otherChanges = newParts.flatMap((part): FieldChange[] => {
    const oldPart = oldParts.find(({ id }) => id === part.id)
    if (!oldPart)
      return [{ label: translate('history.added'), before: null, after: describePart(part) }]
    return compareFields(fields, oldPart, part).map((change) => ({
      ...change,
      label: `${getName(part)} · ${change.label}`,
    }))
  })
  return [...removals, ...otherChanges]
}

export function compareRevisions(before: DocumentFields, after: DocumentFields): FieldChange[] {
  return [
    ...compareFields(HEADER_FIELDS, before, after),
    ...compareParts(LINE_FORMAT, before.lines, after.lines),
    ...compareParts(CHARGE_FORMAT, before.charges, after.charges),
    ...compareFields(TOTAL_FIELDS, before, after),
  ]
}
