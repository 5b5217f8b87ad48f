import { and, eq, isNull } from 'drizzle-orm'
import { keyBy } from 'es-toolkit'

import { items, type Item, type StockEntry } from '@/db/schema'
import { requireUnlockedDate } from '@/features/businesses/books-lock'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { DEFAULT_ITEM_FIELDS, type ItemFields } from '@/features/items/item-service'
import { listBarcodeVariants } from '@/features/scanner/barcodes'
import {
  getOpeningEntryId,
  writeOpeningStock,
  type OpeningStock,
} from '@/features/stock/opening-stock'
import { listStockLevels } from '@/features/stock/stock-repository'
import type { ChangeWriter } from '@/features/sync/change-service'
import { loadRecords, requireRecord } from '@/features/sync/record-repository'
import { RuleError } from '@/lib/rule-error'

import type { ImportDefaults, Importer, RowPlanner } from './importer'
import { ITEM_COLUMNS, type ItemValues } from './item-columns'
import { buildItemFields } from './item-values'
import { normalizeName, type Identity } from './record-matching'
import { planRecordUpdate, writeRecordPlan, type RecordPlan } from './record-plan'

type Opening = Pick<OpeningStock, 'quantityMilli' | 'unitCostPaise'>

/** `opening` is null when the opening stock stays as it is. */
type ItemPlan = RecordPlan<'item'> & { opening: Opening | null }

export const itemImporter: Importer<ItemValues, ItemPlan> = {
  kind: 'items',
  permission: 'edit_items',
  columns: ITEM_COLUMNS,
  matchKeys: [['id'], ['barcode', 'name'], ['barcode'], ['sku', 'name'], ['sku']],
  codeFields: ['barcode', 'sku'],
  getIdentity,
  listUniqueFields: (values) => [
    (['id', 'barcode', 'sku'] as const).find((field) => values[field]) ?? 'name',
  ],
  loadIdentities,
  loadPlanner,
  writePlans,
}

function getIdentity({
  id,
  name,
  barcode,
  sku,
}: Pick<Item, 'name'> & Partial<Pick<Item, 'id' | 'barcode' | 'sku'>>): Identity {
  return {
    id,
    name: normalizeName(name),
    barcode: barcode && listBarcodeVariants(barcode)[0]!.toLowerCase(),
    sku: sku?.toLowerCase(),
  }
}

async function loadIdentities(context: ServiceContext): Promise<Identity[]> {
  const rows = await context.database
    .select({ id: items.id, name: items.name, barcode: items.barcode, sku: items.sku })
    .from(items)
    .where(and(eq(items.businessId, context.businessId), isNull(items.deletedAt)))
    .orderBy(items.id)
  return rows.map(getIdentity)
}

async function loadPlanner(
  context: ServiceContext,
  itemIds: readonly string[],
  defaults: ImportDefaults,
): Promise<RowPlanner<ItemValues, ItemPlan>> {
  const { database, storeId } = context
  const business = await requireRecord(database, 'business', context.businessId)
  const itemsById = keyBy(await loadRecords(database, 'item', itemIds), ({ id }) => id)
  const entryIds = itemIds.map((itemId) => getOpeningEntryId({ itemId, storeId }))
  const entries = await loadRecords(database, 'stock_entry', entryIds)
  const entriesByItemId = keyBy(entries, ({ lines }) => lines[0]!.itemId)
  const levels = await listStockLevels(database, context.membership, itemIds)
  const stockedIds = new Set(
    levels.filter((level) => level.quantityMilli !== 0).map((level) => level.itemId),
  )
  const newItemFields = {
    ...DEFAULT_ITEM_FIELDS,
    taxRateBps: defaults.taxRateBps ?? 0,
    priceIncludesTax: defaults.priceIncludesTax,
  }

  return (values, itemId) => {
    const stored = itemId === null ? undefined : itemsById[itemId]
    const storedEntry = stored && entriesByItemId[stored.id]
    const base = stored ?? newItemFields
    const fields = buildItemFields(business, base, values)
    const opening = planOpening(values, fields, stored, storedEntry)
    if (opening) requireUnlockedDate(business, storedEntry?.date ?? getToday(context))
    if (!stored) {
      const usesDefault = {
        taxRateBps: !values.tax && business.registrationType !== 'unregistered',
        priceIncludesTax:
          values.priceIncludesTax === undefined && business.registrationType === 'regular',
      }
      return { status: 'new', usesDefault, recordId: null, fields, opening }
    }

    const plan = planRecordUpdate('item', stored, fields, opening !== null)
    if (plan.fields.isService && stockedIds.has(stored.id)) throw new RuleError('items.hasStock')
    return { ...plan, opening }
  }
}

/** A new purchase price revalues an unchanged quantity only if the old price, or none, valued it. */
function planOpening(
  { openingQuantityMilli: quantityMilli }: ItemValues,
  { isService, purchasePricePaise }: ItemFields,
  stored: Item | undefined,
  storedEntry: StockEntry | undefined,
): Opening | null {
  if (quantityMilli === undefined || isService) return null
  const { quantityMilli: storedMilli = 0, unitCostPaise: storedCostPaise = null } =
    storedEntry?.lines[0] ?? {}
  const hasOwnCost = storedCostPaise !== null && storedCostPaise !== stored?.purchasePricePaise
  const isRevalued =
    quantityMilli !== 0 && !hasOwnCost && purchasePricePaise !== stored?.purchasePricePaise
  if (quantityMilli === storedMilli && !isRevalued) return null
  return { quantityMilli, unitCostPaise: hasOwnCost ? storedCostPaise : purchasePricePaise }
}

async function writePlans(
  context: ServiceContext,
  change: ChangeWriter,
  plans: readonly ItemPlan[],
): Promise<void> {
  const openings: OpeningStock[] = []
  for (const plan of plans) {
    const itemId = writeRecordPlan(context, change, 'item', plan)
    if (plan.opening) openings.push({ ...plan.opening, itemId, storeId: context.storeId })
  }
  await writeOpeningStock(context, change, openings)
}
