/** Reads ESC/POS bytes as a printer does. A command that a receipt should not contain throws. */

export interface PrintedText {
  kind: 'text'
  text: string
  isBold: boolean
  heightScale: number
}

export interface PrintedBitmap {
  kind: 'bitmap'
  widthDots: number
  heightDots: number
  isCentered: boolean
  data: Uint8Array
}

export type PrintedLine = PrintedText | PrintedBitmap

const LINE_FEED = 0x0a
const PREFIX_NAMES: Record<number, string> = { 0x1b: 'ESC', 0x1c: 'FS', 0x1d: 'GS' }

export function decodeEscPos(bytes: Uint8Array): PrintedLine[] {
  const lines: PrintedLine[] = []
  const style = { isBold: false, heightScale: 1 }
  let pendingLine: PrintedText = { kind: 'text', text: '', ...style }
  let isCentered = false
  let offset = 0
  const readByte = (): number => bytes[offset++]!
  const readUint16 = (): number => readByte() + readByte() * 256

  function readBitmap(): PrintedBitmap {
    const widthBytes = readUint16()
    const heightDots = readUint16()
    const data = bytes.slice(offset, offset + widthBytes * heightDots)
    offset += data.length
    return { kind: 'bitmap', widthDots: widthBytes * 8, heightDots, isCentered, data }
  }

  function runCommand(name: string): void {
    switch (name) {
      case 'ESC @': // Initialise.
      case 'FS .': // Select single-byte characters.
        break
      case 'ESC M': // Select a font.
      case 'ESC t': // Select a code page.
      case 'GS V': // Cut.
        offset += 1
        break
      case 'ESC E':
        style.isBold = readByte() === 1
        break
      case 'ESC a':
        isCentered = readByte() === 1
        break
      case 'GS !':
        style.heightScale = (readByte() & 0x0f) + 1
        break
      case 'GS v':
        offset += 2
        lines.push(readBitmap())
        break
      default:
        throw new Error(`Unsupported ESC/POS command ${name} before offset ${offset}`)
    }
  }

  while (offset < bytes.length) {
    const byte = readByte()
    if (byte === LINE_FEED) {
      lines.push(pendingLine)
      pendingLine = { kind: 'text', text: '', isBold: false, heightScale: 1 }
    } else if (byte < 0x20) {
      runCommand(`${PREFIX_NAMES[byte] ?? byte} ${String.fromCharCode(readByte())}`)
    } else {
      pendingLine = { kind: 'text', text: pendingLine.text + String.fromCharCode(byte), ...style }
    }
  }
  return lines
}

export function listTextLines(lines: readonly PrintedLine[]): string[] {
  return lines.flatMap((line) => (line.kind === 'text' ? [line.text] : []))
}
