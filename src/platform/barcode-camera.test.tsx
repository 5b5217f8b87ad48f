import { beforeEach, expect, jest, test } from '@jest/globals'
import { render } from '@testing-library/react-native'
import { CameraView, useCameraPermissions, type CameraViewProps } from 'expo-camera'
import { AppState } from 'react-native'

import { BarcodeCamera } from './barcode-camera'

jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  useCameraPermissions: jest.fn(),
}))

const addAppStateListener = jest.spyOn(AppState, 'addEventListener')

beforeEach(() => {
  jest.clearAllMocks()
})

function renderCamera(permission: { granted: boolean } | null) {
  const handlers = { onCode: jest.fn(), onProblemChange: jest.fn() }
  const refreshPermission = jest.fn()
  jest
    .mocked(useCameraPermissions)
    .mockReturnValue([permission, jest.fn(), refreshPermission] as never)
  render(<BarcodeCamera isTorchOn {...handlers} />)
  const viewProps = jest.mocked(CameraView).mock.lastCall?.[0] as CameraViewProps | undefined
  return { ...handlers, refreshPermission, viewProps }
}

test("a detected barcode's data is reported", () => {
  const { viewProps, onCode } = renderCamera({ granted: true })

  viewProps?.onBarcodeScanned?.({ type: 'ean13', data: '8901234567890' } as never)

  expect(onCode).toHaveBeenCalledWith('8901234567890')
})

test('the torch setting reaches the camera', () => {
  expect(renderCamera({ granted: true }).viewProps?.enableTorch).toBe(true)
})

test('the camera does not start while the permission prompt is open', () => {
  expect(renderCamera(null).viewProps).toBeUndefined()
})

test('a refused permission is reported as denied', () => {
  expect(renderCamera({ granted: false }).onProblemChange).toHaveBeenLastCalledWith('denied')
})

test('a mount error is reported as unavailable', () => {
  const { viewProps, onProblemChange } = renderCamera({ granted: true })

  viewProps?.onMountError?.({ message: 'Camera in use' })

  expect(onProblemChange).toHaveBeenLastCalledWith('unavailable')
})

test('the permission is read again when the app returns to the foreground', () => {
  const { refreshPermission } = renderCamera({ granted: false })

  addAppStateListener.mock.lastCall?.[1]('active')

  expect(refreshPermission).toHaveBeenCalled()
})
