/** Pairs the rows of a file with stored records, so that importing it again doubles nothing. */
import type { ProgressCallback } from '@/lib/progress'

/** Normalised identifying values by field. Each has `name`; a blank one is null or undefined. */
export type Identity = Record<string, string | null | undefined>

export interface IdentityRules {
  /** Sets of fields, the strongest first. A row and a record match when they share a whole set. */
  matchKeys: readonly (readonly string[])[]
  /** A row and a record that differ in one of these never match by name alone. */
  codeFields: readonly string[]
}

export function normalizeName(name: string): string {
  return name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ')
}

function buildKey(identity: Identity, fields: readonly string[]): string | null {
  const values = fields.map((field) => identity[field])
  return values.every(Boolean) ? values.join('\n') : null
}

/** Returns the index in `records` for each index in `rows` that matches. A record matches once. */
export async function matchRecords(
  rows: readonly Identity[],
  records: readonly Identity[],
  { matchKeys, codeFields }: IdentityRules,
  reportProgress?: ProgressCallback,
): Promise<Map<number, number>> {
  const recordIndexesByRow = new Map<number, number>()
  const unmatchedRecords = new Set(records.keys())
  const passes = [
    ...matchKeys.map((fields) => ({ fields, conflictFields: [] })),
    { fields: ['name'], conflictFields: codeFields },
  ]

  for (const [passIndex, { fields, conflictFields }] of passes.entries()) {
    const candidatesByKey = new Map<string, number[]>()
    for (const recordIndex of unmatchedRecords) {
      const key = buildKey(records[recordIndex]!, fields)
      if (key === null) continue
      if (!candidatesByKey.has(key)) candidatesByKey.set(key, [])
      candidatesByKey.get(key)!.push(recordIndex)
    }

    for (const [rowIndex, row] of rows.entries()) {
      if (recordIndexesByRow.has(rowIndex)) continue
      const recordIndex = candidatesByKey
        .get(buildKey(row, fields) ?? '')
        ?.find(
          (index) =>
            unmatchedRecords.has(index) && !hasConflict(row, records[index]!, conflictFields),
        )
      if (recordIndex === undefined) continue
      recordIndexesByRow.set(rowIndex, recordIndex)
      unmatchedRecords.delete(recordIndex)
    }
    await reportProgress?.((passIndex + 1) / passes.length)
  }
  return recordIndexesByRow
}

function hasConflict(row: Identity, record: Identity, fields: readonly string[]): boolean {
  return fields.some((field) => row[field] && record[field] && row[field] !== record[field])
}
