import type { NewItem } from '@/features/items/item-service'
import { BPS_PER_WHOLE, MILLI_PER_UNIT, PAISE_PER_RUPEE } from '@/lib/money'

import { createBarcode } from './identifiers'

const COST_SHARE = 0.82
const DAILY_STAPLES = ['Milk', 'Bread', 'Curd', 'Sugar']

/** `prices` are shelf prices in rupees by pack size; `loose` is sold by the kilogram. */
type Product = [
  name: string,
  hsnSac: string,
  taxPercent: number,
  prices: Record<string, number>,
  unit?: string,
]

// prettier-ignore
const PRODUCTS_BY_CATEGORY: Record<string, Product[]> = {
  'Dairy and bakery': [
    ['Milk', '0401', 0, { '500 ml': 29, '1 L': 57 }],
    ['Bread', '1905', 0, { '200 g': 25, '400 g': 45 }],
    ['Curd', '0403', 5, { '200 g': 24, '400 g': 45 }],
    ['Paneer', '0406', 0, { '200 g': 92, '1 kg': 420 }],
    ['Butter', '0405', 5, { '100 g': 58, '500 g': 285 }],
    ['Ghee', '0405', 5, { '200 ml': 140, '500 ml': 330, '1 L': 640 }],
  ],
  'Grains and pulses': [
    ['Sugar', '1701', 5, { loose: 46, '5 kg': 240 }],
    ['Basmati Rice', '1006', 5, { '1 kg': 135, '5 kg': 620, '25 kg': 2520 }, 'BAG'],
    ['Kolam Rice', '1006', 0, { loose: 68 }],
    ['Wheat Atta', '1101', 5, { '1 kg': 58, '5 kg': 265, '10 kg': 510 }, 'BAG'],
    ['Toor Dal', '0713', 0, { loose: 140 }],
    ['Moong Dal', '0713', 0, { loose: 124 }],
    ['Chana Dal', '0713', 0, { loose: 92 }],
    ['Urad Dal', '0713', 0, { loose: 132 }],
    ['Rajma', '0713', 5, { '500 g': 88, '1 kg': 170 }],
    ['Besan', '1106', 5, { '500 g': 60, '1 kg': 115 }],
    ['Rava', '1103', 5, { '500 g': 34, '1 kg': 64 }],
    ['Maida', '1101', 5, { '500 g': 30, '1 kg': 56 }],
    ['Poha', '1904', 5, { '500 g': 38, '1 kg': 72 }],
    ['Sabudana', '1903', 5, { '250 g': 28, '500 g': 52 }],
    ['Jaggery', '1701', 5, { '500 g': 42, '1 kg': 78 }],
  ],
  'Oil and spices': [
    ['Sunflower Oil', '1512', 5, { '1 L': 165, '5 L': 810, '15 L': 2350 }],
    ['Groundnut Oil', '1508', 5, { '1 L': 195, '5 L': 960 }],
    ['Mustard Oil', '1514', 5, { '500 ml': 95, '1 L': 182 }, 'BTL'],
    ['Salt', '2501', 0, { '1 kg': 28 }],
    ['Turmeric Powder', '0910', 5, { '100 g': 36, '200 g': 68, '500 g': 160 }],
    ['Chilli Powder', '0904', 5, { '100 g': 52, '200 g': 98, '500 g': 235 }],
    ['Coriander Powder', '0909', 5, { '100 g': 32, '200 g': 60, '500 g': 142 }],
    ['Jeera', '0909', 5, { '100 g': 48, '200 g': 92, '500 g': 220 }],
    ['Garam Masala', '0910', 5, { '50 g': 46, '100 g': 88 }],
    ['Cashews', '0801', 5, { '100 g': 115, '250 g': 275, '500 g': 530 }],
    ['Almonds', '0802', 5, { '100 g': 105, '250 g': 250, '500 g': 485 }],
    ['Raisins', '0806', 5, { '100 g': 48, '250 g': 115 }],
  ],
  Drinks: [
    ['Tea', '0902', 5, { '100 g': 60, '250 g': 145, '500 g': 280, '1 kg': 540 }],
    ['Instant Coffee', '2101', 5, { '25 g': 95, '50 g': 185, '100 g': 350 }],
    ['Cola Drink', '2202', 40, { '250 ml': 20, '750 ml': 40, '2 L': 95 }, 'BTL'],
    ['Lemon Soda', '2202', 40, { '250 ml': 20, '750 ml': 40, '2 L': 95 }, 'BTL'],
    ['Mango Drink', '2202', 5, { '250 ml': 20, '600 ml': 42, '1.2 L': 75 }, 'BTL'],
    ['Drinking Water', '2201', 5, { '500 ml': 10, '1 L': 20, '5 L': 70 }, 'BTL'],
    ['Malt Drink', '1901', 5, { '200 g': 110, '500 g': 255 }],
  ],
  Snacks: [
    ['Glucose Biscuits', '1905', 5, { '80 g': 10, '250 g': 28, '800 g': 85 }],
    ['Marie Biscuits', '1905', 5, { '120 g': 18, '250 g': 38 }],
    ['Rusk', '1905', 5, { '200 g': 38, '400 g': 72 }],
    ['Potato Chips', '2005', 5, { '25 g': 10, '50 g': 20, '115 g': 50 }],
    ['Bhujia', '2106', 5, { '200 g': 55, '400 g': 105, '1 kg': 245 }],
    ['Chivda', '2106', 5, { '200 g': 60, '500 g': 140 }],
    ['Instant Noodles', '1902', 5, { '70 g': 15, '280 g': 56, '560 g': 110 }],
    ['Milk Chocolate', '1806', 5, { '24 g': 20, '50 g': 45, '150 g': 170 }],
    ['Tomato Ketchup', '2103', 5, { '200 g': 55, '500 g': 115, '1 kg': 165 }, 'BTL'],
    ['Mango Pickle', '2001', 5, { '200 g': 58, '500 g': 130 }, 'BTL'],
    ['Corn Flakes', '1904', 5, { '250 g': 110, '475 g': 195 }],
  ],
  'Home care': [
    ['Detergent', '3402', 18, { '500 g': 70, '1 kg': 135, '4 kg': 510 }],
    ['Dishwash Gel', '3402', 18, { '250 ml': 58, '750 ml': 170 }, 'BTL'],
    ['Floor Cleaner', '3402', 18, { '500 ml': 105, '1 L': 198, '5 L': 860 }, 'BTL'],
    ['Toilet Cleaner', '3402', 18, { '500 ml': 99, '1 L': 190 }, 'BTL'],
    ['Mosquito Refill', '3808', 18, { '45 ml': 85, '90 ml': 160 }],
    ['Agarbatti', '3307', 5, { '20 sticks': 15, '100 sticks': 65 }],
    ['Garbage Bags', '3923', 18, { Small: 55, Medium: 75, Large: 110 }],
    ['LED Bulb', '8539', 18, { '7 W': 85, '9 W': 99, '12 W': 160 }, 'PCS'],
  ],
  'Personal care': [
    ['Toothpaste', '3306', 5, { '50 g': 30, '150 g': 92, '300 g': 175 }, 'PCS'],
    ['Toothbrush', '9603', 5, { Soft: 30, Medium: 25 }, 'PCS'],
    ['Bath Soap', '3401', 5, { '75 g': 32, '125 g': 54 }, 'PCS'],
    ['Shampoo', '3305', 5, { '80 ml': 62, '180 ml': 155, '340 ml': 290 }, 'BTL'],
    ['Hair Oil', '3305', 5, { '100 ml': 48, '250 ml': 115, '500 ml': 220 }, 'BTL'],
    ['Handwash', '3401', 18, { '200 ml': 89, '750 ml': 129 }],
    ['Talcum Powder', '3304', 5, { '100 g': 110, '300 g': 270 }, 'PCS'],
  ],
}

export type DemoItem = NewItem & { salePricePaise: number; lowStockLevelMilli: number }

function getLowStockLevel(name: string, rupees: number): number {
  if (DAILY_STAPLES.includes(name)) return rupees > 100 ? 5 : 20
  return rupees > 400 ? 2 : 5
}

function buildItems(
  category: string,
  [name, hsnSac, taxPercent, prices, unit = 'PAC']: Product,
): DemoItem[] {
  const taxRateBps = taxPercent * 100
  return Object.entries(prices).map(([size, rupees]) => ({
    name: size === 'loose' ? name : `${name} ${size}`,
    unit: size === 'loose' ? 'KGS' : unit,
    category,
    hsnSac,
    taxRateBps,
    zeroRateType: 'exempt',
    salePricePaise: rupees * PAISE_PER_RUPEE,
    priceIncludesTax: true,
    purchasePricePaise:
      Math.round((rupees * COST_SHARE) / (1 + taxRateBps / BPS_PER_WHOLE)) * PAISE_PER_RUPEE,
    lowStockLevelMilli: getLowStockLevel(name, rupees) * MILLI_PER_UNIT,
  }))
}

export const DEMO_ITEMS: DemoItem[] = Object.entries(PRODUCTS_BY_CATEGORY)
  .flatMap(([category, products]) => products.flatMap((product) => buildItems(category, product)))
  .map((item, index) => ({ ...item, barcode: createBarcode(index + 1) }))

/** It appears in the report "Items to complete". */
export const DEMO_ITEM_WITHOUT_HSN: NewItem = {
  name: 'Cloth Bag',
  salePricePaise: 2000,
  purchasePricePaise: 1200,
  taxRateBps: 500,
  priceIncludesTax: true,
}

export const DEMO_SERVICES: NewItem[] = [
  { name: 'Home Delivery', hsnSac: '996813', salePricePaise: 3000 },
  { name: 'Gift Packing', hsnSac: '998540', salePricePaise: 5000 },
].map((service) => ({
  ...service,
  isService: true,
  unit: 'NA',
  taxRateBps: 1800,
  priceIncludesTax: true,
}))
