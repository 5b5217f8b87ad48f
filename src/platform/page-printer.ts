import { File } from 'expo-file-system'
import { printAsync, printToFileAsync } from 'expo-print'

import { fileSharing } from './file-sharing'

export interface PagePrinter {
  sharePdf(html: string, fileName: string): Promise<void>
  printHtml(html: string): Promise<void>
}

const A4_POINTS = { width: 595, height: 842 }

export const pagePrinter: PagePrinter = {
  async sharePdf(html, fileName) {
    const pdfFile = new File((await printToFileAsync({ html, ...A4_POINTS })).uri)
    const bytes = await pdfFile.bytes()
    pdfFile.delete()
    await fileSharing.shareFile({ fileName, mimeType: 'application/pdf', bytes })
  },
  printHtml: (html) => printAsync({ html, ...A4_POINTS }),
}
