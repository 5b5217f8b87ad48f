import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker'

export type ImageSource = 'camera' | 'gallery'

export interface PickedImage {
  mimeType: 'image/jpeg' | 'image/png'
  /** Base64. */
  encodedContent: string
}

export interface ImagePicker {
  /** The result is scaled down to at most `maxEdgePixels` on its longer side. */
  pickImage(
    source: ImageSource,
    maxEdgePixels: number,
  ): Promise<PickedImage | 'cancelled' | 'denied'>
}

const JPEG_QUALITY = 0.8
/** Android 9 and older also ask for storage access, inside `launchCameraAsync`. */
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS'

export const imagePicker: ImagePicker = {
  async pickImage(source, maxEdgePixels) {
    // The system's gallery picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied'
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync
    try {
      const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0]
      return asset ? await resizeImage(asset, maxEdgePixels) : 'cancelled'
    } catch (error) {
      if ((error as { code?: string }).code === PERMISSION_ERROR_CODE) return 'denied'
      throw error
    }
  },
}

async function resizeImage(asset: ImagePickerAsset, maxEdgePixels: number): Promise<PickedImage> {
  const manipulation = ImageManipulator.manipulate(asset.uri)
  // The asset's own width and height are 0 when the gallery does not report them.
  const { width, height } = await manipulation.renderAsync()
  if (Math.max(width, height) > maxEdgePixels) {
    manipulation.resize(width >= height ? { width: maxEdgePixels } : { height: maxEdgePixels })
  }
  // JPEG would turn a logo's transparent background black.
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG
  const image = await manipulation.renderAsync()
  const { base64 } = await image.saveAsync({ format, compress: JPEG_QUALITY, base64: true })
  return { mimeType: `image/${format}`, encodedContent: base64! }
}
