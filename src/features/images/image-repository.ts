import { and, eq } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { images, type StoredImageRow } from '@/db/schema'

export async function findImage(
  executor: Executor,
  businessId: string,
  hash: string,
): Promise<StoredImageRow | null> {
  const [image] = await executor
    .select()
    .from(images)
    .where(and(eq(images.businessId, businessId), eq(images.hash, hash)))
  return image ?? null
}

/** Returns null when `hash` is null or its image has not been downloaded yet. */
export async function loadImageDataUri(
  executor: Executor,
  businessId: string,
  hash: string | null,
): Promise<string | null> {
  const image = hash === null ? null : await findImage(executor, businessId, hash)
  return image && `data:${image.mimeType};base64,${image.encodedContent}`
}
