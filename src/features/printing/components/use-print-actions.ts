import type { MenuAction } from '@/components/overlay/menu-sheet'
import { useAction } from '@/hooks/use-action'
import { useTranslate } from '@/i18n/use-translate'

import { useReceiptPrinting } from './receipt-printing'
import { usePdfSharing } from './use-pdf-sharing'
import { usePrinterSettings } from './use-printer-settings'
import type { ModelLoader, PrintModel } from '../models/print-model'
import { buildTemplatePage } from '../templates/template-page'

interface PrintActions extends Record<'share' | 'receipt' | 'a4' | 'allCopies', MenuAction> {
  isRunning: boolean
}

/** Returns a menu entry for each way to output the model. */
export function usePrintActions(loadModel: ModelLoader): PrintActions {
  const t = useTranslate()
  const { sharePdf, printPdf } = usePdfSharing()
  const { printReceipt } = useReceiptPrinting()
  const printer = usePrinterSettings().data?.printer
  const { run, isRunning } = useAction(async (output: (model: PrintModel) => Promise<void>) =>
    output(await loadModel()),
  )
  return {
    isRunning,
    share: {
      icon: 'share-social-outline',
      label: t('printing.sharePdf'),
      onPress: () => run((model) => sharePdf(buildTemplatePage(model))),
    },
    receipt: {
      icon: 'receipt-outline',
      label: t('printing.printReceipt'),
      detail: printer?.name ?? t('printing.printers.bluetoothPrinter'),
      onPress: () => run(printReceipt),
    },
    a4: {
      icon: 'document-text-outline',
      label: t('printing.printA4'),
      onPress: () => run((model) => printPdf(buildTemplatePage(model))),
    },
    allCopies: {
      icon: 'documents-outline',
      label: t('printing.printAllCopies'),
      onPress: () => run((model) => printPdf(buildTemplatePage(model, 'all'))),
    },
  }
}
