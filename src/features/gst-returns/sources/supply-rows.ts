import { sql, type SQL } from 'drizzle-orm'

export const TAX_AMOUNT_KEYS = ['taxablePaise', 'igstPaise', 'cgstPaise', 'sgstPaise'] as const

export const TAX_PAISE = sql`(igstPaise + cgstPaise + sgstPaise)`

/** A select list with `buildExpression` of each of `TAX_AMOUNT_KEYS`, under that same key. */
export function mapTaxAmounts(buildExpression: (column: SQL) => SQL): SQL {
  const columns = TAX_AMOUNT_KEYS.map((key) => sql`${sql.identifier(key)}`)
  return sql.join(
    columns.map((column) => sql`${buildExpression(column)} AS ${column}`),
    sql`, `,
  )
}

/** Aggregates the tax amounts, with credits subtracted. */
export const NET_TAX_SUMS = mapTaxAmounts((column) => sql`sum(sign * ${column})`)

export const STORED_TAX_AMOUNTS = sql`
  taxable_paise AS taxablePaise, igst_paise AS igstPaise, cgst_paise AS cgstPaise,
  sgst_paise AS sgstPaise`

/**
 * One row per line or charge of `documentRows`, with that document's columns. `zeroRateType` is
 * NULL unless the rate is 0, and a 0% charge takes it from the document's first 0% line.
 */
export function selectSupplies(documentRows: SQL): SQL {
  return sql`
    SELECT document.*, tax_rate_bps AS taxRateBps, ${STORED_TAX_AMOUNTS},
      iif(tax_rate_bps = 0, zero_rate_type, NULL) AS zeroRateType
    FROM (${documentRows}) document CROSS JOIN document_lines ON document_id = recordId
    UNION ALL
    SELECT document.*, tax_rate_bps, ${STORED_TAX_AMOUNTS},
      iif(tax_rate_bps = 0, coalesce((
        SELECT zero_rate_type FROM document_lines line
        WHERE line.document_id = recordId AND line.tax_rate_bps = 0 ORDER BY line.position
      ), 'nil_rated'), NULL)
    FROM (${documentRows}) document CROSS JOIN document_charges ON document_id = recordId`
}

/** Adds `taxPaise` to rows that have the three tax heads. */
export function addTaxTotal(rows: SQL): SQL {
  return sql`SELECT *, ${TAX_PAISE} AS taxPaise FROM (${rows})`
}
