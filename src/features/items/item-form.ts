import { z } from 'zod'

import type { ZeroRateType } from '@/db/schema'
import { normalizeBarcode } from '@/features/scanner/barcodes'
import {
  allowBlank,
  amountSchema,
  quantitySchema,
  rejectField,
  shortTextSchema,
  signedQuantitySchema,
} from '@/lib/field-schemas'
import { formatDecimalInput } from '@/lib/number-format'
import { MONEY_DECIMALS, normalizeDigits, QUANTITY_DECIMALS } from '@/lib/number-parsing'

import { DEFAULT_ITEM_FIELDS, type ItemFields, type StoreOpening } from './item-service'
import { SERVICE_UNIT } from './units'

export const ZERO_RATE_TYPES = ['nil_rated', 'exempt', 'non_gst'] satisfies ZeroRateType[]

export const hsnSacSchema = shortTextSchema.transform((text, context) => {
  const digits = normalizeDigits(text).replace(/[\s.]/g, '')
  return /^(\d\d){2,4}$/.test(digits) ? digits : rejectField(context, 'items.invalidHsnSac')
})

const openingSchema = z.object({
  storeId: z.string(),
  quantityMilli: allowBlank(signedQuantitySchema).transform((milli) => milli ?? 0),
  unitCostPaise: allowBlank(amountSchema),
})

const fieldsSchema = z.object({
  name: shortTextSchema,
  salePricePaise: allowBlank(amountSchema).transform((paise) => paise ?? 0),
  priceIncludesTax: z.boolean(),
  taxRateBps: z.number(),
  zeroRateType: z.enum(ZERO_RATE_TYPES),
  purchasePricePaise: allowBlank(amountSchema),
  mrpPaise: allowBlank(amountSchema),
  barcode: allowBlank(shortTextSchema.transform(normalizeBarcode)),
  sku: allowBlank(shortTextSchema),
  hsnSac: allowBlank(hsnSacSchema),
  category: allowBlank(shortTextSchema),
  imageHash: z.string().nullable(),
  isService: z.boolean(),
  unit: z.string(),
  lowStockLevelMilli: allowBlank(quantitySchema),
  openings: z.array(openingSchema),
})

export type ItemFormInput = z.input<typeof fieldsSchema>
export type ItemFormOutput = z.output<typeof fieldsSchema>

/** A service hides the stock fields, so text left in them must not block saving. */
export const itemFormSchema = z
  .custom<ItemFormInput>()
  .transform((values) =>
    values.isService
      ? { ...values, unit: SERVICE_UNIT, lowStockLevelMilli: '', openings: [] }
      : values,
  )
  .pipe(fieldsSchema)

export function buildItemFormInput(
  fields: Partial<ItemFields>,
  openings: readonly StoreOpening[] = [],
): ItemFormInput {
  const item = { ...DEFAULT_ITEM_FIELDS, ...fields }
  return {
    name: item.name ?? '',
    isService: item.isService,
    unit: item.unit === SERVICE_UNIT ? DEFAULT_ITEM_FIELDS.unit : item.unit,
    salePricePaise: formatDecimalInput(item.salePricePaise || null, MONEY_DECIMALS),
    priceIncludesTax: item.priceIncludesTax,
    taxRateBps: item.taxRateBps,
    zeroRateType: item.zeroRateType,
    purchasePricePaise: formatDecimalInput(item.purchasePricePaise, MONEY_DECIMALS),
    mrpPaise: formatDecimalInput(item.mrpPaise, MONEY_DECIMALS),
    barcode: item.barcode ?? '',
    sku: item.sku ?? '',
    hsnSac: item.hsnSac ?? '',
    category: item.category ?? '',
    imageHash: item.imageHash,
    lowStockLevelMilli: formatDecimalInput(item.lowStockLevelMilli, QUANTITY_DECIMALS),
    openings: openings.map(({ storeId, quantityMilli, unitCostPaise }) => ({
      storeId,
      quantityMilli: formatDecimalInput(quantityMilli || null, QUANTITY_DECIMALS),
      unitCostPaise: formatDecimalInput(unitCostPaise, MONEY_DECIMALS),
    })),
  }
}
