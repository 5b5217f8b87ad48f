import { expect, jest, test } from '@jest/globals'
import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { fileSharing } from './file-sharing'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const REPORT = { fileName: 'Sales.json', mimeType: 'application/json' }

test('a file is shared under its name and type', async () => {
  await fileSharing.shareFile({ ...REPORT, bytes: Uint8Array.of(1) })

  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/Sales\.json$/),
    expect.objectContaining({ mimeType: 'application/json' }),
  )
})

test('a second file of the same name replaces the first', async () => {
  await fileSharing.shareFile({ ...REPORT, bytes: Uint8Array.of(1, 2, 3) })

  await fileSharing.shareFile({ ...REPORT, bytes: Uint8Array.of(4) })

  const [uri] = jest.mocked(shareAsync).mock.lastCall!
  expect([...(await new File(uri).bytes())]).toEqual([4])
})
