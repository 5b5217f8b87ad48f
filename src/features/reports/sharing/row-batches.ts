import { chunk } from 'es-toolkit'

import type { ProgressCallback, ReportRow } from '../report-types'

const BATCH_SIZE = 500

/** Converts `rows` in batches, so that the screen can draw its progress between them. */
export async function convertRows<Result>(
  rows: readonly ReportRow[],
  convertRow: (row: ReportRow) => Result,
  reportProgress?: ProgressCallback,
): Promise<Result[]> {
  const results: Result[] = []
  for (const batch of chunk(rows, BATCH_SIZE)) {
    results.push(...batch.map(convertRow))
    await reportProgress?.(results.length / rows.length)
  }
  return results
}
