import { images } from '@/db/schema'
import type { DeviceContext } from '@/features/businesses/service-context'
import { RuleError } from '@/lib/rule-error'
import type { Cryptography } from '@/platform/cryptography'
import type { PickedImage } from '@/platform/image-picker'

/** Sharp at 5 cm on paper, and small enough to upload over a slow connection. */
export const MAX_IMAGE_EDGE_PIXELS = 600
/** The server's limit. */
export const MAX_IMAGE_BYTES = 2 * 1024 * 1024

/** Stores `image` and returns its hash. It is uploaded once a saved record refers to that hash. */
export async function saveImage(
  context: DeviceContext & { businessId: string },
  cryptography: Pick<Cryptography, 'calculateSha256'>,
  { mimeType, encodedContent }: PickedImage,
): Promise<string> {
  const bytes = Uint8Array.from(atob(encodedContent), (character) => character.charCodeAt(0))
  if (bytes.length > MAX_IMAGE_BYTES) throw new RuleError('images.tooLarge')
  const hash = await cryptography.calculateSha256(bytes)
  await context.database
    .insert(images)
    .values({ businessId: context.businessId, hash, mimeType, encodedContent, isUploaded: false })
    .onConflictDoNothing()
  return hash
}
