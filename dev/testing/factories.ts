/** Creates records through the app's services. They work on any context, synced or not. */
import type { DocumentType, Item, Party, TradeDocument } from '@/db/schema'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { buildDocumentContent, copyBusiness } from '@/features/documents/document-content'
import {
  createDraft,
  createItemLine,
  setDraftParty,
  type CounterPayment,
  type DocumentDraft,
  type DraftCharge,
  type DraftLine,
} from '@/features/documents/document-draft'
import { createDocument } from '@/features/documents/document-service'
import { createItem, type ItemFields } from '@/features/items/item-service'
import { createParty, type PartyFields } from '@/features/parties/party-service'
import { recordPayment, type NewPayment } from '@/features/payments/payment-service'
import { requireRecord } from '@/features/sync/record-repository'

export type TestLine = Partial<DraftLine> & { item: Item }

export interface TestDocumentOptions extends Partial<Omit<DocumentDraft, 'lines' | 'charges'>> {
  party?: Party
  /** With `quantityMilli`, the only line. Without it or `lines`, a default item is created. */
  item?: Item
  quantityMilli?: number
  lines?: TestLine[]
  charges?: Omit<DraftCharge, 'id'>[]
  /** Defaults to nothing for a party, and to the total in `walkInMode` for a walk-in. */
  payments?: CounterPayment[]
  walkInMode?: CounterPayment['mode']
}

/** By default ₹1,000 plus 18%, bought at ₹600, with no stock. */
export async function createTestItem(
  context: ServiceContext,
  {
    openingQuantityMilli = 0,
    ...fields
  }: Partial<ItemFields> & { openingQuantityMilli?: number } = {},
): Promise<Item> {
  const defaults = {
    name: 'Steel Kettle',
    hsnSac: '7323',
    salePricePaise: 100_000,
    purchasePricePaise: 60_000,
    taxRateBps: 1800,
  }
  const itemId = await createItem(
    context,
    { ...defaults, ...fields },
    { [context.storeId]: openingQuantityMilli },
  )
  return requireRecord(context.database, 'item', itemId)
}

/** By default a customer in state 27 with no GSTIN and no credit days. */
export async function createTestParty(
  context: ServiceContext,
  { openingBalancePaise, ...fields }: Partial<PartyFields> & { openingBalancePaise?: number } = {},
): Promise<Party> {
  const partyId = await createParty(
    context,
    { name: 'Sharma Traders', stateCode: '27', ...fields },
    openingBalancePaise,
  )
  return requireRecord(context.database, 'party', partyId)
}

export async function buildTestDraft(
  context: ServiceContext,
  type: DocumentType,
  {
    party,
    item,
    quantityMilli = 1000,
    lines,
    charges = [],
    ...fields
  }: Omit<TestDocumentOptions, 'payments' | 'walkInMode'> = {},
): Promise<DocumentDraft> {
  const business = await requireRecord(context.database, 'business', context.businessId)
  const emptyDraft = createDraft(
    context.generateId(),
    type,
    business,
    fields.date ?? getToday(context),
  )
  const testLines = lines ?? [{ item: item ?? (await createTestItem(context)), quantityMilli }]
  return {
    ...setDraftParty(emptyDraft, party ?? null, business),
    lines: testLines.map(({ item: lineItem, ...line }) => ({
      ...createItemLine(context.generateId(), type, lineItem, business),
      ...line,
    })),
    charges: charges.map((charge) => ({ ...charge, id: context.generateId() })),
    ...fields,
  }
}

export async function createTestDocument(
  context: ServiceContext,
  type: DocumentType,
  { payments, walkInMode = 'cash', ...options }: TestDocumentOptions = {},
): Promise<TradeDocument> {
  const draft = await buildTestDraft(context, type, options)
  const business = await requireRecord(context.database, 'business', context.businessId)
  const { grandTotalPaise } = buildDocumentContent(draft, copyBusiness(business))
  const defaultPayments: CounterPayment[] = draft.partyId
    ? []
    : [{ mode: walkInMode, amountPaise: grandTotalPaise }]
  return createDocument(context, draft, { payments: payments ?? defaultPayments })
}

export function createTestInvoice(
  context: ServiceContext,
  options?: TestDocumentOptions,
): Promise<TradeDocument> {
  return createTestDocument(context, 'invoice', options)
}

/** By default a cash receipt today, allocated oldest first. Returns the payment's id. */
export function recordTestPayment(
  context: ServiceContext,
  party: Party,
  amountPaise: number,
  fields: Partial<NewPayment> = {},
): Promise<string> {
  return recordPayment(context, {
    partyId: party.id,
    amountPaise,
    ledgerType: 'sales',
    direction: 'in',
    mode: 'cash',
    date: getToday(context),
    reference: null,
    ...fields,
  })
}
