import { delay } from 'es-toolkit'
import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate'
import { streamXlsxRows } from 'hucre/xlsx'
import { readXml } from 'hucre/xml'

import type { ProgressCallback } from '@/lib/progress'
import { RuleError } from '@/lib/rule-error'

import {
  createSheetRow,
  MAX_UNPACKED_BYTES,
  requireRowCountWithinLimit,
  type SheetRow,
  type Spreadsheet,
} from './spreadsheet'

const WORKBOOK_PATH = 'xl/workbook.xml'
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels'
const SHARED_PART_PATTERN = /(\.rels|^\[Content_Types\]\.xml|^xl\/[^/]+\.xml)$/i
const CHUNK_BYTES = 512 * 1024

export function openXlsx(bytes: Uint8Array): Spreadsheet {
  try {
    if (sumUnpackedBytes(bytes) > MAX_UNPACKED_BYTES) {
      throw new RuleError('imports.fileErrors.unpackedTooLarge')
    }
    const pathsByName = listVisibleSheets(bytes)
    return {
      format: 'xlsx',
      sheetNames: [...pathsByName.keys()],
      readRows: (name, reportProgress) =>
        readSheetRows(bytes, name, pathsByName.get(name)!, reportProgress).catch(throwFileError),
    }
  } catch (error) {
    return throwFileError(error)
  }
}

function throwFileError(error: unknown): never {
  throw error instanceof RuleError ? error : new RuleError('imports.fileErrors.damaged')
}

/** Reads only the archive's directory. fflate never allocates more than a part declares there. */
function sumUnpackedBytes(bytes: Uint8Array): number {
  let byteCount = 0
  unzipSync(bytes, {
    filter({ originalSize }) {
      byteCount += originalSize
      return false
    },
  })
  return byteCount
}

function extractParts(bytes: Uint8Array, isIncluded: (path: string) => boolean): Unzipped {
  return unzipSync(bytes, { filter: ({ name }) => isIncluded(name) })
}

/** Returns each sheet's path in the archive, by sheet name. */
function listVisibleSheets(bytes: Uint8Array): Map<string, string> {
  const { [WORKBOOK_PATH]: workbook, [RELATIONSHIPS_PATH]: relationships } = extractParts(
    bytes,
    (path) => path === WORKBOOK_PATH || path === RELATIONSHIPS_PATH,
  )
  if (!workbook || !relationships) throw new RuleError('imports.fileErrors.unsupported')

  const targets = readXml(relationships, { rowTag: 'Relationship', stripNamespaces: true }).data
  const pathsById = new Map(
    targets.map((target) => [
      target['@Id'],
      String(target['@Target']).replace(/^(\/xl\/)?/, 'xl/'),
    ]),
  )
  const sheets = readXml(workbook, { rowTag: 'sheet', stripNamespaces: true }).data
  return new Map(
    sheets
      .filter((sheet) => (sheet['@state'] ?? 'visible') === 'visible')
      .map((sheet) => {
        const [, id] = Object.entries(sheet).find(([attribute]) => attribute.endsWith(':id'))!
        return [String(sheet['@name']), pathsById.get(id)!]
      }),
  )
}

/**
 * Hermes has no DecompressionStream, so hucre would parse a compressed sheet in one blocking call.
 * It parses an uncompressed archive chunk by chunk, provided that the sheet is the last part.
 */
async function readSheetRows(
  bytes: Uint8Array,
  sheetName: string,
  sheetPath: string,
  reportProgress?: ProgressCallback,
): Promise<SheetRow[]> {
  const sheetParts = extractParts(bytes, (path) => path === sheetPath)
  await checkRowCount(sheetParts[sheetPath]!)
  const sharedParts = extractParts(bytes, (path) => SHARED_PART_PATTERN.test(path))
  const archive = zipSync({ ...sharedParts, ...sheetParts }, { level: 0 })
  const stream = createChunkStream(archive, reportProgress)
  const rows: SheetRow[] = []
  for await (const { index, values } of streamXlsxRows(stream, { sheet: sheetName })) {
    const row = createSheetRow(index + 1, values)
    if (row) rows.push(row)
    requireRowCountWithinLimit(rows.length)
  }
  return rows
}

/** Counts the rows that hold a value by their closing tags, which is far quicker than parsing. */
async function checkRowCount(sheetXml: Uint8Array): Promise<void> {
  let rowCount = 0
  let unfinishedRow = ''
  for (let offset = 0; offset < sheetXml.length; offset += CHUNK_BYTES) {
    const text = strFromU8(sheetXml.subarray(offset, offset + CHUNK_BYTES), true)
    const rows = (unfinishedRow + text).split('</row>')
    unfinishedRow = rows.pop()!.slice(-CHUNK_BYTES)
    rowCount += rows.filter((row) => /<\/(v|is)>/.test(row)).length
    requireRowCountWithinLimit(rowCount)
    await delay(0)
  }
}

function createChunkStream(
  bytes: Uint8Array,
  reportProgress?: ProgressCallback,
): ReadableStream<Uint8Array> {
  let offset = 0
  return new ReadableStream({
    async pull(controller) {
      // hucre's row queue has no backpressure and slows as it grows. A timer lets it drain.
      await delay(0)
      await reportProgress?.(offset / bytes.length)
      controller.enqueue(bytes.subarray(offset, offset + CHUNK_BYTES))
      offset += CHUNK_BYTES
      if (offset >= bytes.length) controller.close()
    },
  })
}
