import { chunk } from 'es-toolkit'

const BATCH_SIZE = 500

/** `fraction` runs from 0 to 1. Rejects once the user has cancelled. */
export type ProgressCallback = (fraction: number) => Promise<void>

/** Converts `rows` in batches, so that the screen can draw its progress between them. */
export async function convertRows<Row, Result>(
  rows: readonly Row[],
  convertRow: (row: Row) => Result,
  reportProgress?: ProgressCallback,
): Promise<Result[]> {
  const results: Result[] = []
  for (const batch of chunk(rows, BATCH_SIZE)) {
    results.push(...batch.map(convertRow))
    await reportProgress?.(results.length / rows.length)
  }
  return results
}

/** Returns the callback for one phase, which covers `start` to `end` of `reportProgress`. */
export function scaleProgress(
  reportProgress: ProgressCallback | undefined,
  start: number,
  end: number,
): ProgressCallback {
  return async (fraction) => reportProgress?.(start + fraction * (end - start))
}
