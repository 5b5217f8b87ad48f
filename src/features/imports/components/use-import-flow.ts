import { useState } from 'react'

import { showToast } from '@/components/overlay/toast'
import type { Store } from '@/db/schema'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import { useAction } from '@/hooks/use-action'
import { useProgressTask, type ProgressTask } from '@/hooks/use-progress-task'
import { useServices } from '@/hooks/use-services'
import { describeError } from '@/i18n/describe-error'
import { translate } from '@/i18n/translate'
import { scaleProgress } from '@/lib/progress'
import { RuleError } from '@/lib/rule-error'
import type { PickedFile } from '@/platform/file-picker'

import type { ColumnMapping, RowValues } from '../columns'
import { MAX_FILE_BYTES } from '../files/spreadsheet'
import { planImport, runImport, type ImportPlan } from '../import-service'
import { readImportTable, type ImportTable } from '../import-table'
import { INITIAL_DEFAULTS, type ImportDefaults, type Importer, type RowPlan } from '../importer'
import { parseRows, type ParsedRows } from '../row-parser'

interface Source {
  file: PickedFile
  table: ImportTable
}

type ImportStep<Values> =
  | { name: 'file'; error?: string }
  | { name: 'columns'; source: Source }
  | { name: 'preview'; source: Source; parsed: ParsedRows<Values>; plan: ImportPlan }
  | { name: 'result'; plan: ImportPlan }

interface ImportFlow<Values> {
  step: ImportStep<Values>
  task: ProgressTask
  defaults: ImportDefaults
  setDefaults(defaults: ImportDefaults): void
  pickFile(): Promise<void>
  selectSheet(sheetName: string): Promise<void>
  setMapping(mapping: ColumnMapping): void
  showPreview(): Promise<void>
  importRows(): Promise<void>
  /** Stops the running task, or else returns to the previous step. */
  goBack(): void
  restart(): void
}

export function useImportFlow<Values extends RowValues, Plan extends RowPlan>(
  importer: Importer<Values, Plan>,
  store: Store,
): ImportFlow<Values> {
  const context = { ...useServiceContext(), storeId: store.id }
  const { filePicker, haptics } = useServices()
  const task = useProgressTask()
  const [step, setStep] = useState<ImportStep<Values>>({ name: 'file' })
  const [defaults, setDefaults] = useState(INITIAL_DEFAULTS)
  const source = 'source' in step ? step.source : null

  async function readFile(file: PickedFile, sheetName?: string): Promise<void> {
    const table = await task.run((reportProgress) =>
      readImportTable(file, importer, { sheetName, storeName: store.name, reportProgress }),
    )
    if (table) setStep({ name: 'columns', source: { file, table } })
  }

  async function pickFile(): Promise<void> {
    const file = await filePicker.pickFile(MAX_FILE_BYTES)
    if (file === 'cancelled') return
    setDefaults(INITIAL_DEFAULTS)
    try {
      if (file === 'tooLarge') throw new RuleError('imports.fileErrors.tooLarge')
      await readFile(file)
    } catch (error) {
      if (!(error instanceof RuleError)) throw error
      setStep({ name: 'file', error: describeError(error) })
    }
  }

  async function selectSheet(sheetName: string): Promise<void> {
    if (source) await readFile(source.file, sheetName)
  }

  function setMapping(mapping: ColumnMapping): void {
    if (!source) return
    setStep({ name: 'columns', source: { ...source, table: { ...source.table, mapping } } })
  }

  async function showPreview(): Promise<void> {
    if (!source) return
    await task.run(async (reportProgress) => {
      const parsed = await parseRows(
        source.table,
        importer.columns,
        scaleProgress(reportProgress, 0, 0.5),
      )
      const request = { importer, parsed, defaults }
      const plan = await planImport(context, request, scaleProgress(reportProgress, 0.5, 1))
      setStep({ name: 'preview', source, parsed, plan })
    })
  }

  async function importRows(): Promise<void> {
    if (step.name !== 'preview') return
    const request = { importer, parsed: step.parsed, defaults }
    const plan = await task.run((reportProgress) => runImport(context, request, reportProgress))
    if (plan) {
      haptics.signalSuccess()
      setStep({ name: 'result', plan })
    } else {
      showToast(translate('imports.stopped'))
      setStep({ name: 'columns', source: step.source })
    }
  }

  function restart(): void {
    setStep({ name: 'file' })
  }

  function goBack(): void {
    if (task.fraction !== null) task.cancel()
    else if (step.name === 'preview') setStep({ name: 'columns', source: step.source })
    else restart()
  }

  return {
    step,
    task,
    defaults,
    setDefaults,
    pickFile: useAction(pickFile).run,
    selectSheet: useAction(selectSheet).run,
    setMapping,
    showPreview: useAction(showPreview).run,
    importRows: useAction(importRows).run,
    goBack,
    restart,
  }
}
