import { listBarcodeVariants } from './barcodes'

/** Must exceed the 500 ms for which expo-camera suppresses identical events. */
export const OUT_OF_VIEW_TIMEOUT_MS = 1000

/**
 * A camera reports a code on every frame. The returned function is true only for the first report
 * after `code` has entered the view.
 */
export function createRepeatFilter(): (code: string, timeMs: number) => boolean {
  const lastReportTimes = new Map<string, number>()
  return (code, timeMs) => {
    const key = listBarcodeVariants(code).join()
    const lastReportMs = lastReportTimes.get(key)
    lastReportTimes.set(key, timeMs)
    return lastReportMs === undefined || timeMs - lastReportMs > OUT_OF_VIEW_TIMEOUT_MS
  }
}
