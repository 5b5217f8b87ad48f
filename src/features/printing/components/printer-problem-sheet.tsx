import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { Row } from '@/components/layout/flex'
import { Sheet } from '@/components/overlay/sheet'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useAction } from '@/hooks/use-action'
import { useServices } from '@/hooks/use-services'
import { useTranslate } from '@/i18n/use-translate'

import type { PrintModel } from '../models/print-model'
import type { PrinterProblem } from '../printer-error'
import { usePdfSharing } from './use-pdf-sharing'
import { buildTemplatePage } from '../templates/template-page'

interface PrinterProblemSheetProps {
  problem: PrinterProblem
  /** What did not print; null for a test print. */
  model: PrintModel | null
  onRetry(): Promise<void>
  onClose(): void
}

export function PrinterProblemSheet({
  problem,
  model,
  onRetry,
  onClose,
}: PrinterProblemSheetProps): ReactNode {
  const t = useTranslate()
  const { links } = useServices()
  const { sharePdf, printPdf } = usePdfSharing()
  const retry = useAction(onRetry)
  const { run: closeAndRun } = useAction(async (action: () => unknown) => {
    onClose()
    await action()
  })
  return (
    <Sheet title={t(`printing.problem.${problem}.title`)} onClose={onClose}>
      <Text color="mutedForeground">{t(`printing.problem.${problem}.message`)}</Text>
      <Row align="stretch">
        {problem === 'permissionDenied' && (
          <Button
            grow={1}
            icon="settings-outline"
            label={t('common.openSettings')}
            onPress={links.openAppSettings}
          />
        )}
        {problem === 'noPrinter' ? (
          <Button
            grow={1}
            icon="bluetooth"
            label={t('printing.printers.choose')}
            onPress={() => closeAndRun(() => router.push('/settings/printers'))}
          />
        ) : (
          <Button
            grow={1}
            variant={problem === 'permissionDenied' ? 'secondary' : 'primary'}
            icon="refresh"
            label={t('common.retry')}
            isBusy={retry.isRunning}
            onPress={retry.run}
          />
        )}
      </Row>
      {model && (
        <Row align="stretch">
          <Button
            grow={1}
            variant="secondary"
            icon="share-social-outline"
            label={t('printing.sharePdf')}
            onPress={() => closeAndRun(() => sharePdf(buildTemplatePage(model)))}
          />
          <Button
            grow={1}
            variant="secondary"
            icon="document-text-outline"
            label={t('printing.printA4')}
            onPress={() => closeAndRun(() => printPdf(buildTemplatePage(model)))}
          />
        </Row>
      )}
    </Sheet>
  )
}
