/** Each edit is one user action through the app's services, with random values. */
import { range } from 'es-toolkit'

import type { RecordType } from '@/db/schema'
import { updateBusiness } from '@/features/businesses/business-service'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { DOCUMENT_RULES, DOCUMENT_TYPES } from '@/features/documents/document-rules'
import { cancelDocument } from '@/features/documents/document-service'
import { addDefaultExpenseCategories } from '@/features/expenses/expense-category-service'
import {
  createExpense,
  deleteExpense,
  updateExpense,
  type ExpenseInput,
} from '@/features/expenses/expense-service'
import { deleteItem, updateItem } from '@/features/items/item-service'
import { deleteParty, updateParty } from '@/features/parties/party-service'
import { applyCredit } from '@/features/payments/credit-service'
import { cancelPayment } from '@/features/payments/payment-service'
import { cancelStockEntry, createStockEntry } from '@/features/stock/stock-service'
import { requireRecord } from '@/features/sync/record-repository'
import { RECORD_TABLES, type RecordsByType } from '@/features/sync/records'
import { addDaysToDate } from '@/lib/dates'
import { RuleError } from '@/lib/rule-error'

import {
  createTestDocument,
  createTestItem,
  createTestParty,
  recordTestPayment,
} from '../testing/factories'
import { createLinkedDocument, editTestDocument } from '../testing/linked-documents'
import type { Random } from '../testing/random'

type EditContext = ServiceContext & { random: Random; otherStoreId: string }
type Edit = (context: EditContext) => Promise<unknown>

const EDITS: readonly Edit[] = [
  ...range(8).map(() => addDocument),
  ...range(3).flatMap(() => [addLinkedDocument, editDocument, addPayment]),
  ...range(2).flatMap(() => [cancelRandomDocument, editItem, editParty, addStockEntry]),
  async (context) => cancelPayment(context, await pickId(context, 'payment')),
  async (context) =>
    applyCredit(context, { partyId: await pickId(context, 'party'), storeIds: [context.storeId] }),
  (context) =>
    createTestItem(
      context,
      context.random.pickOne([{ purchasePricePaise: null }, { openingQuantityMilli: 5000 }]),
    ),
  async (context) => deleteItem(context, await pickId(context, 'item')),
  (context) => createTestParty(context, { type: 'both' }),
  async (context) => deleteParty(context, await pickId(context, 'party')),
  async (context) => cancelStockEntry(context, await pickId(context, 'stock_entry')),
  async (context) => createExpense(context, await drawExpense(context)),
  async (context) =>
    updateExpense(context, await pickId(context, 'expense'), await drawExpense(context)),
  async (context) => deleteExpense(context, await pickId(context, 'expense')),
  (context) => updateBusiness(context, { terms: `Terms ${drawAmount(context)}` }),
]

/** An edit that the role or the data does not allow throws a `RuleError`, as it does in the app. */
export async function makeRandomEdit(context: EditContext): Promise<void> {
  await context.random.pickOne(EDITS)(context)
}

function drawAmount({ random }: EditContext): number {
  return random.drawInteger(100, 300_000)
}

async function pickId({ database, random }: EditContext, recordType: RecordType): Promise<string> {
  const table = RECORD_TABLES[recordType]
  const rows = await database.select({ id: table.id }).from(table).orderBy(table.id)
  if (rows.length === 0) throw new RuleError('errors.notFound')
  return random.pickOne(rows).id
}

async function pickRecord<Type extends RecordType>(
  context: EditContext,
  recordType: Type,
): Promise<RecordsByType[Type]> {
  return requireRecord(context.database, recordType, await pickId(context, recordType))
}

async function addDocument(context: EditContext): Promise<void> {
  const { random } = context
  const type = random.pickOne([
    'invoice',
    'invoice',
    'purchase_bill',
    random.pickOne(DOCUMENT_TYPES),
  ] as const)
  const lines = []
  for (let count = random.drawInteger(1, 2); count > 0; count--) {
    const item = await pickRecord(context, 'item')
    lines.push({
      item,
      quantityMilli: random.drawInteger(1, 8) * 500,
      ratePaise: drawAmount(context),
    })
  }
  const isWalkIn = type === 'invoice' && random.drawBoolean(0.4)
  await createTestDocument(context, type, {
    lines,
    date: addDaysToDate(getToday(context), random.pickOne([0, 0, 0, -2])),
    party: isWalkIn ? undefined : await pickRecord(context, 'party'),
  })
}

async function addLinkedDocument(context: EditContext): Promise<void> {
  const source = await pickRecord(context, 'document')
  const { conversionTypes, returnTypes } = DOCUMENT_RULES[source.type]
  const types = [...conversionTypes, ...returnTypes]
  if (types.length === 0) return
  const quantitiesMilli = context.random.pickOne([[], [500]])
  await createLinkedDocument(context, source, context.random.pickOne(types), { quantitiesMilli })
}

async function editDocument(context: EditContext): Promise<void> {
  const changes = context.random.pickOne([
    { ratePaise: drawAmount(context) },
    { notes: `Note ${drawAmount(context)}` },
  ])
  await editTestDocument(context, { id: await pickId(context, 'document') }, changes)
}

async function cancelRandomDocument(context: EditContext): Promise<void> {
  await cancelDocument(context, await pickId(context, 'document'))
}

async function addPayment(context: EditContext): Promise<void> {
  await recordTestPayment(context, await pickRecord(context, 'party'), drawAmount(context), {
    ledgerType: context.random.pickOne(['sales', 'sales', 'purchase']),
    direction: context.random.pickOne(['in', 'in', 'out']),
  })
}

async function editItem(context: EditContext): Promise<void> {
  const fields = context.random.pickOne([
    { name: `Item ${drawAmount(context)}` },
    { salePricePaise: drawAmount(context) },
    { priceIncludesTax: true },
    { purchasePricePaise: drawAmount(context) },
  ])
  await updateItem(context, await pickId(context, 'item'), fields)
}

async function editParty(context: EditContext): Promise<void> {
  const { random } = context
  const fields = random.pickOne([{ name: `Party ${drawAmount(context)}` }, { stateCode: '29' }])
  const openingBalancePaise = random.drawBoolean(0.3) ? drawAmount(context) - 100_000 : undefined
  await updateParty(context, await pickId(context, 'party'), fields, openingBalancePaise)
}

async function addStockEntry(context: EditContext): Promise<void> {
  const entry = {
    date: getToday(context),
    note: null,
    lines: [{ itemId: await pickId(context, 'item'), quantityMilli: 1500 }],
  }
  await createStockEntry(
    context,
    context.random.drawBoolean(0.5)
      ? { ...entry, type: 'count_correction' }
      : { ...entry, type: 'transfer', destinationStoreId: context.otherStoreId },
  )
}

async function drawExpense(context: EditContext): Promise<ExpenseInput> {
  await addDefaultExpenseCategories(context)
  const gst = { taxRateBps: 1800, supplierGstin: null, billNumber: null, hasInputCredit: false }
  return {
    categoryId: await pickId(context, 'expense_category'),
    date: getToday(context),
    mode: 'cash',
    amountPaise: drawAmount(context),
    note: null,
    gst: context.random.pickOne([gst, null]),
  }
}
