import type { ReactNode } from 'react'

import { Button } from '@/components/ui/button'
import { useAction } from '@/hooks/use-action'
import { useTranslate } from '@/i18n/use-translate'

import type { ModelLoader } from '../models/print-model'
import { buildTemplatePage } from '../templates/template-page'
import { usePdfSharing } from './use-pdf-sharing'

interface PrintButtonProps {
  loadModel: ModelLoader
  grow?: number
}

export function PrintButton({ loadModel, grow }: PrintButtonProps): ReactNode {
  const t = useTranslate()
  const { printPdf } = usePdfSharing()
  const print = useAction(async () => printPdf(buildTemplatePage(await loadModel())))
  return (
    <Button
      grow={grow}
      variant="secondary"
      icon="print-outline"
      label={t('common.print')}
      isBusy={print.isRunning}
      onPress={print.run}
    />
  )
}
