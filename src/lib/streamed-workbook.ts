/**
 * A workbook too large for `createWorkbookFile`, which holds every cell in memory. hucre streams
 * only a single sheet, so it writes the headers and styles, and the rows are compressed in batches.
 */
import { escape, sumBy } from 'es-toolkit'
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate } from 'fflate'
import { colToLetter, XLSX_MAX_ROWS_PER_SHEET } from 'hucre/xlsx'

import type { SharedFile } from '@/platform/file-sharing'

import { RuleError } from './rule-error'
import { createWorkbookFile, type WorkbookCell, type WorkbookColumn } from './workbook'

const MS_PER_DAY = 86_400_000
/** Excel's serial number for 1 January 1970. */
const UNIX_EPOCH_SERIAL = 25_569
const SHEET_PATH_PATTERN = /^xl\/worksheets\/sheet(\d+)\.xml$/
const SAMPLE_ROW_PATTERN = /(<row r="2".*?<\/row>)/

type RowBatch = readonly (readonly WorkbookCell[])[]

export interface StreamedSheet {
  name: string
  columns: readonly WorkbookColumn[]
  rowBatches: AsyncIterable<RowBatch> | Iterable<RowBatch>
}

export async function createStreamedWorkbookFile(
  title: string,
  sheets: readonly StreamedSheet[],
): Promise<SharedFile> {
  // The sample row makes hucre define each column's style, and gives a name column its width.
  const skeleton = await createWorkbookFile(
    title,
    sheets.map(({ name, columns }) => ({
      name,
      columns,
      rows: [columns.map(({ format }) => (format === 'text' ? 'x'.repeat(18) : 0))],
    })),
  )
  const chunks: Uint8Array[] = []
  const archive = new Zip((error, chunk) => {
    if (error) throw error
    chunks.push(chunk)
  })
  for (const [path, bytes] of Object.entries(unzipSync(skeleton.bytes))) {
    const part = new ZipDeflate(path, { level: 3 })
    archive.add(part)
    const sheet = sheets[Number(SHEET_PATH_PATTERN.exec(path)?.[1]) - 1]
    if (sheet) await writeSheet(part, strFromU8(bytes), sheet)
    else part.push(bytes, true)
  }
  archive.end()
  return { ...skeleton, bytes: concatenateChunks(chunks) }
}

async function writeSheet(
  part: ZipDeflate,
  skeletonXml: string,
  sheet: StreamedSheet,
): Promise<void> {
  const [head = '', sampleRow = '', tail = ''] = skeletonXml.split(SAMPLE_ROW_PATTERN)
  const styleIds = [...sampleRow.matchAll(/ s="(\d+)"/g)].map((match) => match[1])
  // A column's own style covers cells typed later, so a new barcode stays text.
  const styledHead = head
    .replace(/<dimension [^>]*>/, '')
    .replace(/<col min="(\d+)"/g, (tag, position) => `${tag} style="${styleIds[position - 1]}"`)
  part.push(strToU8(styledHead))

  let rowNumber = 1
  for await (const rows of sheet.rowBatches) {
    let xml = ''
    for (const row of rows) {
      rowNumber++
      const cells = sheet.columns.map((column, index) => {
        const attributes = `r="${colToLetter(index)}${rowNumber}" s="${styleIds[index]}"`
        return serializeCell(row[index] ?? null, column, attributes)
      })
      xml += `<row r="${rowNumber}">${cells.join('')}</row>`
    }
    if (rowNumber > XLSX_MAX_ROWS_PER_SHEET) {
      throw new RuleError('exports.tooManyRows', { sheet: sheet.name })
    }
    part.push(strToU8(xml))
  }
  part.push(strToU8(tail), true)
}

function serializeCell(cell: WorkbookCell, { format }: WorkbookColumn, attributes: string): string {
  if (cell === null) return ''
  const value = format === 'date' ? Date.parse(String(cell)) / MS_PER_DAY + UNIX_EPOCH_SERIAL : cell
  if (typeof value === 'number') return `<c ${attributes}><v>${value}</v></c>`
  return `<c ${attributes} t="inlineStr"><is><t>${escapeCellText(value)}</t></is></c>`
}

/** OOXML writes a character that XML forbids as `_xHHHH_`, so that pattern's `_` is escaped too. */
function escapeCellText(text: string): string {
  return escape(text).replace(
    /_(?=x[0-9a-f]{4}_)|[\u0000-\u0008\u000b-\u001f\ufffe\uffff]/gi,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  )
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length))
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}
