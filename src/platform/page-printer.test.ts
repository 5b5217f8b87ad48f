import { beforeEach, expect, jest, test } from '@jest/globals'
import { File, Paths } from 'expo-file-system'
import { printAsync, printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

import { pagePrinter } from './page-printer'

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const SETUP = { isLandscape: false, marginMm: 12 }

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const file = new File(Paths.cache, 'random-name.pdf')
    file.create()
    file.write(`%PDF ${options!.html}`)
    return { uri: file.uri, numberOfPages: 1 }
  })
})

test('the PDF is shared under the given name', async () => {
  await pagePrinter.sharePdf('bill', SETUP, 'INV-26-27-0001.pdf')

  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/INV-26-27-0001\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  )
})

test('sharing a document again replaces its file', async () => {
  await pagePrinter.sharePdf('unpaid', SETUP, 'INV-1.pdf')
  await pagePrinter.sharePdf('paid', SETUP, 'INV-1.pdf')

  expect(await new File(jest.mocked(shareAsync).mock.lastCall![0]).text()).toBe('%PDF paid')
})

test.each([
  [false, { width: 595, height: 842 }],
  [true, { width: 842, height: 595 }],
])('with isLandscape %s the paper is %o points', async (isLandscape, size) => {
  await pagePrinter.printHtml('bill', { ...SETUP, isLandscape })

  expect(printAsync).toHaveBeenLastCalledWith({
    html: 'bill',
    ...size,
    margins: { top: 34, right: 34, bottom: 34, left: 34 },
  })
})

test('closing the print dialog is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })

  await expect(pagePrinter.printHtml('bill', SETUP)).resolves.toBeUndefined()
})

test('a failed print job rejects', async () => {
  const error = { code: 'ERR_PRINTING_JOB_FAILED' }
  jest.mocked(printAsync).mockRejectedValueOnce(error)

  await expect(pagePrinter.printHtml('bill', SETUP)).rejects.toBe(error)
})
