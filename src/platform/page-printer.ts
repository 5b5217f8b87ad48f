import { File } from 'expo-file-system'
import { printAsync, printToFileAsync } from 'expo-print'

import { fileSharing } from './file-sharing'

export interface PageSetup {
  isLandscape: boolean
  /** iOS takes the margin from here, and Android from the page's `@page` rule. */
  marginMm: number
}

/** Both methods lay `html` out on A4 paper. */
export interface PagePrinter {
  sharePdf(html: string, setup: PageSetup, fileName: string): Promise<void>
  /** Opens the system's print dialog. Closing it without printing is not an error. */
  printHtml(html: string, setup: PageSetup): Promise<void>
}

const A4_PORTRAIT_POINTS = { width: 595, height: 842 }
const A4_LANDSCAPE_POINTS = { width: 842, height: 595 }
const POINTS_PER_MM = 72 / 25.4

function buildOptions(html: string, { isLandscape, marginMm }: PageSetup) {
  const margin = Math.round(marginMm * POINTS_PER_MM)
  return {
    html,
    ...(isLandscape ? A4_LANDSCAPE_POINTS : A4_PORTRAIT_POINTS),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  }
}

export const pagePrinter: PagePrinter = {
  async sharePdf(html, setup, fileName) {
    const pdfFile = new File((await printToFileAsync(buildOptions(html, setup))).uri)
    const bytes = await pdfFile.bytes()
    pdfFile.delete()
    await fileSharing.shareFile({ fileName, mimeType: 'application/pdf', bytes })
  },
  async printHtml(html, setup) {
    try {
      await printAsync(buildOptions(html, setup))
    } catch (error) {
      // iOS rejects with this code when the user closes the dialog.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error
    }
  },
}
