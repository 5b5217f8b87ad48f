import { normalizeBarcode } from '@/features/scanner/barcodes'
import { listTranslations } from '@/i18n/translate'
import {
  amountSchema,
  quantitySchema,
  shortTextSchema,
  signedQuantitySchema,
} from '@/lib/field-schemas'

import {
  codeSchema,
  createChoiceSchema,
  moneyTextSchema,
  numberTextSchema,
  singleLineSchema,
  taxInclusiveSchema,
} from './cell-schemas'
import type { ImportColumns } from './columns'
import { hsnCellSchema, taxSchema, unitSchema, type ItemTax } from './item-cell-schemas'

export interface ItemValues {
  name: string
  salePricePaise?: number
  priceIncludesTax?: boolean
  tax?: ItemTax
  openingQuantityMilli?: number
  unit?: string
  purchasePricePaise?: number
  purchasePriceIncludesTax?: boolean
  mrpPaise?: number
  barcode?: string
  sku?: string
  hsnSac?: string
  category?: string
  lowStockLevelMilli?: number
  isService?: boolean
  id?: string
}

const priceSchema = moneyTextSchema.pipe(amountSchema)

export const ITEM_COLUMNS: ImportColumns<ItemValues> = {
  name: {
    labelKey: 'imports.columns.itemName',
    aliases: ['product name', 'name', 'item', 'product', 'particulars', 'नाम'],
    format: 'text',
    schema: singleLineSchema,
  },
  salePricePaise: {
    labelKey: 'imports.columns.salePrice',
    aliases: ['sales price', 'selling price', 'sale rate', 'rate', 'price', 'दाम', 'रेट'],
    format: 'money',
    schema: priceSchema,
  },
  priceIncludesTax: {
    labelKey: 'imports.columns.saleIncludesTax',
    aliases: ['sales tax inclusive', 'inclusive of tax', 'tax inclusive'],
    format: 'text',
    schema: taxInclusiveSchema,
  },
  tax: {
    labelKey: 'gst.taxRate',
    aliases: ['tax rate', 'gst tax rate', 'intra state tax rate', 'gst', 'tax'],
    format: 'text',
    schema: taxSchema,
  },
  openingQuantityMilli: {
    labelKey: 'stock.entryType.opening',
    aliases: [
      'opening stock quantity',
      'opening quantity',
      'current stock quantity',
      'current stock',
      'stock quantity',
      'stock',
      'quantity',
      'qty',
      'स्टॉक',
    ],
    // Zoho's `Opening Stock` is the stock on the day that the shop began using Zoho.
    preferredAliases: ['stock on hand'],
    format: 'number',
    schema: numberTextSchema.pipe(signedQuantitySchema),
  },
  unit: {
    labelKey: 'exports.columns.unit',
    aliases: ['base unit', 'usage unit', 'units', 'uom'],
    format: 'text',
    schema: unitSchema,
  },
  purchasePricePaise: {
    labelKey: 'imports.columns.purchasePrice',
    aliases: ['purchase rate', 'cost price', 'cost'],
    format: 'money',
    schema: priceSchema,
  },
  purchasePriceIncludesTax: {
    labelKey: 'imports.columns.purchaseIncludesTax',
    aliases: ['purchase tax inclusive'],
    format: 'text',
    schema: taxInclusiveSchema,
  },
  mrpPaise: {
    labelKey: 'imports.columns.mrp',
    aliases: ['default mrp'],
    format: 'money',
    schema: priceSchema,
  },
  barcode: {
    labelKey: 'items.barcode',
    // Vyapar and myBillBook scan and print the item code as the barcode.
    aliases: ['item code', 'code', 'ean', 'upc'],
    format: 'text',
    schema: codeSchema.transform(normalizeBarcode),
  },
  sku: {
    labelKey: 'imports.columns.sku',
    aliases: ['item code', 'code'],
    format: 'text',
    schema: codeSchema,
  },
  hsnSac: {
    labelKey: 'exports.columns.hsnSac',
    aliases: ['hsn', 'hsn code', 'hsn/sac code', 'sac'],
    format: 'text',
    schema: hsnCellSchema,
  },
  category: {
    labelKey: 'exports.columns.categoryId',
    aliases: ['item category', 'category name'],
    format: 'text',
    schema: singleLineSchema,
  },
  lowStockLevelMilli: {
    labelKey: 'imports.columns.lowStockLevel',
    aliases: ['minimum stock quantity', 'low stock alert quantity', 'reorder point', 'min stock'],
    format: 'number',
    schema: numberTextSchema.pipe(quantitySchema),
  },
  isService: {
    labelKey: 'imports.columns.itemType',
    // Zoho has both, and its `Item Type` holds `Inventory` or `Sales`.
    aliases: ['product type', 'item type'],
    format: 'text',
    schema: createChoiceSchema('imports.faults.itemType', [
      [true, [...listTranslations('items.service'), 'services']],
      [false, [...listTranslations('exports.goods'), 'product', 'products']],
    ]),
  },
  id: { labelKey: 'exports.columns.id', aliases: [], format: 'text', schema: shortTextSchema },
}
