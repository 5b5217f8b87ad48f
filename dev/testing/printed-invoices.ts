/** Businesses and invoices that fill every section of a printed page. */
import { readFileSync } from 'node:fs'

import { range } from 'es-toolkit'

import type { TradeDocument } from '@/db/schema'
import { updateBusiness } from '@/features/businesses/business-service'
import type { ServiceContext } from '@/features/businesses/service-context'
import { saveImage } from '@/features/images/image-service'

import {
  createTestInvoice,
  createTestItem,
  createTestParty,
  type TestDocumentOptions,
} from './factories'
import { nodeCryptography } from '../node/dependencies'

export const LOGO_BASE64 = readFileSync('assets/icon.png', 'base64')

const LINES = [
  {
    description: 'Basmati Rice 25 kg',
    hsnSac: '1006',
    unit: 'BAG',
    quantityMilli: 4000,
    ratePaise: 240_000,
    taxRateBps: 500,
  },
  {
    description: 'Detergent 1 kg',
    hsnSac: '3402',
    unit: 'PAC',
    quantityMilli: 20_000,
    ratePaise: 11_000,
  },
  {
    description: 'चीनी (श्री कृष्णा)',
    hsnSac: '1701',
    unit: 'KGS',
    quantityMilli: 12_500,
    ratePaise: 4600,
    taxRateBps: 500,
    priceIncludesTax: true,
  },
  {
    description: 'Stainless Steel Pressure Cooker with Induction Base, 5 litre',
    discountBps: 1000,
  },
]

/** Gives the business a logo, a UPI ID, bank details and terms. */
export async function addLetterhead(context: ServiceContext): Promise<void> {
  const logo = { mimeType: 'image/png', encodedContent: LOGO_BASE64 } as const
  await updateBusiness(context, {
    logoImageHash: await saveImage(context, nodeCryptography, logo),
    phone: '9000000001',
    upiId: 'guptastore@example',
    bankName: 'Example Bank',
    bankAccountNumber: '000111222333',
    bankIfsc: 'ZZZZ0000001',
    terms: 'Goods once sold are not taken back.\nSubject to Pune jurisdiction.',
  })
}

/** With the default two lines the total is ₹12,676, of which ₹5,000 is paid. */
export async function createWholesaleInvoice(
  context: ServiceContext,
  { lineCount = 2, ...options }: TestDocumentOptions & { lineCount?: number } = {},
): Promise<TradeDocument> {
  const item = await createTestItem(context)
  return createTestInvoice(context, {
    party:
      options.party ??
      (await createTestParty(context, {
        address: 'Shop 3, Station Road, Pune',
        gstin: '27ZZZCZ0002Z1ZZ',
        creditDays: 15,
      })),
    lines: range(lineCount).map((index) => ({ item, ...LINES[index % LINES.length] })),
    payments: [{ mode: 'upi', amountPaise: 500_000 }],
    ...options,
  })
}
