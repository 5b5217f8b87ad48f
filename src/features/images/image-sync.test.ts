import { randomBytes, randomUUID } from 'node:crypto'

import { afterAll, beforeAll, expect, test } from 'vitest'

import { createApiClient } from '@/api/api-client'
import { createBusiness } from '@/features/businesses/business-service'
import type { WorkspaceContext } from '@/features/businesses/workspace'
import { updateItem } from '@/features/items/item-service'
import { revokeStaff } from '@/features/staff/staff-service'
import { commitChange } from '@/features/sync/change-service'
import { pushOutbox } from '@/features/sync/push'
import { startApiServer, type ApiServer } from '@dev/node/api-server'
import { nodeCryptography } from '@dev/node/dependencies'
import { openNodeDevice, openWorkspace } from '@dev/node/device'
import { addStaffMember, getMembershipId } from '@dev/node/staff'
import { createTestItem } from '@dev/testing/factories'
import { TEST_BUSINESS } from '@dev/testing/test-context'

import { findImage, listPendingImages, loadImageDataUri } from './image-repository'
import { MAX_IMAGE_BYTES, saveImage } from './image-service'
import { syncImages } from './image-sync'

let server: ApiServer
beforeAll(async () => {
  server = await startApiServer()
})
afterAll(() => server.stop())

async function createOwner() {
  const { context } = await openNodeDevice(server, `${randomUUID()}@example.com`)
  await createBusiness(context, context.generateId(), TEST_BUSINESS)
  return openWorkspace(context)
}

function addCashier(owner: WorkspaceContext, email = `${randomUUID()}@example.com`) {
  return addStaffMember(server, owner, { email, role: 'cashier', storeIds: [owner.storeId] })
}

function createJpeg(byteCount = 100) {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(byteCount - 3)])
}

function saveJpeg(context: WorkspaceContext, bytes = createJpeg()) {
  return saveImage(context, nodeCryptography, {
    mimeType: 'image/jpeg',
    encodedContent: bytes.toString('base64'),
  })
}

async function saveItemImage(context: WorkspaceContext, bytes = createJpeg()) {
  const imageHash = await saveJpeg(context, bytes)
  await createTestItem(context, { imageHash })
  return imageHash
}

async function listUploadQueue({ database, businessId }: WorkspaceContext) {
  return (await listPendingImages(database, businessId)).uploadHashes
}

test("the business's logo reaches another member's phone", async () => {
  const owner = await createOwner()
  const bytes = createJpeg()
  const logoImageHash = await saveJpeg(owner, bytes)
  await commitChange(owner, (change) =>
    change.updateRecord('business', owner.businessId, { logoImageHash }),
  )
  await owner.syncNow()

  const cashier = await addCashier(owner)

  expect(await loadImageDataUri(cashier.database, owner.businessId, logoImageHash)).toBe(
    `data:image/jpeg;base64,${bytes.toString('base64')}`,
  )
})

test('an image that is uploaded after its item arrives in a later cycle', async () => {
  const owner = await createOwner()
  const cashier = await addCashier(owner)
  const hash = await saveItemImage(owner)
  await pushOutbox(owner, owner.businessId, {})
  await cashier.syncNow()
  expect(await findImage(cashier.database, owner.businessId, hash)).toBeNull()

  await owner.syncNow()
  await cashier.syncNow()

  expect(await findImage(cashier.database, owner.businessId, hash)).not.toBeNull()
})

test('an image that no record refers to is not uploaded', async () => {
  const owner = await createOwner()
  const hash = await saveJpeg(owner)

  await owner.syncNow()

  expect((await findImage(owner.database, owner.businessId, hash))?.isUploaded).toBe(false)
})

/** Uploads an item's image, removes it from the item, and syncs again. */
async function removeUploadedImage(owner: WorkspaceContext) {
  const imageHash = await saveJpeg(owner)
  const { id: itemId } = await createTestItem(owner, { imageHash })
  await owner.syncNow()
  await updateItem(owner, itemId, { imageHash: null })
  await owner.syncNow()
  return { itemId, imageHash }
}

test('an uploaded image leaves the phone when no record refers to it', async () => {
  const owner = await createOwner()

  const { imageHash } = await removeUploadedImage(owner)

  expect(await findImage(owner.database, owner.businessId, imageHash)).toBeNull()
})

test('a removed image is downloaded when a record refers to it again', async () => {
  const owner = await createOwner()
  const { itemId, imageHash } = await removeUploadedImage(owner)

  await updateItem(owner, itemId, { imageHash })
  await owner.syncNow()

  expect(await findImage(owner.database, owner.businessId, imageHash)).not.toBeNull()
})

test('no image is sent while a change is queued', async () => {
  const owner = await createOwner()
  const hash = await saveItemImage(owner)

  await syncImages(owner, owner.businessId)

  expect(await listUploadQueue(owner)).toEqual([hash])
})

test('a failed upload stays queued without failing the cycle', async () => {
  const owner = await createOwner()
  const hash = await saveItemImage(owner)
  await pushOutbox(owner, owner.businessId, {})
  const api = createApiClient({
    baseUrl: server.baseUrl,
    adapter: () => Promise.reject(new Error('offline')),
  })

  await syncImages({ ...owner, api }, owner.businessId)

  expect(await listUploadQueue(owner)).toEqual([hash])
})

test('an image that the server rejects does not block the queue', async () => {
  const owner = await createOwner()
  await saveItemImage(owner, Buffer.from('not an image'))
  await saveItemImage(owner)

  await owner.syncNow()

  expect(await listUploadQueue(owner)).toEqual([])
})

test('an image over 2 MB is refused on the phone', async () => {
  const owner = await createOwner()

  await expect(saveJpeg(owner, createJpeg(MAX_IMAGE_BYTES + 1))).rejects.toThrow('images.tooLarge')
})

test("a revoked member's phone deletes the business's images", async () => {
  const owner = await createOwner()
  const hash = await saveItemImage(owner)
  await owner.syncNow()
  const email = `${randomUUID()}@example.com`
  const cashier = await addCashier(owner, email)
  expect(await findImage(cashier.database, owner.businessId, hash)).not.toBeNull()

  await revokeStaff(owner, await getMembershipId(owner, email))
  await cashier.syncNow()

  expect(await findImage(cashier.database, owner.businessId, hash)).toBeNull()
})
