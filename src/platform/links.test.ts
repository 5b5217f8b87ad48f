import { expect, jest, test } from '@jest/globals'
import { Linking } from 'react-native'

import { links } from './links'

test('a URL is passed to the system', async () => {
  await links.openUrl('tel:+919876543210')

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+919876543210')
})

test('a URL that no app handles rejects', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'))

  await expect(links.openUrl('tel:+919876543210')).rejects.toThrow('No Activity found')
})

test("the system's settings open on this app", async () => {
  await links.openAppSettings()

  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})
