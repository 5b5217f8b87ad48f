import { and, eq, sql, type SQL } from 'drizzle-orm'
import { partition } from 'es-toolkit'

import type { Executor } from '@/db/database'
import { images, type StoredImageRow } from '@/db/schema'

function matchImage(businessId: string, hash: string): SQL | undefined {
  return and(eq(images.businessId, businessId), eq(images.hash, hash))
}

export async function findImage(
  executor: Executor,
  businessId: string,
  hash: string,
): Promise<StoredImageRow | null> {
  const [image] = await executor.select().from(images).where(matchImage(businessId, hash))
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

function selectReferencedHashes(businessId: string): SQL {
  return sql`
    SELECT logo_image_hash AS hash FROM businesses
    WHERE id = ${businessId} AND logo_image_hash IS NOT NULL
    UNION ALL SELECT signature_image_hash FROM businesses
    WHERE id = ${businessId} AND signature_image_hash IS NOT NULL
    UNION ALL SELECT image_hash FROM items
    WHERE business_id = ${businessId} AND image_hash IS NOT NULL`
}

export interface PendingImages {
  uploadHashes: string[]
  downloadHashes: string[]
}

/** Covers only images that a record refers to, so a photo from a discarded form is never sent. */
export async function listPendingImages(
  executor: Executor,
  businessId: string,
): Promise<PendingImages> {
  const rows = await executor.selectRows<{ hash: string; isStored: number }>(sql`
    SELECT DISTINCT referenced.hash, images.hash IS NOT NULL AS isStored
    FROM (${selectReferencedHashes(businessId)}) AS referenced
    LEFT JOIN images ON images.business_id = ${businessId} AND images.hash = referenced.hash
    WHERE images.is_uploaded IS NOT TRUE`)
  const [stored, missing] = partition(rows, (row) => row.isStored === 1)
  return {
    uploadHashes: stored.map((row) => row.hash),
    downloadHashes: missing.map((row) => row.hash),
  }
}

export async function markImageUploaded(
  executor: Executor,
  businessId: string,
  hash: string,
): Promise<void> {
  await executor.update(images).set({ isUploaded: true }).where(matchImage(businessId, hash))
}

export async function deleteImage(
  executor: Executor,
  businessId: string,
  hash: string,
): Promise<void> {
  await executor.delete(images).where(matchImage(businessId, hash))
}

/** Keeps an image that is not uploaded: an open form or a rejected change may hold its hash. */
export async function deleteUnreferencedImages(
  executor: Executor,
  businessId: string,
): Promise<void> {
  const isUnreferenced = sql`${images.hash} NOT IN (${selectReferencedHashes(businessId)})`
  await executor
    .delete(images)
    .where(and(eq(images.businessId, businessId), eq(images.isUploaded, true), isUnreferenced))
}

export async function deleteBusinessImages(executor: Executor, businessId: string): Promise<void> {
  await executor.delete(images).where(eq(images.businessId, businessId))
}
