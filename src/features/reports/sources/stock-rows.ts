import { sql, type SQL } from 'drizzle-orm'

import { BPS_PER_WHOLE } from '@/lib/money'

import { divideRounded, isInScope, isInStores, type ReportScope } from './report-sql'

/** One row per stock movement. Cancelled movements and their reversals are left out. */
export function selectMovements(scope: ReportScope): SQL {
  // Goods transferred with no known cost take the destination's average, which revalues them.
  const valuePaise = sql`iif(source_type = 'transfer', coalesce(stated_value_paise, 0), value_paise)`
  return sql`
    SELECT source_record_type AS recordType, source_id AS recordId, source_type AS type, date,
      item_id AS itemId, store_id AS storeId, day_index AS dayIndex,
      quantity_milli AS quantityMilli, ${valuePaise} AS valuePaise,
      value_paise - ${valuePaise} + revaluation_paise AS revaluationPaise
    FROM stock_movements
    WHERE ${isInScope('stock_movements', scope)} AND status = 'live'`
}

/** One row per item and store that has moved, with its balance on the range's last day. */
export function selectStockBalances(scope: ReportScope): SQL {
  return sql`
    SELECT level.item_id AS itemId, level.store_id AS storeId,
      closing.balance_quantity_milli AS quantityMilli, closing.balance_value_paise AS valuePaise
    FROM stock_levels level
    CROSS JOIN stock_movements closing ON closing.id = (
      SELECT id FROM stock_movements
      WHERE item_id = level.item_id AND store_id = level.store_id AND date <= ${scope.range.to}
      ORDER BY date DESC, day_index DESC LIMIT 1)
    WHERE ${isInStores('level', scope)}`
}

/** One row per item that is not deleted or still has stock, with its stock in the scope's stores. */
export function selectItems(scope: ReportScope): SQL {
  // Only a regular business charges GST on its sales.
  const taxRateBps = sql`iif(business.registration_type = 'regular', item.tax_rate_bps, 0)`
  const taxFactorBps = sql`(${BPS_PER_WHOLE} + ${taxRateBps})`
  const price = sql`item.sale_price_paise`
  return sql`
    SELECT 'item' AS recordType, item.id AS recordId, item.name AS item, item.unit, item.sku,
      item.barcode, item.hsn_sac AS hsnSac, item.is_service AS isService,
      item.deleted_at IS NULL AS isActive, item.purchase_price_paise AS purchasePricePaise,
      business.registration_type AS registrationType, ${taxRateBps} AS taxRateBps,
      iif(item.price_includes_tax,
        ${divideRounded(sql`${price} * ${BPS_PER_WHOLE}`, taxFactorBps)}, ${price}) AS salePricePaise,
      iif(item.price_includes_tax,
        ${price}, ${divideRounded(sql`${price} * ${taxFactorBps}`, BPS_PER_WHOLE)}) AS priceWithTaxPaise,
      coalesce(stock.quantityMilli, iif(item.is_service, NULL, 0)) AS stockMilli,
      coalesce(stock.valuePaise, 0) AS costValuePaise
    FROM businesses business
    CROSS JOIN items item ON item.business_id = business.id
    LEFT JOIN (
      SELECT itemId, sum(quantityMilli) AS quantityMilli, sum(valuePaise) AS valuePaise
      FROM (${selectStockBalances(scope)}) GROUP BY itemId
    ) stock ON stock.itemId = item.id
    WHERE business.id = ${scope.businessId}
      AND (item.deleted_at IS NULL OR stock.quantityMilli <> 0 OR stock.valuePaise <> 0)`
}
