import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'

export interface PickedFile {
  fileName: string
  bytes: Uint8Array
}

export interface FilePicker {
  /** A file larger than `maxByteCount` is not read into memory. */
  pickFile(maxByteCount: number): Promise<PickedFile | 'cancelled' | 'tooLarge'>
}

export const filePicker: FilePicker = {
  async pickFile(maxByteCount) {
    // No type filter: Android providers report CSV files under several unrelated MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0]
    if (!asset) return 'cancelled'
    const copy = new File(asset.uri)
    try {
      // `asset.size` is absent when the provider does not report it.
      if (copy.size > maxByteCount) return 'tooLarge'
      return { fileName: asset.name, bytes: await copy.bytes() }
    } finally {
      copy.delete()
    }
  },
}
