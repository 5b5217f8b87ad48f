/** The wording that the CGST Rules prescribe for the top of a document. */
import type { TradeDocument } from '@/db/schema'
import { translate } from '@/i18n/translate'

/** Rule 5(1)(f) prescribes these words, so they are not translated. */
const COMPOSITION_DECLARATION =
  'Composition taxable person, not eligible to collect tax on supplies'

function isBillOfSupply(document: TradeDocument): boolean {
  return document.type === 'invoice' && document.businessRegistrationType === 'composition'
}

export function getDocumentTitle(document: TradeDocument): string {
  if (isBillOfSupply(document)) return translate('printing.title.billOfSupply')
  if (document.type === 'invoice' && document.isGst && document.businessGstin !== null)
    return translate('printing.title.taxInvoice')
  return translate(`common.documentType.${document.type}`)
}

export function getDeclaration(document: TradeDocument): string | null {
  return isBillOfSupply(document) ? COMPOSITION_DECLARATION : null
}

/** Rule 48 asks for three copies of an invoice for goods and two for services; Rule 55, for a challan. */
export function listCopyLabels({ type, lines }: TradeDocument): string[] {
  if (type === 'delivery_challan') {
    return [
      translate('printing.copy.originalForConsignee'),
      translate('printing.copy.duplicateForTransporter'),
      translate('printing.copy.triplicateForConsigner'),
    ]
  }
  if (type !== 'invoice') return []
  const original = translate('printing.copy.originalForRecipient')
  if (lines.every((line) => line.isService))
    return [original, translate('printing.copy.duplicateForSupplier')]
  return [
    original,
    translate('printing.copy.duplicateForTransporter'),
    translate('printing.copy.triplicateForSupplier'),
  ]
}
