import { capitalize, union, upperFirst } from 'es-toolkit'

import type { Option } from '@/components/ui/option'
import { translate, type TranslationKey } from '@/i18n/translate'
import { MILLI_PER_UNIT } from '@/lib/money'
import { formatQuantity } from '@/lib/number-format'

import unitCodes from './unit-codes.json'

/** GSTR-1 reports every service with this unit quantity code. */
export const SERVICE_UNIT = 'NA'

const OFFICIAL_NAMES = new Map(unitCodes.map(({ code, name }) => [code, name]))
const COMMON_UNITS = ['PCS', 'KGS', 'PAC', 'BOX', 'BAG', 'BTL', 'LTR', 'MTR', 'DOZ', 'GMS', 'PRS']
const MEASURED_UNITS = ['KGS', 'GMS', 'QTL', 'TON', 'LTR', 'MLT', 'MTR', 'YDS', 'SQF', 'SQM']

/** `BAG` → `bag`, or `bags` when `quantityMilli` is not one unit. `SERVICE_UNIT` has no label. */
export function getUnitLabel(unit: string, quantityMilli = MILLI_PER_UNIT): string {
  if (unit === SERVICE_UNIT) return ''
  if (!OFFICIAL_NAMES.has(unit)) return unit
  const count = Math.abs(quantityMilli) / MILLI_PER_UNIT
  return translate(`units.${unit}` as TranslationKey, { count })
}

/** `BAG` → `bags` */
export function getPluralUnitLabel(unit: string): string {
  return getUnitLabel(unit, 2 * MILLI_PER_UNIT)
}

/** 42000 and `BAG` → `42 bags` */
export function formatUnitQuantity(quantityMilli: number, unit: string): string {
  return `${formatQuantity(quantityMilli)} ${getUnitLabel(unit, quantityMilli)}`.trim()
}

/** 3000 and `BAG` → `+3 bags` */
export function formatQuantityChange(quantityMilli: number, unit: string): string {
  return (quantityMilli > 0 ? '+' : '') + formatUnitQuantity(quantityMilli, unit)
}

/** True for goods sold loose, whose price reads as `₹46/kg`. */
export function isMeasuredUnit(unit: string): boolean {
  return MEASURED_UNITS.includes(unit)
}

/** The units of goods, the common ones first. */
export function listUnitOptions(): Option<string>[] {
  return union(COMMON_UNITS, [...OFFICIAL_NAMES.keys()])
    .filter((code) => code !== SERVICE_UNIT)
    .map((code) => ({
      value: code,
      label: upperFirst(getPluralUnitLabel(code)),
      detail: `${code} · ${capitalize(OFFICIAL_NAMES.get(code)!)}`,
    }))
}
