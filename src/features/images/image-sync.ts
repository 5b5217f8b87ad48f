import { difference } from 'es-toolkit'

import { ApiError, hasApiErrorCode } from '@/api/api-error'
import { images } from '@/db/schema'
import { replaceRows } from '@/db/sql-helpers'
import { countQueuedChanges } from '@/features/sync/outbox-repository'
import type { SyncContext } from '@/features/sync/sync-context'

import {
  deleteImage,
  deleteUnreferencedImages,
  findImage,
  listPendingImages,
  markImageUploaded,
} from './image-repository'

const CYCLE_TIME_LIMIT_MS = 3000
/** The server's limit for one request. */
const MAX_DOWNLOAD_HASH_COUNT = 100

/**
 * Uploads and downloads images after the records have synced. It starts no request once a change is
 * queued or `CYCLE_TIME_LIMIT_MS` has passed, and a failed request never fails the cycle: the next
 * cycle continues.
 */
export async function syncImages(context: SyncContext, businessId: string): Promise<void> {
  const deadline = context.getTime() + CYCLE_TIME_LIMIT_MS
  async function canContinue(): Promise<boolean> {
    return context.getTime() < deadline && (await countQueuedChanges(context.database)) === 0
  }

  await deleteUnreferencedImages(context.database, businessId)
  const { uploadHashes, downloadHashes } = await listPendingImages(context.database, businessId)
  try {
    for (const hash of uploadHashes) {
      if (!(await canContinue())) return
      await uploadImage(context, businessId, hash)
    }
    let remainingHashes = downloadHashes
    while (remainingHashes.length > 0 && (await canContinue())) {
      remainingHashes = await downloadBatch(context, businessId, remainingHashes)
    }
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
  }
}

async function uploadImage(
  { api, database }: SyncContext,
  businessId: string,
  hash: string,
): Promise<void> {
  const { encodedContent } = (await findImage(database, businessId, hash))!
  try {
    await api.request('put', '/businesses/{business_id}/images/{image_hash}', {
      path: { business_id: businessId, image_hash: hash },
      body: { encodedContent },
    })
    await markImageUploaded(database, businessId, hash)
  } catch (error) {
    if (!hasApiErrorCode(error, 'invalid_image')) throw error
    // No retry can succeed, and the image would block those behind it.
    await deleteImage(database, businessId, hash)
  }
}

/** Returns the `hashes` that the server has not answered yet. */
async function downloadBatch(
  context: SyncContext,
  businessId: string,
  hashes: readonly string[],
): Promise<string[]> {
  const response = await context.api.request('post', '/businesses/{business_id}/images/download', {
    path: { business_id: businessId },
    body: { hashes: hashes.slice(0, MAX_DOWNLOAD_HASH_COUNT) },
  })
  const rows = response.images.map((image) => ({ ...image, businessId, isUploaded: true }))
  await replaceRows(context.database, images, rows)
  if (rows.length > 0) context.notifyChange('data')
  return difference(hashes, [...rows.map((row) => row.hash), ...response.missingHashes])
}
