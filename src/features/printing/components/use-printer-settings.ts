import { useLocalQuery, type QueryState } from '@/hooks/use-local-query'

import { printerSettings, type PrinterSettings } from '../printer-settings'

export function usePrinterSettings(): QueryState<PrinterSettings> {
  return useLocalQuery(['printerSettings'], (context) => printerSettings.read(context.database))
}
