import type { ReactNode } from 'react'

import { EmptyState } from '@/components/data/empty-state'
import { ProgressState } from '@/components/data/progress-state'
import { Footer } from '@/components/layout/footer'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { useServiceContext, useWorkspace } from '@/features/businesses/components/use-workspace'
import { SyncWarningButton } from '@/features/sync/components/sync-indicator'
import { useAction } from '@/hooks/use-action'
import { useProgressTask } from '@/hooks/use-progress-task'
import { useServices } from '@/hooks/use-services'
import { useTranslate } from '@/i18n/use-translate'

import { exportBusiness } from '../export-service'

export function ExportScreen(): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { business } = useWorkspace()
  const { fileSharing } = useServices()
  const task = useProgressTask()
  const sharing = useAction(async () => {
    const file = await task.run((reportProgress) => exportBusiness(context, reportProgress))
    if (file) await fileSharing.shareFile(file)
  })

  if (task.fraction !== null) {
    return (
      <Screen title={t('exports.title')}>
        <ProgressState
          icon="document-text-outline"
          title={t('exports.preparing')}
          message={t('imports.keepOpen')}
          fraction={task.fraction}
          cancelLabel={t('common.cancel')}
          onCancel={task.cancel}
        />
      </Screen>
    )
  }
  return (
    <Screen title={t('exports.title')} actions={<SyncWarningButton />}>
      <ScrollContent>
        <EmptyState
          icon="document-text-outline"
          title={t('exports.heading')}
          message={t('exports.message', { name: business.name })}
        />
      </ScrollContent>
      <Footer>
        <Button
          grow={1}
          icon="share-social-outline"
          label={t('exports.start')}
          isBusy={sharing.isRunning}
          onPress={sharing.run}
        />
      </Footer>
    </Screen>
  )
}
