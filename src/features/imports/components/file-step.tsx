import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { EmptyState } from '@/components/data/empty-state'
import { SelectField } from '@/components/form/select-field'
import { Footer } from '@/components/layout/footer'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { listActiveStoreOptions } from '@/features/stock/components/store-options'
import { useAction } from '@/hooks/use-action'
import { useServices } from '@/hooks/use-services'
import { useTranslate } from '@/i18n/use-translate'

import { IMPORT_KINDS, type ImportKind } from '../import-table'
import { createTemplateFile } from '../template'

interface FileStepProps {
  kind: ImportKind
  storeId: string
  /** Why the last file was refused. */
  error?: string
  onStoreChange(storeId: string): void
  onPickFile(): unknown
}

export function FileStep({
  kind,
  storeId,
  error,
  onStoreChange,
  onPickFile,
}: FileStepProps): ReactNode {
  const t = useTranslate()
  const { fileSharing } = useServices()
  const storeOptions = listActiveStoreOptions(useWorkspace().stores)
  const sharing = useAction(async () => fileSharing.shareFile(await createTemplateFile(kind)))
  return (
    <Screen title={t('imports.title')}>
      <ScrollContent>
        <SegmentedControl
          options={IMPORT_KINDS.map((value) => ({ value, label: t(`exports.sheets.${value}`) }))}
          value={kind}
          onChange={(value) => router.setParams({ kind: value })}
        />
        {storeOptions.length > 1 && (
          <SelectField
            label={t(`imports.${kind}.store`)}
            options={storeOptions}
            value={storeId}
            onChange={onStoreChange}
          />
        )}
        <EmptyState
          icon={kind === 'items' ? 'cube-outline' : 'people-outline'}
          title={t(`imports.${kind}.pickTitle`)}
          message={t(`imports.${kind}.pickMessage`)}
          action={{
            variant: 'plain',
            icon: 'share-social-outline',
            label: t('imports.shareTemplate'),
            isBusy: sharing.isRunning,
            onPress: sharing.run,
          }}
        />
      </ScrollContent>
      <Footer summary={error !== undefined && <Notice tone="destructive" message={error} />}>
        <Button
          grow={1}
          icon="folder-open-outline"
          label={t('imports.chooseFile')}
          onPress={onPickFile}
        />
      </Footer>
    </Screen>
  )
}
