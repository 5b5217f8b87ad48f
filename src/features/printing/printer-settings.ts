import { definePreference } from '@/db/preference'
import type { DeviceContext } from '@/features/businesses/service-context'
import type { BluetoothPrinter } from '@/platform/thermal-printer'

export const PAPER_WIDTHS_MM = [58, 80] as const
export type PaperWidthMm = (typeof PAPER_WIDTHS_MM)[number]

export interface PrinterSettings {
  printer: BluetoothPrinter | null
  paperWidthMm: PaperWidthMm
  printsAfterSale: boolean
}

export const printerSettings = definePreference<PrinterSettings>('printerSettings', {
  printer: null,
  paperWidthMm: 58,
  printsAfterSale: false,
})

export async function updatePrinterSettings(
  context: DeviceContext,
  changes: Partial<PrinterSettings>,
): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    const settings = await printerSettings.read(transaction)
    await printerSettings.write(transaction, { ...settings, ...changes })
  })
  context.notifyChange('data')
}
