import type { PagePrinter } from '@/platform/page-printer'

import { fileSharing } from './file-sharing'

function downloadHtml(html: string, fileName: string): Promise<void> {
  const bytes = new TextEncoder().encode(html)
  return fileSharing.shareFile({ fileName: `${fileName}.html`, mimeType: 'text/html', bytes })
}

/** Downloads the HTML that a phone would turn into a PDF. */
export const pagePrinter: PagePrinter = {
  sharePdf: downloadHtml,
  printHtml: (html) => downloadHtml(html, 'print-job'),
}
