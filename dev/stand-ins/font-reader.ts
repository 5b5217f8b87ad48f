import { Asset } from 'expo-asset'

import type { FontReader } from '@/platform/font-reader'

export const fontReader: FontReader = {
  async readDataUri(assetId) {
    const response = await fetch(Asset.fromModule(assetId).uri, { cache: 'force-cache' })
    const reader = new FileReader()
    reader.readAsDataURL(new Blob([await response.arrayBuffer()], { type: 'font/ttf' }))
    return new Promise((resolve) => {
      reader.onload = () => resolve(reader.result as string)
    })
  },
}
