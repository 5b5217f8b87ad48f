import { expect, jest, test } from '@jest/globals'
import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'

import { filePicker } from './file-picker'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({ File: jest.fn() }))

const BYTES = new Uint8Array([1, 2, 3])

/** Returns the mock of the copy in the cache directory. */
function mockPickedFile() {
  const copy = { size: BYTES.length, bytes: jest.fn(async () => BYTES), delete: jest.fn() }
  jest.mocked(File).mockImplementation(() => copy as never)
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'items.csv', uri: 'file:///cache/1.csv', lastModified: 0 }],
  })
  return copy
}

test('a picked file has its original name and its bytes', async () => {
  mockPickedFile()

  expect(await filePicker.pickFile(3)).toEqual({ fileName: 'items.csv', bytes: BYTES })
})

test('a file above the limit is not read', async () => {
  const copy = mockPickedFile()

  expect(await filePicker.pickFile(2)).toBe('tooLarge')
  expect(copy.bytes).not.toHaveBeenCalled()
})

test('the cached copy is deleted when reading fails', async () => {
  const copy = mockPickedFile()
  copy.bytes.mockRejectedValue(new Error('read failed'))

  await expect(filePicker.pickFile(3)).rejects.toThrow('read failed')
  expect(copy.delete).toHaveBeenCalled()
})

test('closing the picker is reported as cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })

  expect(await filePicker.pickFile(3)).toBe('cancelled')
})
