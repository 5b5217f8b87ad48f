import { strFromU8, unzipSync } from 'fflate'
import { readXlsx } from 'hucre/xlsx'
import { afterEach, expect, test, vi } from 'vitest'

import { createWorkbookFile, type WorkbookSheet } from './workbook'

const SHEET: WorkbookSheet = {
  name: 'Bills',
  columns: [
    { header: 'Date', format: 'date' },
    { header: 'Party', format: 'text' },
    { header: 'Total', format: 'money' },
  ],
  rows: [['2027-01-08', 'शर्मा & <Sons>', 1180.5]],
}

async function readSheets(sheets: WorkbookSheet[]) {
  return (await readXlsx((await createWorkbookFile('Test', sheets)).bytes)).sheets
}

async function readSheetXml(sheet: WorkbookSheet) {
  const { bytes } = await createWorkbookFile('Test', [sheet])
  return strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml']!)
}

afterEach(() => void vi.unstubAllGlobals())

test('dates, text and amounts keep their types', async () => {
  const [sheet] = await readSheets([SHEET])

  expect(sheet?.rows[1]).toEqual([new Date('2027-01-08T00:00:00Z'), 'शर्मा & <Sons>', 1180.5])
})

test('title lines come before the headers, and the total row last', async () => {
  const [sheet] = await readSheets([
    { ...SHEET, titleLines: ['Gupta Store'], rows: [], totalRow: ['Total', null, 0] },
  ])

  expect(sheet?.rows.map((row) => row[0])).toEqual(['Gupta Store', 'Date', 'Total'])
})

test.each(['=1+1', '+91 98', '-2+3', '@SUM(A1)', '0401'])(
  'the text %s stays text',
  async (text) => {
    const xml = await readSheetXml({ ...SHEET, rows: [[null, text, null]] })

    expect(xml).toMatch(/<c r="B2" t="s"/)
    expect(xml).not.toMatch(/<f[ >]/)
  },
)

test('each sheet gets a name that Excel accepts', async () => {
  const sheets = await readSheets([
    { ...SHEET, name: 'b2b,sez,de' },
    { ...SHEET, name: 'Sales 26/27: every bill of the whole year' },
  ])

  expect(sheets.map(({ name }) => name)).toEqual(['b2b,sez,de', 'Sales 26 27  every bill of the '])
})

test('writing needs none of the globals that Hermes lacks', async () => {
  const globalNames = ['Worker', 'Blob', 'CompressionStream', 'ReadableStream', 'crypto']
  for (const name of globalNames) vi.stubGlobal(name, undefined)

  expect(await readSheetXml(SHEET)).toContain('<v>1180.5</v>')
})
