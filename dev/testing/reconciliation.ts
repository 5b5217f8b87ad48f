/** Runs equations between reports on several random ledgers, periods and stores. */
import { sumBy } from 'es-toolkit'
import { beforeAll, describe, expect } from 'vitest'

import type { RegistrationType } from '@/db/schema'
import type { ColumnKey, ReportId, ReportRow } from '@/features/reports/report-types'
import { ALL_TIME, type DateRange } from '@/lib/date-ranges'

import { createRandomLedger, type RandomLedger } from './random-ledger'
import { runReport, type ReportOptions } from './report-runner'

interface Scenario {
  seed: number
  registrationType: RegistrationType
  range: DateRange
  storeIndexes: (0 | 1)[]
}

const MIDDLE_RANGE = { from: '2026-10-03', to: '2026-12-20' }
const SCENARIOS: Scenario[] = [
  { seed: 1, registrationType: 'regular', range: ALL_TIME, storeIndexes: [0, 1] },
  { seed: 2, registrationType: 'regular', range: MIDDLE_RANGE, storeIndexes: [0, 1] },
  { seed: 3, registrationType: 'regular', range: MIDDLE_RANGE, storeIndexes: [1] },
  { seed: 4, registrationType: 'composition', range: ALL_TIME, storeIndexes: [0] },
  { seed: 5, registrationType: 'unregistered', range: MIDDLE_RANGE, storeIndexes: [0, 1] },
]

/** Reads reports with the scenario's period and stores, unless `options` override them. */
export interface ReportReader {
  getLedger(): RandomLedger
  getStoreIds(): string[]
  listRows(id: ReportId, options?: ReportOptions): Promise<ReportRow[]>
  getTotal(id: ReportId, column: ColumnKey, options?: ReportOptions): Promise<number>
}

export const REGULAR_SCENARIOS = SCENARIOS.filter(
  ({ registrationType }) => registrationType === 'regular',
)

export function describeRandomLedgers(
  defineTests: (reader: ReportReader) => void,
  scenarios = SCENARIOS,
  createLedger = createRandomLedger,
): void {
  describe.each(scenarios)(
    'random ledger $seed',
    ({ seed, registrationType, range, storeIndexes }) => {
      let ledger: RandomLedger
      beforeAll(async () => void (ledger = await createLedger(seed, registrationType)), 60_000)

      const getStoreIds = (): string[] => storeIndexes.map((index) => ledger.stores[index].storeId)
      const loadTable = (id: ReportId, options?: ReportOptions) =>
        runReport(ledger.stores[0], id, { period: range, storeIds: getStoreIds(), ...options })
      defineTests({
        getLedger: () => ledger,
        getStoreIds,
        listRows: async (id, options) => (await loadTable(id, options)).rows,
        getTotal: async (id, column, options) =>
          Number((await loadTable(id, options)).totals[column]),
      })
    },
  )
}

/** Two totals of 0 or NaN would agree without testing anything. */
export function expectEqualTotals(actual: number, expected: number): void {
  expect(actual).toBe(expected)
  expect(actual).toBeTruthy()
}

/** Sums `column` over the rows whose `type` is one of `types`, or over all rows. */
export function sumColumn(
  rows: readonly ReportRow[],
  column: ColumnKey,
  types?: readonly string[],
): number {
  const matchingRows = rows.filter((row) => types?.includes(String(row.type)) ?? true)
  return sumBy(matchingRows, (row) => Number(row[column]))
}

/** Sums `column` for each value of `idColumn`. Null ids and sums of 0 are left out. */
export function sumById(
  rows: readonly ReportRow[],
  column: ColumnKey,
  idColumn = 'recordId',
): Record<string, number> {
  const sums: Record<string, number> = {}
  for (const row of rows) {
    const id = row[idColumn]
    if (id) sums[id] = (sums[id] ?? 0) + Number(row[column])
  }
  return Object.fromEntries(Object.entries(sums).filter(([, sum]) => sum !== 0))
}
