import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

export interface SharedFile {
  fileName: string
  mimeType: string
  bytes: Uint8Array
}

export interface FileSharing {
  shareFile(file: SharedFile): Promise<void>
}

export const fileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, bytes }) {
    const file = new File(Paths.cache, fileName)
    file.create({ overwrite: true })
    file.write(bytes)
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName })
  },
}
