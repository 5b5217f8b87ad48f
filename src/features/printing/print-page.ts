import { i18n } from '@/i18n/translate'
import { Html, html } from '@/lib/html'
import type { PageSetup } from '@/platform/page-printer'

/** The content of one PDF or print job. */
export interface PrintPage extends Partial<PageSetup> {
  /** Also names the shared file. */
  title: string
  body: Html
  /** Added after `BASE_CSS`. It is not escaped, so it must contain no user text. */
  css?: string
}

/** TrueType files as data URIs. */
export interface PrintFonts {
  regularUri: string
  semiboldUri: string
}

export const PRINT_FONT_FAMILY = 'Plex'

// A page can neither run a script nor reach the network.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:"

const BASE_CSS = `
  * { box-sizing: border-box; margin: 0; }
  html {
    font: 11.5px/1.45 ${PRINT_FONT_FAMILY}, sans-serif; color: #0f1828; background: #fff;
    -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none;
  }
  body { overflow-wrap: anywhere; text-rendering: geometricPrecision; }
  h1, h2, h3, th, strong { font-weight: 600; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  /* A footer group would repeat the totals on every page. */
  tfoot { display: table-row-group; }
  th, td { padding: 0.38rem 0.55rem; text-align: left; vertical-align: top; }
  th { overflow-wrap: normal; }
  .numeric { text-align: right; }
  td.numeric { white-space: nowrap; }
  .muted { color: #576172; }
`

export function getPageSetup({ isLandscape = false, marginMm = 12 }: PrintPage): PageSetup {
  return { isLandscape, marginMm }
}

function buildPaperCss({ isLandscape, marginMm }: PageSetup): string {
  return `
    @page {
      size: A4 ${isLandscape ? 'landscape' : 'portrait'}; margin: ${marginMm}mm;
      font: 9px ${PRINT_FONT_FAMILY}; color: #576172;
      @bottom-right { content: counter(page) ' / ' counter(pages); }
    }
    @media screen { body { max-width: ${isLandscape ? 297 : 210}mm; margin: auto; padding: ${marginMm}mm; } }
  `
}

function buildFontCss({ regularUri, semiboldUri }: PrintFonts): string {
  return `
    @font-face { font-family: ${PRINT_FONT_FAMILY}; font-weight: 400; src: url(${regularUri}); }
    @font-face { font-family: ${PRINT_FONT_FAMILY}; font-weight: 600; src: url(${semiboldUri}); }
  `
}

/** Returns a complete HTML document that needs no other file. */
export function renderPage(page: PrintPage, fonts: PrintFonts): string {
  const { title, body, css = '' } = page
  const styles = buildFontCss(fonts) + buildPaperCss(getPageSetup(page)) + BASE_CSS + css
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="only light" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${title}</title>
        ${new Html(`<style>${styles}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup
}
