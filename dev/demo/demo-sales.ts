import { range, uniq } from 'es-toolkit'

import type { DocumentType, Party } from '@/db/schema'
import type { WorkspaceContext } from '@/features/businesses/workspace'
import { cancelDocument } from '@/features/documents/document-service'
import { getStockQuantity } from '@/features/stock/stock-repository'
import { MILLI_PER_UNIT } from '@/lib/money'

import { saveDocument, saveLinkedDocument, type DemoState } from './demo-state'
import { recordTestPayment, type TestLine } from '../testing/factories'
import { getPartyBalance } from '../testing/ledger'

const DELIVERY_CHARGE = { label: 'Delivery', amountPaise: 10_000, taxRateBps: 500 }
const ADVANCE_PAISE = 200_000
const PART_PAYMENT_STEP_PAISE = 50_000

/** Each sequence of conversions happens on every ninth day. */
const ORDER_SEQUENCES: [DocumentType, ...DocumentType[]][] = [
  ['quotation'],
  ['quotation', 'sales_order', 'invoice'],
  ['sales_order', 'delivery_challan', 'invoice'],
  ['estimate', 'invoice'],
  ['proforma', 'sales_order'],
  ['delivery_challan', 'invoice'],
]

export async function runSalesDay(state: DemoState, daysAgo: number): Promise<void> {
  const { main, branch, random } = state
  const customers = state.parties.filter((party) => party.type === 'customer')
  const isBusyDay = daysAgo % 7 >= 5
  const counterSaleCount = random.drawInteger(4, 6) + (isBusyDay ? 3 : 0)
  for (let count = 0; count < counterSaleCount; count++) await sellAtCounter(state, main)
  for (let count = 0; count < 2; count++) await sellAtCounter(state, branch)

  await sellOnCredit(state, daysAgo % 12 === 6 ? customers[0]! : random.pickOne(customers))
  await takeOrder(state, random.pickOne(customers), ORDER_SEQUENCES[daysAgo % 9] ?? [])
  if (daysAgo === 2) await takeOrder(state, customers[1]!, ['delivery_challan'])
  for (let count = 0; count < 4; count++) await collectDues(state, random.pickOne(customers))
}

export async function createCashierSales(
  state: DemoState,
  cashier: WorkspaceContext,
): Promise<void> {
  for (const walkInMode of ['cash', 'upi', 'cash'] as const) {
    const lines = await drawLines(state, state.main, 3)
    await saveDocument(cashier, 'invoice', { lines, walkInMode })
  }
}

/** The last customer pays all dues and `ADVANCE_PAISE` more. */
export async function receiveAdvance({ main, parties }: DemoState): Promise<void> {
  const party = parties.findLast(({ type }) => type === 'customer')!
  const duePaise = Math.max(0, await getPartyBalance(main, party.id))
  await recordTestPayment(main, party, duePaise + ADVANCE_PAISE, { mode: 'upi' })
}

/** A line takes at most half of the stock in `context`'s store, so no item runs out. */
async function drawLines(
  { items, random }: DemoState,
  context: WorkspaceContext,
  maxQuantity: number,
): Promise<TestLine[]> {
  const drawItem = (): TestLine['item'] =>
    items[Math.floor(random.drawFraction() ** 1.8 * items.length)]!
  const lines: TestLine[] = []
  for (const item of uniq(range(random.drawInteger(2, 6)).map(drawItem))) {
    const stockQuantity = (await getStockQuantity(context, item.id)) / MILLI_PER_UNIT
    const drawnQuantity = item.salePricePaise > 40_000 ? 1 : random.drawInteger(1, maxQuantity)
    const quantity = Math.min(drawnQuantity, Math.floor(stockQuantity / 2))
    if (quantity > 0) lines.push({ item, quantityMilli: quantity * MILLI_PER_UNIT })
  }
  return lines
}

async function sellAtCounter(state: DemoState, context: WorkspaceContext): Promise<void> {
  const walkInMode = state.random.pickOne(['cash', 'cash', 'upi', 'upi', 'upi', 'card'] as const)
  const lines = await drawLines(state, context, 3)
  const invoice = await saveDocument(context, 'invoice', { lines, walkInMode })
  if (state.random.drawBoolean(0.015)) await cancelDocument(context, invoice.id, 'Billed twice')
}

async function sellOnCredit(state: DemoState, party: Party): Promise<void> {
  const { main, random } = state
  const invoice = await saveDocument(main, 'invoice', {
    party,
    lines: await drawLines(state, main, party.gstin ? 12 : 6),
    charges: random.drawBoolean(0.25) ? [DELIVERY_CHARGE] : [],
    billDiscount: random.drawBoolean(0.2)
      ? { kind: 'percent', bps: 200 }
      : { kind: 'amount', amountPaise: 0 },
  })
  if (random.drawBoolean(0.1)) {
    const type = random.pickOne(['sales_return', 'credit_note'] as const)
    await saveLinkedDocument(main, invoice, type, { isFirstLineOnly: true })
  }
}

async function takeOrder(
  state: DemoState,
  party: Party,
  [firstType, ...laterTypes]: DocumentType[],
): Promise<void> {
  if (!firstType) return
  const lines = await drawLines(state, state.main, 8)
  let document = await saveDocument(state.main, firstType, { party, lines })
  for (const type of laterTypes) document = await saveLinkedDocument(state.main, document, type)
}

async function collectDues({ main, random }: DemoState, party: Party): Promise<void> {
  const balancePaise = await getPartyBalance(main, party.id)
  const halfPaise = Math.floor(balancePaise / 2 / PART_PAYMENT_STEP_PAISE) * PART_PAYMENT_STEP_PAISE
  const amountPaise = random.drawBoolean(0.7) ? balancePaise : halfPaise
  const mode = random.pickOne(['cash', 'upi', 'upi', 'bank', 'cheque'] as const)
  const reference = mode === 'cash' ? null : String(random.drawInteger(100_000, 999_999))
  if (amountPaise > 0) await recordTestPayment(main, party, amountPaise, { mode, reference })
}
