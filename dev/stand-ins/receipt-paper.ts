import { sumBy } from 'es-toolkit'

import {
  listTextLines,
  type PrintedBitmap,
  type PrintedLine,
  type PrintedText,
} from './escpos-decoder'

const CHARACTER_WIDTH_DOTS = 12
const LINE_HEIGHT_DOTS = 28

function getWidthDots(line: PrintedLine): number {
  return line.kind === 'text' ? line.text.length * CHARACTER_WIDTH_DOTS : line.widthDots
}

function getHeightDots(line: PrintedLine): number {
  return line.kind === 'text' ? line.heightScale * LINE_HEIGHT_DOTS : line.heightDots
}

function drawText(
  context: CanvasRenderingContext2D,
  { text, isBold, heightScale }: PrintedText,
): void {
  context.save()
  context.scale(1, heightScale)
  context.font = `${isBold ? 'bold' : 'normal'} 20px monospace`
  for (const [index, character] of [...text].entries())
    context.fillText(character, index * CHARACTER_WIDTH_DOTS, 21)
  context.restore()
}

function drawBitmap(
  context: CanvasRenderingContext2D,
  { data, widthDots, isCentered }: PrintedBitmap,
): void {
  const left = isCentered ? (context.canvas.width - widthDots) / 2 : 0
  for (let dot = 0; dot < data.length * 8; dot++) {
    const isBlack = data[dot >> 3]! & (0x80 >> (dot % 8))
    if (isBlack) context.fillRect(left + (dot % widthDots), Math.floor(dot / widthDots), 1, 1)
  }
}

/** One canvas pixel is one printer dot. The canvas's fallback content is the receipt's text. */
function drawReceipt(lines: readonly PrintedLine[]): HTMLCanvasElement {
  const canvas = document.createElement('canvas')
  canvas.width = Math.max(...lines.map(getWidthDots))
  canvas.height = sumBy(lines, getHeightDots)
  canvas.textContent = listTextLines(lines).join('\n')
  const context = canvas.getContext('2d')!
  context.fillStyle = 'white'
  context.fillRect(0, 0, canvas.width, canvas.height)
  context.fillStyle = 'black'
  for (const line of lines) {
    if (line.kind === 'text') drawText(context, line)
    else drawBitmap(context, line)
    context.translate(0, getHeightDots(line))
  }
  return canvas
}

/** Shows `lines` as a strip of paper over the app. */
export function showReceiptPaper(lines: readonly PrintedLine[]): void {
  const canvas = drawReceipt(lines)
  canvas.style.cssText = `display: block; width: ${canvas.width * 0.625}px; max-width: 100%`
  const dialog = document.createElement('dialog')
  dialog.ariaLabel = 'Printed receipt'
  dialog.style.cssText =
    'padding: 12px; border: 0; background: white; box-shadow: 0 0 0 100vmax #0009'
  dialog.onclose = () => dialog.remove()
  const closeButton = document.createElement('button')
  closeButton.textContent = 'Tear off'
  closeButton.style.cssText =
    'position: sticky; top: 0; width: 100%; height: 44px; margin-bottom: 12px'
  closeButton.onclick = () => dialog.close()
  dialog.append(closeButton, canvas)
  document.body.append(dialog)
  dialog.showModal()
}
