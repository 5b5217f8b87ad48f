import { Asset } from 'expo-asset'
import { File } from 'expo-file-system'

export interface FontReader {
  /** `assetId` is an imported TrueType file. */
  readDataUri(assetId: number): Promise<string>
}

export const fontReader: FontReader = {
  async readDataUri(assetId) {
    // In a release build this copies the font out of the app's own package, without the network.
    const asset = await Asset.fromModule(assetId).downloadAsync()
    return `data:font/ttf;base64,${await new File(asset.localUri!).base64()}`
  },
}
