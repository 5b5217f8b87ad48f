import type { PagePrinter } from '@/platform/page-printer'

import { fileSharing } from './file-sharing'

const PRINT_FRAME_ID = 'print-job'

export const pagePrinter: PagePrinter = {
  /** Downloads the self-contained page that a phone turns into a PDF. Any browser prints it on A4. */
  sharePdf(html, _setup, fileName) {
    const bytes = new TextEncoder().encode(html)
    return fileSharing.shareFile({ fileName: `${fileName}.html`, mimeType: 'text/html', bytes })
  },
  /** Opens the browser's print dialog, which can also save a PDF. */
  async printHtml(html) {
    document.getElementById(PRINT_FRAME_ID)?.remove()
    const frame = document.createElement('iframe')
    frame.id = PRINT_FRAME_ID
    frame.style.cssText = 'position: fixed; top: 0; width: 210mm; visibility: hidden'
    frame.srcdoc = html
    frame.onload = async () => {
      await frame.contentDocument!.fonts.ready
      frame.contentWindow!.print()
    }
    document.body.append(frame)
  },
}
