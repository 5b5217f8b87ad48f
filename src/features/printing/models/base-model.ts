import { compact } from 'es-toolkit'

import type { Executor } from '@/db/database'
import type { LedgerType } from '@/db/schema'
import type { BusinessFields } from '@/features/businesses/business-service'
import { formatState } from '@/features/gst/states'
import { loadImageDataUri } from '@/features/images/image-repository'
import { translate } from '@/i18n/translate'
import { formatMoneyShort } from '@/lib/number-format'

import { buildUpiUri } from '../upi'
import type { PrintModel, PrintParty } from './print-model'

interface PartyDetails {
  name: string
  legalName?: string | null
  address?: string | null
  stateCode?: string | null
  phone?: string | null
  gstin?: string | null
}

export function describeParty(party: PartyDetails): PrintParty {
  const { name, legalName, address, stateCode, phone, gstin } = party
  const stateAndPhone = compact([
    stateCode && formatState(stateCode),
    phone && translate('printing.phone', { phone }),
  ])
  return {
    name,
    details: compact([
      legalName !== name && legalName,
      ...(address?.split('\n') ?? []),
      stateAndPhone.join(', '),
      gstin && `${translate('gst.gstin')} ${gstin}`,
    ]),
  }
}

export function getNoPartyName(ledgerType: LedgerType): string {
  return translate(ledgerType === 'sales' ? 'common.walkIn' : 'printing.cashPurchase')
}

export function buildUpiRequest(
  business: BusinessFields,
  amountPaise: number,
  note?: string,
): PrintModel['upi'] {
  const uri = buildUpiUri(business, amountPaise, note)
  const caption = translate('printing.upi.caption', { amount: formatMoneyShort(amountPaise) })
  return uri === null ? null : { uri, caption }
}

type BaseModel = Omit<
  PrintModel,
  'title' | 'fileTitle' | 'date' | 'recipientHeading' | 'recipient' | 'totals'
>

/** Returns the letterhead of `business`, with every optional section empty. */
export async function loadBaseModel(
  executor: Executor,
  business: BusinessFields & { id: string },
): Promise<BaseModel> {
  return {
    templateId: business.defaultTemplateId,
    issuer: describeParty(business),
    logoUri: await loadImageDataUri(executor, business.id, business.logoImageHash),
    signatureUri: await loadImageDataUri(executor, business.id, business.signatureImageHash),
    number: null,
    copyLabels: [],
    declaration: null,
    isCancelled: false,
    fields: [],
    table: null,
    footnotes: [],
    amountInWords: null,
    taxSummary: null,
    upi: null,
    remarks: [],
  }
}
