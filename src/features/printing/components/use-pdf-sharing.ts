import { useServices } from '@/hooks/use-services'
import { buildFileName } from '@/lib/file-names'

import { getPageSetup, renderPage, type PrintPage } from '../print-page'
import { usePrintFontLoader } from './use-print-fonts'

export interface PdfSharing {
  sharePdf(page: PrintPage): Promise<void>
  printPdf(page: PrintPage): Promise<void>
}

/** Shares or prints any HTML body on A4, with the app's fonts embedded. */
export function usePdfSharing(): PdfSharing {
  const { pagePrinter } = useServices()
  const loadFonts = usePrintFontLoader()
  return {
    async sharePdf(page) {
      const markup = renderPage(page, await loadFonts())
      await pagePrinter.sharePdf(markup, getPageSetup(page), buildFileName(page.title, 'pdf'))
    },
    async printPdf(page) {
      await pagePrinter.printHtml(renderPage(page, await loadFonts()), getPageSetup(page))
    },
  }
}
