import { readFileSync } from 'node:fs'
import path from 'node:path'

import { writeXlsx } from 'hucre/xlsx'
import Papa from 'papaparse'

import type { ServiceContext } from '@/features/businesses/service-context'
import type { RowValues } from '@/features/imports/columns'
import { runImport, type ImportPlan } from '@/features/imports/import-service'
import { readImportTable } from '@/features/imports/import-table'
import {
  INITIAL_DEFAULTS,
  type ImportDefaults,
  type Importer,
  type RowPlan,
} from '@/features/imports/importer'
import { parseRows } from '@/features/imports/row-parser'
import { requireRecord } from '@/features/sync/record-repository'
import type { ProgressCallback } from '@/lib/progress'
import type { PickedFile } from '@/platform/file-picker'

import { ROOT_DIRECTORY } from '../scripts/paths'

type TestCell = string | number | Date | null

interface ImportOptions extends Partial<ImportDefaults> {
  reportProgress?: ProgressCallback
}

export function readFixtureText(name: string): string {
  return readFileSync(
    path.join(ROOT_DIRECTORY, `src/features/imports/fixtures/${name}.csv`),
    'utf8',
  )
}

export function readFixtureRows(name: string): string[][] {
  return Papa.parse<string[]>(readFixtureText(name), { skipEmptyLines: true }).data
}

export function createCsvFile(...lines: string[]): PickedFile {
  return { fileName: 'shop.csv', bytes: new TextEncoder().encode(lines.join('\n')) }
}

export async function createXlsxFile(rows: TestCell[][]): Promise<PickedFile> {
  return { fileName: 'shop.xlsx', bytes: await writeXlsx({ sheets: [{ name: 'Sheet1', rows }] }) }
}

/** A header and `itemCount` items, each with a barcode and 10 pieces of stock. */
export function generateItemRows(itemCount: number): TestCell[][] {
  return [
    ['Item name', 'Item code', 'HSN', 'Sale price', 'Purchase price', 'Stock', 'Tax Rate'],
    ...Array.from({ length: itemCount }, (_, index) => [
      `Assorted biscuits ${index}`,
      String(8_900_000_000_000 + index),
      '1905',
      20.5,
      15,
      10,
      'GST@5%',
    ]),
  ]
}

/** Imports `file` as a user would who accepts the detected columns. */
export async function importFile<Values extends RowValues, Plan extends RowPlan>(
  context: ServiceContext,
  importer: Importer<Values, Plan>,
  file: PickedFile,
  { reportProgress, ...defaults }: ImportOptions = {},
): Promise<ImportPlan> {
  const store = await requireRecord(context.database, 'store', context.storeId)
  const table = await readImportTable(file, importer, { storeName: store.name })
  const parsed = await parseRows(table, importer.columns)
  const request = { importer, parsed, defaults: { ...INITIAL_DEFAULTS, ...defaults } }
  return runImport(context, request, reportProgress)
}

export function listStatuses({ rows, faults }: ImportPlan): string[] {
  return [...rows.map(({ plan }) => plan.status), ...faults.map(({ message }) => message)]
}
