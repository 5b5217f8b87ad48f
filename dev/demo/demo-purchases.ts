import { groupBy, uniq } from 'es-toolkit'

import { getToday } from '@/features/businesses/service-context'
import type { WorkspaceContext } from '@/features/businesses/workspace'
import { getStockQuantity } from '@/features/stock/stock-repository'
import { createStockEntry } from '@/features/stock/stock-service'
import { MILLI_PER_UNIT } from '@/lib/money'

import { saveDocument, saveLinkedDocument, type DemoState } from './demo-state'
import { recordTestPayment, type TestLine } from '../testing/factories'
import { getPartyBalance } from '../testing/ledger'

const RESTOCK_INTERVAL_DAYS = 5

// These three are multiples of an item's low-stock level.
const REORDER_LEVEL_MULTIPLE = 2
const PURCHASE_MULTIPLE = 4
const TRANSFER_MULTIPLE = 2

type Shortage = Required<Pick<TestLine, 'item' | 'quantityMilli'>>

/** The last restock is a few days back, so some items are low today. */
export async function runPurchasingDay(state: DemoState, daysAgo: number): Promise<void> {
  if (daysAgo % RESTOCK_INTERVAL_DAYS === RESTOCK_INTERVAL_DAYS - 1) {
    await paySuppliers(state, state.main)
    await paySuppliers(state, state.godown)
    await buyShortages(state, state.main, 'purchase_bill')
    await transferShortages(state)
    await buyShortages(state, state.godown, 'purchase_bill')
  }
  if (daysAgo === 0) await buyShortages(state, state.main, 'purchase_order')
  if (daysAgo % 11 === 3) await writeOffDamage(state)
}

async function listShortages({ items }: DemoState, context: WorkspaceContext): Promise<Shortage[]> {
  const shortages: Shortage[] = []
  for (const item of items) {
    const lowLevelMilli = item.lowStockLevelMilli ?? 0
    if ((await getStockQuantity(context, item.id)) <= lowLevelMilli * REORDER_LEVEL_MULTIPLE) {
      shortages.push({ item, quantityMilli: lowLevelMilli * PURCHASE_MULTIPLE })
    }
  }
  return shortages
}

async function paySuppliers({ parties }: DemoState, context: WorkspaceContext): Promise<void> {
  for (const party of parties.filter(({ type }) => type === 'supplier')) {
    const owedPaise = -(await getPartyBalance(context, party.id))
    if (owedPaise > 0) {
      await recordTestPayment(context, party, owedPaise, {
        ledgerType: 'purchase',
        direction: 'out',
        mode: 'bank',
      })
    }
  }
}

/** Each category has its own supplier. */
async function buyShortages(
  state: DemoState,
  context: WorkspaceContext,
  type: 'purchase_bill' | 'purchase_order',
): Promise<void> {
  const { items, parties, random } = state
  const categories = uniq(items.map((item) => item.category))
  const suppliers = parties.filter((party) => party.type === 'supplier')
  const shortages = groupBy(await listShortages(state, context), ({ item }) =>
    categories.indexOf(item.category),
  )

  for (const [categoryIndex, categoryShortages] of Object.entries(shortages)) {
    const party = random.drawBoolean(0.85)
      ? suppliers[Number(categoryIndex)]!
      : random.pickOne(suppliers.slice(-2))
    const lines = categoryShortages.map((shortage) => ({
      ...shortage,
      ratePaise: (shortage.item.purchasePricePaise ?? 0) + random.drawInteger(-1, 2) * 50,
    }))
    if (type === 'purchase_order') {
      await saveDocument(context, type, { party, lines })
      continue
    }
    const supplierBillNumber = `S-${random.drawInteger(1000, 9999)}`
    const bill = await saveDocument(context, type, {
      party,
      lines,
      supplierBillNumber,
      supplierBillDate: getToday(context),
    })
    if (lines.length > 1 && random.drawBoolean(0.12)) {
      const returnType = random.pickOne(['purchase_return', 'debit_note'] as const)
      await saveLinkedDocument(context, bill, returnType, { isFirstLineOnly: true })
    }
  }
}

async function transferShortages(state: DemoState): Promise<void> {
  const { branch, godown } = state
  const lines = (await listShortages(state, branch)).map(({ item }) => ({
    itemId: item.id,
    quantityMilli: (item.lowStockLevelMilli ?? 0) * TRANSFER_MULTIPLE,
  }))
  if (lines.length === 0) return
  await createStockEntry(godown, {
    type: 'transfer',
    destinationStoreId: branch.storeId,
    date: getToday(godown),
    note: null,
    lines,
  })
}

async function writeOffDamage({ main, items, random }: DemoState): Promise<void> {
  const lines = [{ itemId: random.pickOne(items).id, quantityMilli: -MILLI_PER_UNIT }]
  await createStockEntry(main, { type: 'damage', date: getToday(main), note: 'Pack torn', lines })
}
