import { writeXlsx } from 'hucre/xlsx'
import Papa from 'papaparse'
import { afterEach, describe, expect, test, vi } from 'vitest'

import type { PickedFile } from '@/platform/file-picker'
import {
  createCsvFile,
  createXlsxFile,
  readFixtureRows,
  readFixtureText,
} from '@dev/testing/import-files'

import { parseItemFile } from './item-file'

const parseFile = ({ bytes, fileName }: PickedFile) => parseItemFile(bytes, fileName)
const parseLines = (...lines: string[]) => parseFile(createCsvFile(...lines))
const parseCell = (header: string, text: string) =>
  parseLines(
    Papa.unparse([
      ['Name', header],
      ['Tea', text],
    ]),
  )

afterEach(() => void vi.unstubAllGlobals())

test('a Vyapar export has exact figures', async () => {
  expect(await parseLines(readFixtureText('vyapar-items'))).toMatchObject({
    errors: [],
    rows: [
      {
        name: 'Basmati Rice 10 kg',
        barcode: '8901234567890',
        category: 'Grocery',
        hsnSac: '1006',
        mrpPaise: 130_000,
        salePricePaise: 120_075,
        purchasePricePaise: 98_050,
        openingQuantityMilli: 42_000,
        lowStockLevelMilli: 5000,
        taxRateBps: 500,
        priceIncludesTax: true,
        unit: 'BAG',
      },
      {
        barcode: '012345678905',
        hsnSac: '0401',
        mrpPaise: null,
        openingQuantityMilli: -6000,
        taxRateBps: 0,
        zeroRateType: 'exempt',
      },
      { name: 'PVC Pipe 1/2", heavy', openingQuantityMilli: 9_999_999_000, unit: 'PCS' },
      { name: 'कच्चा हीरा', taxRateBps: 25, openingQuantityMilli: 12_500, unit: 'GMS' },
      { name: 'Matchbox', salePricePaise: 200, taxRateBps: null, barcode: null },
    ],
  })
})

test('a myBillBook export has exact figures', async () => {
  expect(await parseLines(readFixtureText('mybillbook-items'))).toMatchObject({
    errors: [],
    rows: [
      {
        name: 'Cashew',
        unit: 'KGS',
        barcode: '0042',
        hsnSac: '08013220',
        taxRateBps: 1200,
        salePricePaise: 89_600,
        priceIncludesTax: true,
        purchasePricePaise: 67_200,
        purchasePriceIncludesTax: true,
        mrpPaise: 95_000,
        openingQuantityMilli: 7250,
        lowStockLevelMilli: 2000,
        isService: false,
      },
      { name: 'Home delivery', isService: true, unit: 'NA', priceIncludesTax: false },
    ],
  })
})

test('a Zoho export has exact figures', async () => {
  expect(await parseLines(readFixtureText('zoho-items'))).toMatchObject({
    errors: [],
    rows: [
      {
        name: 'Steel Bottle',
        sku: 'BTL-01',
        hsnSac: '7323',
        salePricePaise: 25_000,
        purchasePricePaise: 18_000,
        lowStockLevelMilli: 10_000,
        openingQuantityMilli: 120_000,
        taxRateBps: 1200,
      },
      { name: 'Engraving', isService: true, taxRateBps: 1800 },
    ],
  })
})

describe.each(['vyapar-items', 'mybillbook-items', 'zoho-items'])('%s', (fixtureName) => {
  const text = readFixtureText(fixtureName)
  const rows = readFixtureRows(fixtureName)
  const [header = [], ...dataRows] = rows
  const quote = (cell: string) => `"${cell.replaceAll('"', '""')}"`

  test.each(
    Object.entries({
      semicolons: Papa.unparse(rows, { delimiter: ';' }),
      tabs: Papa.unparse(rows, { delimiter: '\t' }),
      'a byte-order mark': `\ufeff${text}`,
      'upper-case headers': Papa.unparse([header.map((cell) => cell.toUpperCase()), ...dataRows]),
      'spaces around quoted cells': rows.map((row) => row.map(quote).join(' , ')).join('\n'),
      'empty rows': Papa.unparse(rows.flatMap((row) => [[''], row])),
      'reversed columns': Papa.unparse(rows.map((row) => [...row].reverse())),
      'a title above semicolons': `Gupta Store, Pune\n\n${Papa.unparse(rows, { delimiter: ';' })}`,
      'a total and a note': `${text}Total\n** Fields marked * are required`,
      'a list in a column with no header': Papa.unparse([
        [...header, ''],
        ...[...dataRows, header.map(() => '')].map((row) => [...row, 'BAGS']),
      ]),
    }),
  )('gives the same result with %s', async (_, variant) => {
    expect(await parseLines(variant)).toEqual(await parseLines(text))
  })

  test.each(['shared', 'inline'] as const)(
    'gives the same result as a workbook with %s strings',
    async (stringMode) => {
      const bytes = await writeXlsx({ sheets: [{ name: 'Export', rows }], stringMode })

      expect(await parseItemFile(bytes, 'items.xlsx')).toEqual(await parseLines(text))
    },
  )
})

test('a workbook is read without the globals that Hermes lacks', async () => {
  const file = await createXlsxFile(readFixtureRows('zoho-items'))
  for (const name of ['DecompressionStream', 'Worker', 'crypto']) vi.stubGlobal(name, undefined)

  expect((await parseFile(file)).rows).toHaveLength(2)
})

test.each([
  ['Tax Rate', 0.18, { taxRateBps: 1800 }],
  ['Tax Rate', 0.25, { taxRateBps: 25 }],
  ['Item code', 8_901_234_567_890, { barcode: '8901234567890' }],
  ['HSN', 902, { hsnSac: '0902' }],
  ['Purchase price', 84.745, { purchasePricePaise: 8475 }],
  ['Stock', 0.1 + 0.2, { openingQuantityMilli: 300 }],
])('the number cell %s = %d is read as %j', async (header, value, expected) => {
  const file = await createXlsxFile([
    ['Name', header],
    ['Tea', value],
  ])

  expect((await parseFile(file)).rows).toMatchObject([expected])
})

test.each([
  ['Price', 'Rs. 1,20,000/-', { salePricePaise: 12_000_000 }],
  ['Stock', '(5)', { openingQuantityMilli: -5000 }],
  ['Barcode', '="0042"', { barcode: '0042' }],
  ['Barcode', 'N/A', { barcode: null }],
  ['Unit', 'PIECES (Pcs)', { unit: 'PCS' }],
])('the text cell %s = %s is read as %j', async (header, text, expected) => {
  expect((await parseCell(header, text)).rows).toMatchObject([expected])
})

test.each([
  ['Barcode', '8.9E+12', 'Barcode “8.9E+12”: Excel shortened this number'],
  ['Price', '12,50', 'can be read two ways'],
  ['Price', '1.234', 'can be read two ways'],
  ['Price', '8.000', 'can be read two ways'],
  ['Price', '-5', 'cannot be below zero'],
  ['Price', '#REF!', 'Excel error'],
  ['Tax Rate', '9%', 'not a GST rate'],
  ['Unit', 'heap', 'unit is not known'],
  ['HSN', '10063', '4, 6 or 8 digits'],
])('%s = %s is a fault that names its cause', async (header, text, cause) => {
  expect(await parseCell(header, text)).toMatchObject({
    rows: [],
    errors: [{ rowNumber: 2, message: expect.stringContaining(cause) }],
  })
})

test.each([
  [new Date('2027-01-02'), 'into a date'],
  [1_234_567_890_123_450, 'lost digits'],
])('a code that Excel stored as %s is a fault', async (value, cause) => {
  const file = await createXlsxFile([
    ['Name', 'Item code'],
    ['Tea', value],
  ])

  expect((await parseFile(file)).errors[0]?.message).toContain(cause)
})

test('8.000 is eight when another cell of its column has a decimal point', async () => {
  const { rows } = await parseLines('Name,Price', 'Tea,8.000', 'Rice,1200.500')

  expect(rows).toMatchObject([{ salePricePaise: 800 }, { salePricePaise: 120_050 }])
})

test('a faulty row keeps its row number and does not hold back the others', async () => {
  const result = await parseLines('Price list', '', 'Name,Price', 'Tea,10', '', ',20', 'Salt,30')

  expect(result).toMatchObject({
    rows: [{ name: 'Tea' }, { name: 'Salt' }],
    errors: [{ rowNumber: 6, message: 'The name is blank.' }],
  })
})

test.each(['Rice,1,200,5', 'Rice,1,200,', 'Gold,1,20,000,'])(
  'the unquoted comma in %s is a fault',
  async (line) => {
    const { errors } = await parseLines('Name,Price,Stock', 'Tea,10,1', 'Salt,30,1', line)

    expect(errors).toMatchObject([{ rowNumber: 4, message: expect.stringContaining('more cells') }])
  },
)

test('an item named Total is not taken for the total row', async () => {
  const { rows } = await parseLines('Name,Price,Unit', 'Total,450,LTR', 'Total,450,')

  expect(rows).toMatchObject([{ name: 'Total', unit: 'LTR' }])
})

test('a priced item whose name starts with ** is not taken for a note', async () => {
  expect((await parseLines('Name,Price', '**Tea**,10')).rows).toMatchObject([{ name: '**Tea**' }])
})
