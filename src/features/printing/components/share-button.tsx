import type { ReactNode } from 'react'

import { Button } from '@/components/ui/button'
import { useAction } from '@/hooks/use-action'
import { useTranslate } from '@/i18n/use-translate'

import { usePdfSharing } from './use-pdf-sharing'
import type { ModelLoader } from '../models/print-model'
import { buildTemplatePage } from '../templates/template-page'

interface ShareButtonProps {
  loadModel: ModelLoader
  grow?: number
}

export function ShareButton({ loadModel, grow }: ShareButtonProps): ReactNode {
  const t = useTranslate()
  const { sharePdf } = usePdfSharing()
  const share = useAction(async () => sharePdf(buildTemplatePage(await loadModel())))
  return (
    <Button
      grow={grow}
      variant="secondary"
      icon="share-social-outline"
      label={t('common.share')}
      isBusy={share.isRunning}
      onPress={share.run}
    />
  )
}
