/** Draws receipt rows on a WebView's canvas, which shapes Devanagari and the other Indian scripts. */
import { toByteArray } from 'base64-js'

import { html } from '@/lib/html'

import { PRINT_FONT_FAMILY, renderPage, type PrintFonts } from '../print-page'
import type { RasterRequest } from './receipt-encoder'

/** The request is escaped text in the page, so no user text becomes part of the script. */
export function renderRasterPage(request: RasterRequest, fonts: PrintFonts): string {
  const body = html`<div id="request" hidden>${JSON.stringify(request)}</div>`
  return renderPage({ title: '', body }, fonts)
}

export function parseRasterReply(message: string): Uint8Array[] {
  const reply = JSON.parse(message) as { bitmaps: string[] } | { errorName: string }
  if ('errorName' in reply) throw new Error(`RASTER_SCRIPT failed with ${reply.errorName}`)
  return reply.bitmaps.map(toByteArray)
}

// A string, because Hermes compiles functions to bytecode and cannot return their source.
export const RASTER_SCRIPT = `
  const { rows, widthDots } = JSON.parse(document.getElementById('request').textContent)
  const LOGO_HEIGHT_DOTS = 112
  const COLUMN_GAP_DOTS = 12
  const BLACK_THRESHOLD = 170
  const canvas = document.createElement('canvas')
  const context = canvas.getContext('2d', { willReadFrequently: true })
  const measureWidth = (text) => context.measureText(text).width
  const buildFont = (weight, size) => weight + ' ' + size + 'px ${PRINT_FONT_FAMILY}, sans-serif'

  function resetCanvas(heightDots) {
    Object.assign(canvas, { width: widthDots, height: heightDots })
    context.fillStyle = 'white'
    context.fillRect(0, 0, widthDots, heightDots)
    context.fillStyle = 'black'
  }

  function wrapText(text) {
    const words = text.split(/( )/)
    const parts = words.flatMap((word) => (measureWidth(word) > widthDots ? [...word] : [word]))
    const lines = ['']
    for (const part of parts) {
      if (measureWidth(lines[lines.length - 1] + part) <= widthDots) lines[lines.length - 1] += part
      else lines.push(part.trim())
    }
    return lines.map((line) => line.trim())
  }

  function drawText({ text, value, isCentered, isBold, isLarge }) {
    const [fontSize, lineHeight] = isLarge ? [30, 42] : [22, 31]
    const font = buildFont(isBold ? 600 : 400, fontSize)
    context.font = font
    const lines = wrapText(text)
    const valueLines = value ? wrapText(value) : []
    const sharesLine =
      value && measureWidth(lines[lines.length - 1] + value) + COLUMN_GAP_DOTS <= widthDots
    const firstValueIndex = sharesLine ? lines.length - 1 : lines.length

    resetCanvas((firstValueIndex + valueLines.length) * lineHeight)
    context.font = font
    const drawLine = (line, x, index) => context.fillText(line, x, index * lineHeight + fontSize)
    context.textAlign = isCentered ? 'center' : 'left'
    lines.forEach((line, index) => drawLine(line, isCentered ? widthDots / 2 : 0, index))
    context.textAlign = 'right'
    valueLines.forEach((line, index) => drawLine(line, widthDots, firstValueIndex + index))
  }

  function drawRule() {
    resetCanvas(16)
    for (let x = 0; x < widthDots; x += 12) context.fillRect(x + 2, 7, 8, 2)
  }

  async function drawLogo({ uri }) {
    const image = document.createElement('img')
    await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src: uri }))
    const scale = Math.min(widthDots / image.width, LOGO_HEIGHT_DOTS / image.height)
    const [width, height] = [image.width * scale, image.height * scale]
    resetCanvas(Math.ceil(height) + 8)
    context.drawImage(image, (widthDots - width) / 2, 0, width, height)
  }

  function readBitmap() {
    const { data } = context.getImageData(0, 0, widthDots, canvas.height)
    const bytes = new Uint8Array((widthDots * canvas.height) / 8)
    for (let dot = 0; dot < bytes.length * 8; dot++) {
      const luminance = 0.3 * data[dot * 4] + 0.59 * data[dot * 4 + 1] + 0.11 * data[dot * 4 + 2]
      if (luminance < BLACK_THRESHOLD) bytes[dot >> 3] |= 0x80 >> dot % 8
    }
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))
  }

  async function rasterizeRows() {
    await Promise.all([400, 600].map((weight) => document.fonts.load(buildFont(weight, 22))))
    const drawFunctions = { text: drawText, rule: drawRule, logo: drawLogo }
    const bitmaps = []
    for (const row of rows) {
      await drawFunctions[row.kind](row)
      bitmaps.push(readBitmap())
    }
    return { bitmaps }
  }

  void rasterizeRows()
    .catch((error) => ({ errorName: String(error.name) }))
    .then((reply) => window.ReactNativeWebView.postMessage(JSON.stringify(reply)))
`
