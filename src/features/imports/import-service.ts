import { chunk, noop, sortBy } from 'es-toolkit'

import { hasStoreAccess, requirePermission } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'
import { commitChange } from '@/features/sync/change-service'
import { describeError } from '@/i18n/describe-error'
import { translate } from '@/i18n/translate'
import { convertRows, scaleProgress, type ProgressCallback } from '@/lib/progress'
import { RuleError } from '@/lib/rule-error'

import type { RowValues } from './columns'
import type { ImportDefaults, Importer, RowPlan } from './importer'
import { matchRecords, type Identity } from './record-matching'
import type { ParsedRow, ParsedRows, RowFault } from './row-parser'

/** An item with stock is 3 server rows and 800 bytes; a 200-change push allows 5,000 and 2 MiB. */
const ROWS_PER_CHANGE = 8
const PLAN_BATCH_SIZE = 500

export interface ImportRequest<Values extends RowValues, Plan extends RowPlan> {
  importer: Importer<Values, Plan>
  parsed: ParsedRows<Values>
  defaults: ImportDefaults
}

export interface PlannedRow<Plan = RowPlan> {
  rowNumber: number
  name: string
  plan: Plan
}

export interface ImportPlan<Plan = RowPlan> {
  rows: PlannedRow<Plan>[]
  /** In row order. */
  faults: RowFault[]
}

type IdentifiedRow<Values> = ParsedRow<Values> & { identity: Identity }

/** Returns what importing into the context's store would do, and writes nothing. */
export async function planImport<Values extends RowValues, Plan extends RowPlan>(
  context: ServiceContext,
  { importer, parsed, defaults }: ImportRequest<Values, Plan>,
  reportProgress?: ProgressCallback,
): Promise<ImportPlan<Plan>> {
  requirePermission(context.membership, importer.permission)
  if (!hasStoreAccess(context.membership, context.storeId)) throw new RuleError('errors.forbidden')

  const results = await identifyRows(importer, parsed.rows, scaleProgress(reportProgress, 0, 0.2))
  const rows = results.filter((result) => 'values' in result)
  const faults = [...parsed.faults, ...results.filter((result) => 'message' in result)]
  const records = await importer.loadIdentities(context)
  const recordIndexes = await matchRecords(
    rows.map(({ identity }) => identity),
    records,
    importer,
    scaleProgress(reportProgress, 0.2, 0.4),
  )
  const matches = rows.map((row, index) => ({
    row,
    recordId: records[recordIndexes.get(index) ?? -1]?.id ?? null,
  }))

  const plannedRows: PlannedRow<Plan>[] = []
  const batches = chunk(matches, PLAN_BATCH_SIZE)
  const reportPlanning = scaleProgress(reportProgress, 0.4, 1)
  for (const [batchIndex, batch] of batches.entries()) {
    const recordIds = batch.flatMap(({ recordId }) => recordId ?? [])
    const planRow = await importer.loadPlanner(context, recordIds, defaults)
    for (const { row, recordId } of batch) {
      const label = { rowNumber: row.rowNumber, name: row.values.name }
      try {
        plannedRows.push({ ...label, plan: planRow(row.values, recordId) })
      } catch (error) {
        if (!(error instanceof RuleError)) throw error
        faults.push({ ...label, message: describeError(error) })
      }
    }
    await reportPlanning((batchIndex + 1) / batches.length)
  }
  return { rows: plannedRows, faults: sortBy(faults, ['rowNumber']) }
}

/**
 * Plans again, because a sync or an interrupted import can make a preview stale, and then commits
 * small changes. Those committed before an interruption stay.
 */
export async function runImport<Values extends RowValues, Plan extends RowPlan>(
  context: ServiceContext,
  request: ImportRequest<Values, Plan>,
  reportProgress?: ProgressCallback,
): Promise<ImportPlan<Plan>> {
  const importPlan = await planImport(context, request, scaleProgress(reportProgress, 0, 0.1))
  if (request.defaults.taxRateBps === null && countDefaultedRows(importPlan, 'taxRateBps') > 0) {
    throw new RuleError('imports.taxRateRequired')
  }
  const plans = importPlan.rows
    .map(({ plan }) => plan)
    .filter(({ status }) => status !== 'unchanged')
  const batches = chunk(plans, ROWS_PER_CHANGE)
  const reportWriting = scaleProgress(reportProgress, 0.1, 1)
  // A notification per change would refetch every mounted screen throughout the import.
  const silentContext = { ...context, notifyChange: noop }
  try {
    for (const [batchIndex, batch] of batches.entries()) {
      await commitChange(silentContext, (change) =>
        request.importer.writePlans(context, change, batch),
      )
      await reportWriting((batchIndex + 1) / batches.length)
    }
  } finally {
    context.notifyChange('outbox')
  }
  return importPlan
}

export function countDefaultedRows({ rows }: ImportPlan, field: keyof ImportDefaults): number {
  return rows.filter(({ plan }) => plan.usesDefault?.[field]).length
}

/** A row that repeats an earlier one becomes a fault. */
function identifyRows<Values extends RowValues, Plan extends RowPlan>(
  importer: Importer<Values, Plan>,
  rows: readonly ParsedRow<Values>[],
  reportProgress: ProgressCallback,
): Promise<(IdentifiedRow<Values> | RowFault)[]> {
  const rowNumbersByKey = new Map<string, number>()
  function identifyRow({ rowNumber, values }: ParsedRow<Values>): IdentifiedRow<Values> | RowFault {
    const identity = importer.getIdentity(values)
    const fields = importer.listUniqueFields(values)
    const key = fields.map((field) => `${field}:${identity[field] ?? ''}`).join('\n')
    const firstRowNumber = rowNumbersByKey.get(key)
    if (firstRowNumber === undefined) {
      rowNumbersByKey.set(key, rowNumber)
      return { rowNumber, values, identity }
    }
    const column = translate(importer.columns[fields[0]!].labelKey)
    const message = translate('imports.faults.duplicate', { column, rowNumber: firstRowNumber })
    return { rowNumber, name: values.name, message }
  }
  return convertRows(rows, identifyRow, reportProgress)
}
