import { expect, jest, test } from '@jest/globals'
import { Asset } from 'expo-asset'
import { File, Paths } from 'expo-file-system'

import { fontReader } from './font-reader'

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }))

test('the local copy of a bundled font becomes a data URI', async () => {
  const file = new File(Paths.cache, 'font.ttf')
  file.create()
  file.write(Uint8Array.of(0, 1, 0, 0))
  const asset = { downloadAsync: async () => ({ localUri: file.uri }) }
  jest.mocked(Asset.fromModule).mockReturnValue(asset as Asset)

  expect(await fontReader.readDataUri(1)).toBe('data:font/ttf;base64,AAEAAA==')
})
