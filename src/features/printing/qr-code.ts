import { encode } from 'uqr'

// ISO/IEC 18004 requires this blank margin.
const QUIET_ZONE_MODULES = 4

/** Returns the rows of a QR code, with its margin. A true module is black. */
export function encodeQrModules(text: string): boolean[][] {
  return encode(text, { ecc: 'M', border: QUIET_ZONE_MODULES }).data
}

export function buildQrSvgPath(text: string): { viewBox: string; path: string } {
  const rows = encodeQrModules(text)
  const squares = rows.flatMap((row, y) =>
    row.map((isBlack, x) => (isBlack ? `M${x} ${y}h1v1h-1z` : '')),
  )
  return { viewBox: `0 0 ${rows.length} ${rows.length}`, path: squares.join('') }
}
