import { beforeEach, expect, jest, test } from '@jest/globals'
import { ImageManipulator } from 'expo-image-manipulator'
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker'

import { imagePicker } from './image-picker'

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}))

beforeEach(() => {
  jest.resetAllMocks()
})

/** Returns the mock of `resize`. */
function mockGalleryImage(width: number, height: number, mimeType = 'image/jpeg') {
  const resize = jest.fn()
  const image = { width, height, saveAsync: async () => ({ base64: 'AAAA' }) }
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ resize, renderAsync: async () => image } as never)
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///photo', width: 0, height: 0, mimeType }],
  })
  return resize
}

function mockCameraPermission(granted: boolean) {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted } as never)
}

test.each([
  [4000, 3000, { width: 600 }],
  [3000, 4000, { height: 600 }],
])('an image of %i × %i is resized to %j', async (width, height, expected) => {
  const resize = mockGalleryImage(width, height)

  await imagePicker.pickImage('gallery', 600)

  expect(resize).toHaveBeenCalledWith(expected)
})

test('a small image is not enlarged', async () => {
  const resize = mockGalleryImage(200, 100)

  await imagePicker.pickImage('gallery', 600)

  expect(resize).not.toHaveBeenCalled()
})

test.each([
  ['image/png', 'image/png'],
  ['image/heic', 'image/jpeg'],
])('%s is returned as %s', async (sourceType, mimeType) => {
  mockGalleryImage(200, 100, sourceType)

  expect(await imagePicker.pickImage('gallery', 600)).toEqual({ mimeType, encodedContent: 'AAAA' })
})

test('closing the camera is reported as cancelled', async () => {
  mockCameraPermission(true)
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null })

  expect(await imagePicker.pickImage('camera', 600)).toBe('cancelled')
})

test('a refused camera permission is reported as denied', async () => {
  mockCameraPermission(false)

  expect(await imagePicker.pickImage('camera', 600)).toBe('denied')
})

test('a refused storage permission on Android 9 is reported as denied', async () => {
  mockCameraPermission(true)
  jest.mocked(launchCameraAsync).mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' })

  expect(await imagePicker.pickImage('camera', 600)).toBe('denied')
})
