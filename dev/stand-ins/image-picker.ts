import type { ImagePicker } from '@/platform/image-picker'

import { openFileDialog } from './file-picker'
import { readPreviewSetting } from './preview-storage'

/** Both sources open the browser's file dialog. The preview setting `camera` can be `denied`. */
export const imagePicker: ImagePicker = {
  async pickImage(source, maxEdgePixels) {
    if (source === 'camera' && readPreviewSetting('camera') === 'denied') return 'denied'
    const file = await openFileDialog('image/*')
    if (!file) return 'cancelled'

    const bitmap = await createImageBitmap(file)
    const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height))
    const canvas = document.createElement('canvas')
    canvas.width = Math.ceil(bitmap.width * scale)
    canvas.height = Math.ceil(bitmap.height * scale)
    canvas.getContext('2d')!.drawImage(bitmap, 0, 0, canvas.width, canvas.height)
    const mimeType = file.type === 'image/png' ? 'image/png' : 'image/jpeg'
    return { mimeType, encodedContent: canvas.toDataURL(mimeType).split(',')[1]! }
  },
}
