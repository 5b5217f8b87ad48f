import { fromByteArray } from 'base64-js'
import { noop } from 'es-toolkit'
import { Asset } from 'expo-asset'

import type { FontReader } from '@/platform/font-reader'
import { FONT_ASSETS } from '@/theme/font-assets'

function startDownload(assetId: number): Promise<ArrayBuffer> {
  const download = fetch(Asset.fromModule(assetId).uri).then((response) => response.arrayBuffer())
  // A failure is reported when the font is read.
  download.catch(noop)
  return download
}

// A phone has the fonts in its package, so the preview downloads them before it can go offline.
const downloads = new Map(
  Object.values(FONT_ASSETS).map((assetId) => [assetId, startDownload(assetId)]),
)

export const fontReader: FontReader = {
  async readDataUri(assetId) {
    const bytes = new Uint8Array(await downloads.get(assetId)!)
    return `data:font/ttf;base64,${fromByteArray(bytes)}`
  },
}
