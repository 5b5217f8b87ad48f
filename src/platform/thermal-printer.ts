/** Relies on patches/react-native-thermal-receipt-printer-image-qr+0.1.12.patch. */
import { Mutex } from 'async-mutex'
import { fromByteArray } from 'base64-js'
import { delay, withTimeout } from 'es-toolkit'
import { Linking, PermissionsAndroid, Platform } from 'react-native'
import { BLEPrinter } from 'react-native-thermal-receipt-printer-image-qr'

import { PrinterError } from '@/features/printing/printer-error'

export interface BluetoothPrinter {
  /** A MAC address on Android and a peripheral UUID on iOS. */
  address: string
  name: string
}

/** `listPrinters` and `printBytes` ask for permission at first use, and reject with `PrinterError`. */
export interface ThermalPrinter {
  /** Returns the paired devices on Android, and the nearby ones on iOS. */
  listPrinters(): Promise<BluetoothPrinter[]>
  printBytes(address: string, bytes: Uint8Array): Promise<void>
  /** Null on iOS, where a printer needs no pairing. */
  openPairingSettings: (() => Promise<void>) | null
}

const ANDROID_12_API_LEVEL = 31
/** On iOS this includes the time that the user takes to answer the permission prompt. */
const START_TIMEOUT_MS = 60_000
const CALL_TIMEOUT_MS = 25_000
const MIN_TRANSFER_MS = 1000
const TRANSFER_BYTES_PER_MS = Platform.OS === 'ios' ? 2 : 10

export function createThermalPrinter(): ThermalPrinter {
  const mutex = new Mutex()
  let discoveredPrinters: BluetoothPrinter[] = []

  async function discoverPrinters(): Promise<BluetoothPrinter[]> {
    const devices = await callPrinter(() => BLEPrinter.getDeviceList())
    discoveredPrinters = devices.map((device) => ({
      address: device.inner_mac_address,
      name: device.device_name || device.inner_mac_address,
    }))
    return discoveredPrinters
  }

  async function sendJob(address: string, bytes: Uint8Array): Promise<void> {
    await startBluetooth()
    // iOS connects only to a printer from the latest scan.
    const isDiscovered = discoveredPrinters.some((printer) => printer.address === address)
    if (Platform.OS === 'ios' && !isDiscovered) await discoverPrinters()
    await callPrinter(() => BLEPrinter.connectPrinter(address))
    await callPrinter(
      () => BLEPrinter.writeBytes(fromByteArray(bytes)),
      CALL_TIMEOUT_MS + estimateTransferMs(bytes),
    )
  }

  return {
    listPrinters: () =>
      mutex.runExclusive(async () => {
        await startBluetooth()
        return discoverPrinters()
      }),
    async printBytes(address, bytes) {
      const release = await mutex.acquire()
      let disconnectDelayMs = 0
      try {
        await sendJob(address, bytes)
        // A write returns once the bytes are buffered; disconnecting then would truncate the receipt.
        disconnectDelayMs = estimateTransferMs(bytes)
      } finally {
        // A printer accepts one connection, and another phone at the counter may need it.
        void delay(disconnectDelayMs).then(BLEPrinter.closeConn).finally(release)
      }
    },
    openPairingSettings:
      Platform.OS === 'android'
        ? () => Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
        : null,
  }
}

function estimateTransferMs(bytes: Uint8Array): number {
  return MIN_TRANSFER_MS + bytes.length / TRANSFER_BYTES_PER_MS
}

async function startBluetooth(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
    const result = await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT')
    if (result !== 'granted') throw new PrinterError('permissionDenied')
  }
  try {
    await withTimeout(() => BLEPrinter.init(), START_TIMEOUT_MS)
  } catch (reason) {
    throw new PrinterError(reason === 'unauthorized' ? 'permissionDenied' : 'bluetoothOff')
  }
}

async function callPrinter<Result>(
  call: () => Promise<Result>,
  timeoutMs = CALL_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await withTimeout(call, timeoutMs)
  } catch {
    throw new PrinterError('unreachable')
  }
}
