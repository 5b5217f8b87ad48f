import { usePreventRemove } from 'expo-router/react-navigation'
import { useState, type ReactNode } from 'react'

import { ProgressState } from '@/components/data/progress-state'
import { Screen } from '@/components/layout/screen'
import { RequirePermission } from '@/features/businesses/components/require-permission'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'

import type { RowValues } from '../columns'
import type { ImportKind } from '../import-table'
import type { Importer, RowPlan } from '../importer'
import { itemImporter } from '../item-importer'
import { partyImporter } from '../party-importer'
import { ColumnsStep } from './columns-step'
import { FileStep } from './file-step'
import { PreviewStep } from './preview-step'
import { ResultStep } from './result-step'
import { useImportFlow } from './use-import-flow'

export function ImportScreen({ kind }: { kind: ImportKind }): ReactNode {
  const { permission } = kind === 'items' ? itemImporter : partyImporter
  return (
    <RequirePermission permission={permission}>
      {kind === 'items' && <ImportSteps importer={itemImporter} />}
      {kind === 'parties' && <ImportSteps importer={partyImporter} />}
    </RequirePermission>
  )
}

function ImportSteps<Values extends RowValues, Plan extends RowPlan>({
  importer,
}: {
  importer: Importer<Values, Plan>
}): ReactNode {
  const t = useTranslate()
  const workspace = useWorkspace()
  const [storeId, setStoreId] = useState(workspace.store.id)
  const store = workspace.stores.find(({ id }) => id === storeId) ?? workspace.store
  const { step, task, ...flow } = useImportFlow(importer, store)
  usePreventRemove('source' in step, flow.goBack)

  if (task.fraction !== null) {
    const isImporting = step.name === 'preview'
    return (
      <Screen title={t('imports.title')}>
        <ProgressState
          icon={isImporting ? 'download-outline' : 'document-text-outline'}
          title={t(isImporting ? 'imports.importing' : 'imports.reading')}
          message={t('imports.keepOpen')}
          fraction={task.fraction}
          cancelLabel={t(isImporting ? 'imports.stop' : 'common.cancel')}
          onCancel={task.cancel}
        />
      </Screen>
    )
  }

  switch (step.name) {
    case 'file':
      return (
        <FileStep
          kind={importer.kind}
          storeId={store.id}
          error={step.error}
          onStoreChange={setStoreId}
          onPickFile={flow.pickFile}
        />
      )
    case 'columns':
      return (
        <ColumnsStep
          fileName={step.source.file.fileName}
          table={step.source.table}
          columns={importer.columns}
          onSheetChange={flow.selectSheet}
          onMappingChange={flow.setMapping}
          onContinue={flow.showPreview}
        />
      )
    case 'preview':
      return (
        <PreviewStep
          subtitle={`${store.name} · ${step.source.file.fileName}`}
          plan={step.plan}
          defaults={flow.defaults}
          onDefaultsChange={flow.setDefaults}
          onImport={flow.importRows}
          onRestart={flow.restart}
        />
      )
    case 'result':
      return <ResultStep kind={importer.kind} plan={step.plan} onRestart={flow.restart} />
  }
}
