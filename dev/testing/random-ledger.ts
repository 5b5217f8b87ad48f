/** Four months of arbitrary but valid trade in two stores, entered through the app's services. */
import { range } from 'es-toolkit'

import type { DocumentType, Item, Party, RegistrationType, TradeDocument } from '@/db/schema'
import { getToday } from '@/features/businesses/service-context'
import { DOCUMENT_RULES, DOCUMENT_TYPES } from '@/features/documents/document-rules'
import { cancelDocument } from '@/features/documents/document-service'
import { createExpense } from '@/features/expenses/expense-service'
import { createListEntry } from '@/features/managed-lists/managed-list-service'
import { getSettlingDirection, PAYMENT_MODES } from '@/features/payments/ledger-entries'
import { cancelPayment } from '@/features/payments/payment-service'
import {
  ADJUSTMENT_REASONS,
  cancelStockEntry,
  createStockEntry,
} from '@/features/stock/stock-service'
import { addDaysToDate } from '@/lib/dates'
import { RuleError } from '@/lib/rule-error'

import {
  createTestDocument,
  createTestItem,
  createTestParty,
  recordTestPayment,
  type TestLine,
} from './factories'
import { createLinkedDocument } from './linked-documents'
import { createRandom, type Random } from './random'
import { addTestStore, createTestContext, TEST_DATE, type TestContext } from './test-context'

const DAY_COUNT = 120
const ACTIONS_PER_DAY = 2
const ITEM_COUNT = 8
const PARTY_COUNT = 8
/** The last item and party take no part after this day, so that the idle reports have rows. */
const IDLE_FROM_DATE = addDaysToDate(TEST_DATE, -70)
const COMMON_TYPES: readonly DocumentType[] = ['invoice', 'invoice', 'purchase_bill']

export interface RandomLedger {
  stores: [TestContext, TestContext]
  items: Item[]
  parties: Party[]
  /** As they were saved, including those cancelled later. */
  documents: TradeDocument[]
}

interface Generator extends RandomLedger {
  random: Random
  categoryIds: string[]
}

type Action = (generator: Generator, context: TestContext) => Promise<unknown>

const ACTIONS: readonly Action[] = [
  ...Array<Action>(8).fill(addDocument),
  ...Array<Action>(4).fill(addLinkedDocument),
  ...Array<Action>(3).fill(addPayment),
  addExpense,
  addAdjustment,
  addTransfer,
  cancelRandomDocument,
]

/** The ledger ends on `TEST_DATE`. The same `seed` gives the same figures. */
export async function createRandomLedger(
  seed: number,
  registrationType: RegistrationType = 'regular',
): Promise<RandomLedger> {
  const generator = await createGenerator(createRandom(seed), registrationType)
  const { random, stores } = generator
  for (const dayOffset of range(1 - DAY_COUNT, 1)) {
    stores[0].setDate(addDaysToDate(TEST_DATE, dayOffset))
    for (let count = 0; count < ACTIONS_PER_DAY; count++) {
      try {
        await random.pickOne(ACTIONS)(generator, random.pickOne(stores))
      } catch (error) {
        // The services refuse some draws, such as cancelling a bill that has a return.
        if (!(error instanceof RuleError)) throw error
      }
    }
  }
  return generator
}

async function createGenerator(
  random: Random,
  registrationType: RegistrationType,
): Promise<Generator> {
  const main = await createTestContext({
    date: addDaysToDate(TEST_DATE, -DAY_COUNT),
    business: { registrationType },
  })
  const stores: RandomLedger['stores'] = [main, await addTestStore(main, 'Branch')]
  const groupId = await createListEntry(main, 'party_group', 'Wholesale')
  const items: Item[] = []
  for (const index of range(ITEM_COUNT)) {
    const isService = index === 0
    const item = await createTestItem(random.pickOne(stores), {
      name: `Item ${index}`,
      isService,
      barcode: index >= ITEM_COUNT - 2 ? '8901000000019' : null,
      salePricePaise: random.drawInteger(5000, 90_000),
      purchasePricePaise: index <= 1 ? null : random.drawInteger(1000, 60_000),
      priceIncludesTax: random.drawBoolean(0.5),
      taxRateBps: random.pickOne([0, 500, 1800, 4000]),
      lowStockLevelMilli: random.pickOne([null, 20_000, 500_000]),
      openingQuantityMilli: isService ? 0 : index * index * 2000,
    })
    items.push(item)
  }
  const parties: Party[] = []
  for (const index of range(PARTY_COUNT)) {
    const party = await createTestParty(random.pickOne(stores), {
      name: `Party ${index}`,
      type: 'both',
      stateCode: random.pickOne(['27', '29']),
      groupId: random.pickOne([groupId, null]),
      creditDays: random.pickOne([0, 15, 45]),
      openingBalancePaise: random.drawInteger(-200_000, 200_000),
    })
    parties.push(party)
  }
  const categoryIds = [
    await createListEntry(main, 'expense_category', 'Rent'),
    await createListEntry(main, 'expense_category', 'Transport'),
  ]
  return { random, stores, items, parties, categoryIds, documents: [] }
}

function pickActive<Value>(random: Random, context: TestContext, values: readonly Value[]): Value {
  return random.pickOne(getToday(context) > IDLE_FROM_DATE ? values.slice(0, -1) : values)
}

function drawLine({ random, items }: Generator, context: TestContext): TestLine {
  const item = pickActive(random, context, items)
  return {
    item,
    itemId: random.drawBoolean(0.08) ? null : item.id,
    quantityMilli: random.drawInteger(2, 24) * 250,
    ratePaise: random.drawInteger(5000, 90_000),
    discountBps: random.pickOne([0, 0, 750]),
  }
}

async function addDocument(generator: Generator, context: TestContext): Promise<void> {
  const { random, parties, documents } = generator
  const charge = {
    label: random.pickOne(['Delivery', 'Packing']),
    amountPaise: random.drawInteger(100, 9000),
    taxRateBps: 1800,
  }
  const type = random.pickOne(random.drawBoolean(0.5) ? COMMON_TYPES : DOCUMENT_TYPES)
  const document = await createTestDocument(context, type, {
    party: random.drawBoolean(0.8) ? pickActive(random, context, parties) : undefined,
    walkInMode: random.pickOne(PAYMENT_MODES),
    isGst: random.drawBoolean(0.9),
    movesStock: !type.endsWith('_note') || random.drawBoolean(0.5),
    lines: range(random.drawInteger(1, 3)).map(() => drawLine(generator, context)),
    charges: random.drawBoolean(0.25) ? [charge] : [],
    billDiscount: { kind: 'percent', bps: random.pickOne([0, 0, 333]) },
  })
  documents.push(document)
}

async function addLinkedDocument(
  { random, documents }: Generator,
  context: TestContext,
): Promise<void> {
  const links = documents.slice(-15).flatMap((source) => {
    const { conversionTypes, returnTypes } = DOCUMENT_RULES[source.type]
    return [...conversionTypes, ...returnTypes].map((type) => ({ source, type }))
  })
  if (links.length === 0) return
  const { source, type } = random.pickOne(links)
  const quantitiesMilli = random.drawBoolean(0.6) ? [250] : []
  documents.push(
    await createLinkedDocument({ ...context, storeId: source.storeId }, source, type, {
      quantitiesMilli,
    }),
  )
}

async function cancelRandomDocument(
  { random, documents }: Generator,
  context: TestContext,
): Promise<void> {
  if (documents.length > 0) await cancelDocument(context, random.pickOne(documents).id)
}

async function addPayment({ random, parties }: Generator, context: TestContext): Promise<void> {
  const ledgerType = random.pickOne(['sales', 'sales', 'purchase'] as const)
  const paymentId = await recordTestPayment(
    context,
    random.pickOne(parties),
    random.drawInteger(100, 500_000),
    {
      ledgerType,
      direction: getSettlingDirection(ledgerType, random.drawBoolean(0.85) ? 'debit' : 'credit'),
      mode: random.pickOne(PAYMENT_MODES),
      allocations: random.drawBoolean(0.15) ? [] : undefined,
    },
  )
  if (random.drawBoolean(0.1)) await cancelPayment(context, paymentId)
}

function addExpense({ random, categoryIds }: Generator, context: TestContext): Promise<string> {
  const gst = {
    taxRateBps: 1800,
    supplierGstin: null,
    billNumber: null,
    hasInputCredit: random.drawBoolean(0.5),
  }
  return createExpense(context, {
    categoryId: random.pickOne(categoryIds),
    date: getToday(context),
    mode: random.pickOne(['cash', 'upi'] as const),
    amountPaise: random.drawInteger(100, 300_000),
    note: null,
    gst: random.drawBoolean(0.6) ? gst : null,
  })
}

async function addAdjustment({ random, items }: Generator, context: TestContext): Promise<void> {
  const type = random.pickOne(ADJUSTMENT_REASONS)
  const quantityMilli = random.drawInteger(1, 4000) * (type === 'damage' ? -1 : 1)
  const entryId = await createStockEntry(context, {
    type,
    date: getToday(context),
    note: null,
    lines: [{ itemId: random.pickOne(items).id, quantityMilli }],
  })
  if (random.drawBoolean(0.1)) await cancelStockEntry(context, entryId)
}

function addTransfer({ random, items, stores }: Generator, context: TestContext): Promise<string> {
  return createStockEntry(context, {
    type: 'transfer',
    destinationStoreId: stores.find((store) => store !== context)!.storeId,
    date: getToday(context),
    note: null,
    lines: [{ itemId: random.pickOne(items).id, quantityMilli: random.drawInteger(1, 9000) }],
  })
}
