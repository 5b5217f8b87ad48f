import type { Business, TradeDocument } from '@/db/schema'
import { buildDocumentContent, copyBusiness } from '@/features/documents/document-content'
import { createDraft, type DraftLine } from '@/features/documents/document-draft'
import { translate } from '@/i18n/translate'
import { getFiscalYear, type BusinessDate } from '@/lib/dates'

const SAMPLE_ID = 'sample'
const SAMPLE_LINES = [
  {
    id: 'rice',
    hsnSac: '1006',
    unit: 'BAG',
    quantityMilli: 4000,
    ratePaise: 60_000,
    taxRateBps: 500,
  },
  {
    id: 'tea',
    hsnSac: '0902',
    unit: 'PAC',
    quantityMilli: 6000,
    ratePaise: 14_000,
    taxRateBps: 500,
  },
  {
    id: 'detergent',
    hsnSac: '3402',
    unit: 'PAC',
    quantityMilli: 5000,
    ratePaise: 11_000,
    taxRateBps: 1800,
  },
] as const

/** An invoice of `business` for the template previews. It is never stored. */
export function buildSampleInvoice(business: Business, date: BusinessDate): TradeDocument {
  const lines = SAMPLE_LINES.map((line): DraftLine => ({
    ...line,
    description: translate(`printing.sample.${line.id}`),
    itemId: null,
    sourceLineId: null,
    isService: false,
    priceIncludesTax: false,
    discountBps: 0,
    zeroRateType: 'nil_rated',
  }))
  const draft = {
    ...createDraft(SAMPLE_ID, 'invoice', business, date),
    partyName: translate('printing.sample.customer'),
    lines,
  }
  return {
    ...buildDocumentContent(draft, copyBusiness(business)),
    id: SAMPLE_ID,
    businessId: business.id,
    storeId: SAMPLE_ID,
    revisionId: SAMPLE_ID,
    number: `INV/${getFiscalYear(date)}/0001`,
    createdBy: SAMPLE_ID,
    createdAt: 0,
    updatedAt: 0,
    syncedAt: null,
    cancelledAt: null,
    cancelReason: null,
  }
}
