import { zipSync } from 'fflate'
import { writeXlsx } from 'hucre/xlsx'
import { expect, test, vi } from 'vitest'

import { createStreamedWorkbookFile } from '@/lib/streamed-workbook'
import type { PickedFile } from '@/platform/file-picker'
import { createCsvFile, createXlsxFile, generateItemRows } from '@dev/testing/import-files'

import { createColumnDetector } from './columns'
import { MAX_DATA_ROW_COUNT, MAX_FILE_BYTES, MAX_UNPACKED_BYTES } from './files/spreadsheet'
import { openXlsx } from './files/xlsx-reader'
import { readImportTable } from './import-table'
import { itemImporter } from './item-importer'
import { partyImporter } from './party-importer'
import { createTemplateFile } from './template'

const readTable = (file: PickedFile) => readImportTable(file, itemImporter)
const createRowsFile = (rowCount: number) => createCsvFile('Name', 'Tea\n'.repeat(rowCount))

test.each([
  ['tooLarge', 'items.csv', new Uint8Array(MAX_FILE_BYTES + 1)],
  ['legacyExcel', 'items.xls', Buffer.from('d0cf11e0', 'hex')],
  ['password', 'items.xlsx', Buffer.from('d0cf11e0', 'hex')],
  ['damaged', 'items.xlsx', Buffer.from('504b0304', 'hex')],
  ['unsupported', 'items.pdf', Buffer.from('%PDF')],
  ['encoding', 'latin-1.csv', Buffer.from('Name\nNescafé jar', 'latin1')],
  ['encoding', 'utf-16.csv', Buffer.from('\ufeffName\nTea', 'utf16le')],
  ['quote', 'items.csv', Buffer.from('Name\n"Tea\nSalt')],
  ['empty', 'items.csv', Buffer.from('Name,Price\n')],
])('%s is the reason for refusing %s', async (reason, fileName, bytes) => {
  await expect(readTable({ fileName, bytes })).rejects.toThrow(`imports.fileErrors.${reason}`)
})

test('a workbook is refused by the unpacked size that its directory declares', async () => {
  const bytes = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(1) }, { level: 0 }))
  const sizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24
  bytes.writeUInt32LE(MAX_UNPACKED_BYTES + 1, sizeOffset)

  await expect(readTable({ fileName: 'items.xlsx', bytes })).rejects.toThrow('unpackedTooLarge')
})

test('a file at the row limit is read', async () => {
  expect((await readTable(createRowsFile(MAX_DATA_ROW_COUNT))).rows).toHaveLength(100_000)
})

test('a file above the row limit is refused', async () => {
  await expect(readTable(createRowsFile(MAX_DATA_ROW_COUNT + 1))).rejects.toThrow('tooManyRows')
})

test('a sheet above the row limit is refused before it is parsed', async () => {
  const rows = Array(MAX_DATA_ROW_COUNT + 1).fill(['Tea'])
  const file = await createStreamedWorkbookFile('items', [
    { name: 'Items', columns: [{ header: 'Name', format: 'text' }], rowBatches: [rows] },
  ])
  const reportProgress = vi.fn()

  await expect(readImportTable(file, itemImporter, { reportProgress })).rejects.toThrow(
    'tooManyRows',
  )
  expect(reportProgress).not.toHaveBeenCalled()
})

test('the first visible sheet with a name column is chosen', async () => {
  const bytes = await writeXlsx({
    sheets: [
      { name: 'Help', rows: [['Fill in the next sheet']] },
      { name: 'Old', rows: [['Name'], ['Tea']], hidden: true },
      { name: 'Stock', rows: [['Name'], ['Salt']] },
    ],
  })

  expect(await readTable({ fileName: 'shop.xlsx', bytes })).toMatchObject({
    sheetName: 'Stock',
    sheetNames: ['Help', 'Stock'],
  })
})

test('unknown headers are offered for the user to map', async () => {
  const table = await readTable(createCsvFile('My list', 'Maal;Bhav', 'Tea;10'))

  expect([table.header.cells, table.mapping]).toEqual([['Maal', 'Bhav'], {}])
})

test('a large sheet yields to the screen while it is parsed', async () => {
  const file = await createXlsxFile(generateItemRows(5000))
  const fractions: number[] = []

  await readImportTable(file, itemImporter, {
    reportProgress: async (fraction) => void fractions.push(fraction),
  })

  expect(fractions.length).toBeGreaterThan(2)
})

test.each([itemImporter, partyImporter])(
  'every column of the $kind template is detected',
  async ({ kind, columns }) => {
    const { sheetNames, readRows } = openXlsx((await createTemplateFile(kind)).bytes)
    const [header] = await readRows(sheetNames[0]!)

    const mapping = createColumnDetector(columns)(header!.cells)

    expect(Object.values(mapping)).toEqual([...header!.cells.keys()])
  },
)
