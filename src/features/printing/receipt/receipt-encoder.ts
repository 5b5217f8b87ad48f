import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder'

import type { PaperWidthMm } from '../printer-settings'
import { encodeQrModules } from '../qr-code'
import type { ReceiptRow, TextRow } from './receipt-rows'
import {
  hasNonAsciiText,
  mapRowText,
  removeControlCharacters,
  replaceWithAscii,
} from './receipt-text'

/** The printable width at 203 dpi. */
const PAPER_WIDTH_DOTS: Record<PaperWidthMm, number> = { 58: 384, 80: 576 }
const CHARACTER_WIDTH_DOTS = 12
const QR_MODULE_DOTS = 5
const FEED_LINE_COUNT = 4
/** ESC/POS `GS v 0`, at normal density. */
const RASTER_COMMAND = [0x1d, 0x76, 0x30, 0]
const MAX_RASTER_HEIGHT_DOTS = 255

export interface RasterRequest {
  rows: ReceiptRow[]
  widthDots: number
}

/** Returns a bitmap of each row: eight dots a byte, the leftmost in the high bit, and 1 for black. */
export type Rasterizer = (request: RasterRequest) => Promise<Uint8Array[]>

/** Returns the ESC/POS bytes of a receipt: fast printer text if it is all ASCII, or else bitmaps. */
export async function encodeReceipt(
  receiptRows: readonly ReceiptRow[],
  paperWidthMm: PaperWidthMm,
  rasterizeRows: Rasterizer,
): Promise<Uint8Array> {
  const widthDots = PAPER_WIDTH_DOTS[paperWidthMm]
  const unicodeRows = receiptRows.map((row) => mapRowText(row, removeControlCharacters))
  const asciiRows = unicodeRows.map((row) => mapRowText(row, replaceWithAscii))
  const isRasterMode = asciiRows.some(hasNonAsciiText)
  const rows = isRasterMode ? unicodeRows : asciiRows
  const rasterRows = rows.filter((row) => (isRasterMode ? row.kind !== 'qr' : row.kind === 'logo'))
  const bitmaps = rasterRows.length > 0 ? await rasterizeRows({ rows: rasterRows, widthDots }) : []
  const bitmapsByRow = new Map(rasterRows.map((row, index) => [row, bitmaps[index]]))

  const encoder = new ReceiptPrinterEncoder({
    columns: widthDots / CHARACTER_WIDTH_DOTS,
    imageMode: 'raster',
    newline: '\n',
    feedAfterBlock: false,
    feedBeforeCut: FEED_LINE_COUNT,
  }).initialize()
  for (const row of rows) {
    const bitmap = bitmapsByRow.get(row)
    if (bitmap) writeBitmap(encoder, bitmap, widthDots / 8)
    else if (row.kind === 'text') writeText(encoder, row)
    else if (row.kind === 'qr') writeQrCode(encoder, row.content)
    else encoder.line('-'.repeat(encoder.columns))
  }
  return encoder.cut().encode()
}

/** `encoder.image` takes only RGBA, which is 32 times the data for a phone to process. */
function writeBitmap(encoder: ReceiptPrinterEncoder, bitmap: Uint8Array, widthBytes: number): void {
  const chunkSize = widthBytes * MAX_RASTER_HEIGHT_DOTS
  for (let offset = 0; offset < bitmap.length; offset += chunkSize) {
    const chunk = bitmap.subarray(offset, offset + chunkSize)
    encoder.raw([...RASTER_COMMAND, widthBytes, 0, chunk.length / widthBytes, 0, ...chunk])
  }
}

function writeText(encoder: ReceiptPrinterEncoder, row: TextRow): void {
  const { text, value, isCentered, isBold = false, isLarge } = row
  encoder
    .align(isCentered ? 'center' : 'left')
    .bold(isBold)
    .height(isLarge ? 2 : 1)
  if (value === '') encoder.line(text)
  else if (text.length + value.length < encoder.columns)
    encoder.line(text + value.padStart(encoder.columns - text.length))
  else encoder.line(text).align('right').line(value)
}

/** Sends a bitmap, since not every printer has the ESC/POS command for a QR code. */
function writeQrCode(encoder: ReceiptPrinterEncoder, content: string): void {
  const modules = encodeQrModules(content)
  const moduleDots = Math.min(QR_MODULE_DOTS, Math.floor(encoder.printableWidth / modules.length))
  const size = modules.length * moduleDots
  const data = new Uint8ClampedArray(size * size * 4).fill(255)
  for (let y = 0; y < size; y++) {
    const moduleRow = modules[Math.floor(y / moduleDots)]!
    for (let x = 0; x < size; x++) {
      const offset = (y * size + x) * 4
      if (moduleRow[Math.floor(x / moduleDots)]) data.fill(0, offset, offset + 3)
    }
  }
  encoder.align('center').image({ data, width: size, height: size })
  encoder.align('left')
}
