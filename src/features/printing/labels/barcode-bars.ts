import JsBarcode from 'jsbarcode'

/** Returns the modules of `code`, `1` for a bar, or null when `format` cannot encode it. */
function encodeBars(code: string, format: 'EAN13' | 'CODE128'): string | null {
  const result: { encodings?: { data: string }[] } = {}
  // With `valid` set, the library leaves `result` empty instead of throwing.
  JsBarcode(result, code, { format, flat: true, valid: () => undefined })
  return result.encodings?.map((encoding) => encoding.data).join('') || null
}

/** Uses EAN-13 for a valid one, and otherwise Code 128, which scans back as any ASCII text. */
export function encodeBarcode(code: string): string | null {
  // The library would turn twelve digits into a different, thirteen-digit code.
  const eanBars = code.length === 13 ? encodeBars(code, 'EAN13') : null
  return eanBars ?? encodeBars(code, 'CODE128')
}
