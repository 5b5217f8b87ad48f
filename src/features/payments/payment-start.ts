import type { Party, PaymentDirection } from '@/db/schema'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { requirePartySummary } from '@/features/parties/party-repository'
import { formatDecimalInput } from '@/lib/number-format'
import { MONEY_DECIMALS } from '@/lib/number-parsing'
import { RuleError } from '@/lib/rule-error'

import { getSettlingDirection } from './ledger-entries'
import { findLedgerEntry } from './ledger-repository'
import { choosePaymentStore } from './payment-dues'
import { chooseLedgerType, type PaymentFormValues } from './payment-form'

/** The route's parameters. A `documentId` decides the party, store and direction. */
export interface PaymentStart {
  partyId?: string
  documentId?: string
  direction?: PaymentDirection
}

export async function loadPaymentFormValues(
  context: ServiceContext,
  start: PaymentStart,
  storeIds: readonly string[] = [context.storeId],
): Promise<PaymentFormValues> {
  const subject = start.documentId
    ? await loadDocumentSubject(context, start.documentId)
    : await loadPartySubject(context, start, storeIds)
  return { ...subject, mode: 'cash', date: getToday(context), reference: '', allocations: null }
}

type PaymentSubject = Pick<
  PaymentFormValues,
  'storeId' | 'direction' | 'ledgerType' | 'party' | 'amount'
>

async function loadDocumentSubject(
  context: ServiceContext,
  documentId: string,
): Promise<PaymentSubject> {
  const entry = await findLedgerEntry(context.database, documentId)
  if (!entry?.partyId) throw new RuleError('errors.notFound')
  return {
    storeId: entry.storeId,
    direction: getSettlingDirection(entry.ledgerType, entry.role),
    ledgerType: entry.ledgerType,
    party: await loadParty(context, entry.partyId),
    amount: formatDecimalInput(entry.remainingPaise || null, MONEY_DECIMALS),
  }
}

async function loadPartySubject(
  context: ServiceContext,
  start: PaymentStart,
  storeIds: readonly string[],
): Promise<PaymentSubject> {
  const party = start.partyId ? await loadParty(context, start.partyId) : null
  const direction = start.direction ?? (party?.type === 'supplier' ? 'out' : 'in')
  const ledgerType = chooseLedgerType(context.membership, party, direction)
  const storeId = party
    ? await choosePaymentStore(context, { partyId: party.id, ledgerType, direction }, storeIds)
    : context.storeId
  return { storeId, direction, ledgerType, party, amount: '' }
}

async function loadParty(context: ServiceContext, partyId: string): Promise<Party> {
  return (await requirePartySummary(context, partyId, [context.storeId])).party
}
