import type { FileSharing } from '@/platform/file-sharing'

/** Downloads the file in place of the share sheet. */
export const fileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, bytes }) {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }))
    link.download = fileName
    link.click()
  },
}
