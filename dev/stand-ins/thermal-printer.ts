import { showToast } from '@/components/overlay/toast'
import { PrinterError } from '@/features/printing/printer-error'
import type { ThermalPrinter } from '@/platform/thermal-printer'

import { decodeEscPos } from './escpos-decoder'
import { readPreviewSetting } from './preview-storage'
import { showReceiptPaper } from './receipt-paper'

const WORKING_PRINTER = { name: 'Counter printer', address: '02:00:00:00:00:01' }
const UNREACHABLE_PRINTER = { name: 'Switched-off printer', address: '02:00:00:00:00:02' }

/** Returns the setting `printer`: permissionDenied, bluetoothOff, noneFound, unreachable or stalled. */
async function startBluetooth(): Promise<string | null> {
  const state = readPreviewSetting('printer')
  if (state === 'permissionDenied' || state === 'bluetoothOff') throw new PrinterError(state)
  return state === 'stalled' ? new Promise(() => undefined) : state
}

export const thermalPrinter: ThermalPrinter = {
  async listPrinters() {
    const state = await startBluetooth()
    return state === 'noneFound' ? [] : [WORKING_PRINTER, UNREACHABLE_PRINTER]
  },
  async printBytes(address, bytes) {
    const state = await startBluetooth()
    if (state === 'unreachable' || address !== WORKING_PRINTER.address)
      throw new PrinterError('unreachable')
    showReceiptPaper(decodeEscPos(bytes))
  },
  openPairingSettings: async () => showToast('A phone would open its Bluetooth settings'),
}
