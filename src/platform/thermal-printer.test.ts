import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals'
import { NativeModules, PermissionsAndroid, Platform, type PermissionStatus } from 'react-native'

import { createThermalPrinter } from './thermal-printer'

type Callback = (value?: unknown) => void

// The library's patched JavaScript runs; only its native modules are replaced.
jest.mock('react-native-thermal-receipt-printer-image-qr', () => {
  const { NativeModules: modules } =
    jest.requireActual<typeof import('react-native')>('react-native')
  modules.RNBLEPrinter = {}
  modules.RNNetPrinter = { addListener: jest.fn(), removeListeners: jest.fn() }
  return jest.requireActual('react-native-thermal-receipt-printer-image-qr')
})

const ADDRESS = '02:00:00:00:00:01'
const BYTES = Uint8Array.of(0x1b, 0x40, 0x00, 0xff)
const LONGER_THAN_ANY_TIMEOUT_MS = 120_000

function createNativeModule() {
  return {
    init: jest.fn((resolve: Callback, _reject: Callback) => resolve()),
    getDeviceList: jest.fn((resolve: Callback) =>
      resolve([{ device_name: 'MPT-II', inner_mac_address: ADDRESS }]),
    ),
    connectPrinter: jest.fn((_address: string, resolve: Callback, _reject: Callback) => resolve()),
    writeBytes: jest.fn((_base64: string, resolve: Callback, _reject: Callback) => resolve()),
    closeConn: jest.fn(),
  }
}

let nativeModule: ReturnType<typeof createNativeModule>

beforeEach(() => {
  jest.useFakeTimers()
  nativeModule = Object.assign(NativeModules.RNBLEPrinter, createNativeModule())
})

afterEach(() => void jest.restoreAllMocks())

/** Prints to the end of every timer, and returns the problem if the job fails. */
async function runPrintJob(printer = createThermalPrinter()) {
  const result = printer.printBytes(ADDRESS, BYTES).catch((error) => error.problem ?? error)
  await jest.advanceTimersByTimeAsync(LONGER_THAN_ANY_TIMEOUT_MS)
  return result
}

test('a device without a name is listed by its address', async () => {
  nativeModule.getDeviceList.mockImplementation((resolve) =>
    resolve([{ device_name: null, inner_mac_address: ADDRESS }]),
  )

  expect(await createThermalPrinter().listPrinters()).toEqual([{ name: ADDRESS, address: ADDRESS }])
})

test('the bytes reach the native module unchanged', async () => {
  await runPrintJob()

  expect(nativeModule.writeBytes.mock.lastCall![0]).toBe('G0AA/w==')
})

test.each([
  ['bluetooth adapter is not enabled', 'bluetoothOff'],
  ['unauthorized', 'permissionDenied'],
])('the start failure "%s" is %s', async (reason, expected) => {
  nativeModule.init.mockImplementation((_resolve, reject) => reject(reason))

  expect(await runPrintJob()).toBe(expected)
})

test('a connection that never answers times out', async () => {
  nativeModule.connectPrinter.mockImplementation(() => undefined)

  expect(await runPrintJob()).toBe('unreachable')
})

test('a failed write is reported and does not block the next job', async () => {
  const printer = createThermalPrinter()
  nativeModule.writeBytes.mockImplementationOnce((_base64, _resolve, reject) =>
    reject('Broken pipe'),
  )

  expect([await runPrintJob(printer), await runPrintJob(printer)]).toEqual([
    'unreachable',
    undefined,
  ])
})

test('the connection stays open until the buffered bytes have had time to transfer', async () => {
  await createThermalPrinter().printBytes(ADDRESS, BYTES)
  await jest.advanceTimersByTimeAsync(500)

  expect(nativeModule.closeConn).not.toHaveBeenCalled()
  await jest.runAllTimersAsync()
  expect(nativeModule.closeConn).toHaveBeenCalled()
})

test('a second job connects only after the first has disconnected', async () => {
  const printer = createThermalPrinter()
  void printer.printBytes(ADDRESS, BYTES)
  await runPrintJob(printer)

  expect(nativeModule.connectPrinter.mock.invocationCallOrder[1]).toBeGreaterThan(
    nativeModule.closeConn.mock.invocationCallOrder[0]!,
  )
})

test('only iOS scans before connecting, and only for the first job', async () => {
  const printer = createThermalPrinter()
  await runPrintJob(printer)
  await runPrintJob(printer)

  expect(nativeModule.getDeviceList).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0)
})

if (Platform.OS === 'android') {
  describe('the BLUETOOTH_CONNECT permission', () => {
    test.each<[number, PermissionStatus, string | undefined]>([
      [31, 'granted', undefined],
      [31, 'denied', 'permissionDenied'],
      [31, 'never_ask_again', 'permissionDenied'],
      [30, 'denied', undefined],
    ])('at API level %i, %s gives the problem %s', async (apiLevel, status, expected) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel)
      jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(status)

      expect(await runPrintJob()).toBe(expected)
    })
  })
}
